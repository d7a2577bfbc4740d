import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentMinute, useNearbyClasses } from '@/hooks/coach/useSchedule';
import { useToday } from '@/hooks/useToday';
import { findCurrentClass, hasClassStarted, type ScheduledClass } from '@/utils/coach/schedule';
import { formatClockTime, formatDay } from '@/utils/dateFormat';
import { type Day, addDaysToDay } from '@/utils/dates';

import { MenuCard } from '../ui/MenuCard';

function formatUpcomingDay(day: Day, today: Day): string {
  if (day === today) return 'today';
  return day === addDaysToDay(today, 1) ? 'tomorrow' : formatDay(day, 'weekdayLong');
}

function formatSummary(currentClass: ScheduledClass, today: Day, currentMinute: number): string {
  const { classTitle, date, startTime } = currentClass;
  if (hasClassStarted(currentClass, currentMinute)) return `On now: ${classTitle}`;
  return `Next: ${classTitle}, ${formatUpcomingDay(date, today)} ${formatClockTime(startTime)}`;
}

export function CoachMenuCard(): ReactElement {
  const today = useToday();
  const currentMinute = useCurrentMinute();
  const currentClass = findCurrentClass(useNearbyClasses().data ?? [], currentMinute);
  return (
    <MenuCard
      icon="school"
      color="purple"
      title="Coach"
      summary={
        currentClass
          ? formatSummary(currentClass, today, currentMinute)
          : 'Schedule, lesson plans and trainers'
      }
      onPress={() => router.navigate('/coach')}
    />
  );
}
