import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useNextClass } from '@/hooks/coach/useSchedule';
import { useToday } from '@/hooks/useToday';
import type { ScheduledClass } from '@/utils/coach/schedule';
import { formatClockTime, formatDay } from '@/utils/dateFormat';
import { type Day, addDaysToDay } from '@/utils/dates';

import { MenuCard } from '../ui/MenuCard';

function formatUpcomingDay(day: Day, today: Day): string {
  if (day === today) return 'today';
  return day === addDaysToDay(today, 1) ? 'tomorrow' : formatDay(day, 'weekdayLong');
}

function formatSummary({ classTitle, date, startTime }: ScheduledClass, today: Day): string {
  return `Next: ${classTitle}, ${formatUpcomingDay(date, today)} ${formatClockTime(startTime)}`;
}

export function CoachMenuCard(): ReactElement {
  const today = useToday();
  const nextClass = useNextClass(today);
  return (
    <MenuCard
      icon="school"
      color="purple"
      title="Coach"
      summary={nextClass ? formatSummary(nextClass, today) : 'Schedule, lesson plans and trainers'}
      onPress={() => router.navigate('/coach')}
    />
  );
}
