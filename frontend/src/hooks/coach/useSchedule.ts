import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import {
  assignLessonPlan,
  changeClass,
  type ClassChanges,
  listScheduledClasses,
} from '@/db/coach/scheduleQueries';
import {
  classOverrides,
  classSlots,
  lessonPlans,
  taughtClasses,
  trainers,
} from '@/db/schema/coach';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { showErrorToast } from '@/store/toastStore';
import { formatOverlapError, OverlapError } from '@/utils/coach/overlapError';
import { findNextClass, type ScheduledClass, type WeekSchedule } from '@/utils/coach/schedule';
import {
  type Day,
  DAYS_PER_WEEK,
  getLocalTime,
  getWeekStart,
  listWeekDays,
  shiftDay,
} from '@/utils/dates';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';
import { subscribeToClock } from '../useToday';

const SCHEDULE_TABLES = [classSlots, classOverrides, taughtClasses, trainers, lessonPlans];

interface ClassUpdate extends ClassChanges {
  classId: string;
}

interface LessonAssignment {
  classIds: string[];
  lessonPlanId: string | null;
}

/** Loads the week that contains `day`. The previous week's data stays until then. */
export function useWeekSchedule(day: Day): UseQueryResult<WeekSchedule> {
  const weekStart = getWeekStart(day, useWeekStartsOn());
  return useDatabaseQuery({
    queryKey: ['weekSchedule', weekStart],
    tables: SCHEDULE_TABLES,
    queryFn: async (reader) => ({
      weekStart,
      classes: await listScheduledClasses(reader, listWeekDays(weekStart)),
    }),
    keepsPreviousData: true,
  });
}

/** Returns the next class to start, up to the same weekday of next week. */
export function useNextClass(today: Day): ScheduledClass | undefined {
  const currentTime = useSyncExternalStore(subscribeToClock, () => getLocalTime(new Date()));
  const { data: classes = [] } = useDatabaseQuery({
    queryKey: ['upcomingClasses', today],
    tables: SCHEDULE_TABLES,
    queryFn: (reader) =>
      listScheduledClasses(reader, [...listWeekDays(today), shiftDay(today, DAYS_PER_WEEK)]),
  });
  return findNextClass(classes, today, currentTime);
}

/** Returns a function that changes one date of a slot. A toast names an overlapping class. */
export function useChangeClass(): (update: ClassUpdate) => void {
  return useDatabaseMutation(
    (transaction, { classId, ...changes }: ClassUpdate) =>
      changeClass(transaction, classId, changes),
    {
      onError: (error) =>
        showErrorToast(
          error instanceof OverlapError
            ? formatOverlapError(error)
            : 'Couldn’t change the class. Try again.',
        ),
    },
  ).mutate;
}

export function useAssignLessonPlan(): (assignment: LessonAssignment) => void {
  return useDatabaseMutation((transaction, { classIds, lessonPlanId }: LessonAssignment) =>
    assignLessonPlan(transaction, classIds, lessonPlanId),
  ).mutate;
}
