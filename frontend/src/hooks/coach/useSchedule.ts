import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import {
  assignLessonPlan,
  changeClass,
  getWeekSchedule,
  listScheduledClasses,
  swapTrainers,
} from '@/db/coach/scheduleQueries';
import {
  classOverrides,
  classSlots,
  lessonPlans,
  taughtClasses,
  trainers,
} from '@/db/schema/coach';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { showErrorToast, type ToastAction } from '@/store/toastStore';
import { canSwapTrainers, formatOverlapError, OverlapError } from '@/utils/coach/overlapError';
import { findNextClass, type ScheduledClass, type WeekSchedule } from '@/utils/coach/schedule';
import {
  type Day,
  DAYS_PER_WEEK,
  getLocalTime,
  getWeekStart,
  listWeekDays,
  addDaysToDay,
} from '@/utils/dates';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';
import { subscribeToClock } from '../useToday';

const SCHEDULE_TABLES = [classSlots, classOverrides, taughtClasses, trainers, lessonPlans];

interface Cancellation {
  classId: string;
  cancelled: boolean;
}

interface Substitution {
  scheduledClass: ScheduledClass;
  /** Null returns the class to its slot's trainer. */
  trainerId: string | null;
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
    queryFn: (reader) => getWeekSchedule(reader, weekStart),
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
      listScheduledClasses(reader, [...listWeekDays(today), addDaysToDay(today, DAYS_PER_WEEK)]),
  });
  return findNextClass(classes, today, currentTime);
}

function showChangeError(error: Error, action?: ToastAction): void {
  const message =
    error instanceof OverlapError
      ? formatOverlapError(error)
      : 'Couldn’t change the class. Try again.';
  showErrorToast(message, action);
}

export function useSetCancelled(): (cancellation: Cancellation) => void {
  return useDatabaseMutation(
    (transaction, { classId, cancelled }: Cancellation) =>
      changeClass(transaction, classId, { cancelled }),
    { onError: (error) => showChangeError(error) },
  ).mutate;
}

/** If the substitute has another class then, a toast names it and offers to swap the trainers. */
export function useSetSubstitute(): (substitution: Substitution) => void {
  const swapMutation = useDatabaseMutation(swapTrainers, {
    onError: (error) => showChangeError(error),
  });

  function buildSwapAction(error: Error, scheduledClass: ScheduledClass): ToastAction | undefined {
    if (!(error instanceof OverlapError)) return undefined;
    const { otherClass } = error;
    if (!canSwapTrainers(scheduledClass, otherClass)) return undefined;
    return {
      label: 'Swap',
      onPress: () => swapMutation.mutate([scheduledClass, otherClass]),
    };
  }

  return useDatabaseMutation(
    (transaction, { scheduledClass, trainerId }: Substitution) =>
      changeClass(transaction, scheduledClass.id, { trainerId }),
    {
      onError: (error, { scheduledClass }) =>
        showChangeError(error, buildSwapAction(error, scheduledClass)),
    },
  ).mutate;
}

export function useAssignLessonPlan(): (assignment: LessonAssignment) => void {
  return useDatabaseMutation((transaction, { classIds, lessonPlanId }: LessonAssignment) =>
    assignLessonPlan(transaction, classIds, lessonPlanId),
  ).mutate;
}
