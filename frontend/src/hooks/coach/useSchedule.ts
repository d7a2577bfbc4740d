import type { UseQueryResult } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import {
  assignLesson,
  changeClass,
  getWeekSchedule,
  type LessonChoice,
  listScheduledClasses,
  swapTrainers,
} from '@/db/coach/scheduleQueries';
import {
  classOverrides,
  classSlots,
  curricula,
  gymClosures,
  lessonPlans,
  taughtClasses,
  trainers,
} from '@/db/schema/coach';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { showErrorToast, type ToastAction } from '@/store/toastStore';
import { getEpochMinute } from '@/utils/coach/classTimes';
import { canSwapTrainers, formatOverlapError, OverlapError } from '@/utils/coach/overlapError';
import { findCurrentClass, type ScheduledClass, type WeekSchedule } from '@/utils/coach/schedule';
import {
  addDaysToDay,
  countDays,
  type Day,
  DAYS_PER_WEEK,
  getLocalDay,
  getLocalTime,
  getWeekStart,
  listDays,
} from '@/utils/dates';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';
import { subscribeToClock, useToday } from '../useToday';

export const SCHEDULE_TABLES = [
  classSlots,
  classOverrides,
  taughtClasses,
  trainers,
  lessonPlans,
  curricula,
  gymClosures,
];

interface Cancellation {
  classId: string;
  cancelled: boolean;
}

interface Substitution {
  scheduledClass: ScheduledClass;
  /** Null returns the class to its slot's trainer. */
  trainerId: string | null;
}

interface LessonAssignment extends LessonChoice {
  classIds: string[];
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

/** `dates` must be in ascending order. */
export function useScheduledClasses(dates: Day[]): UseQueryResult<ScheduledClass[]> {
  return useDatabaseQuery({
    queryKey: ['scheduledClasses', dates],
    tables: SCHEDULE_TABLES,
    queryFn: (reader) => listScheduledClasses(reader, dates),
    keepsPreviousData: true,
  });
}

/** Loads the classes from the start of last week to a week after today. */
export function useNearbyClasses(): UseQueryResult<ScheduledClass[]> {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  return useDatabaseQuery({
    queryKey: ['nearbyClasses', today, weekStartsOn],
    tables: SCHEDULE_TABLES,
    queryFn(reader) {
      const startDay = addDaysToDay(getWeekStart(today, weekStartsOn), -DAYS_PER_WEEK);
      const dayCount = countDays({ startDay, endDay: today }) + DAYS_PER_WEEK;
      return listScheduledClasses(reader, listDays(startDay, dayCount));
    },
  });
}

/** Returns the current time as a value of `getEpochMinute`. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => {
    const now = new Date();
    return getEpochMinute(getLocalDay(now), getLocalTime(now));
  });
}

/** Returns the current or next class at mount, null for none, or undefined while it loads. */
export function useOpeningClass(): ScheduledClass | null | undefined {
  const { data: classes = [], isPending } = useNearbyClasses();
  const currentMinute = useCurrentMinute();
  const [openingClass, setOpeningClass] = useState<ScheduledClass | null>();
  if (openingClass === undefined && !isPending)
    setOpeningClass(findCurrentClass(classes, currentMinute) ?? null);
  return openingClass;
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

export function useAssignLesson(): (assignment: LessonAssignment) => void {
  return useDatabaseMutation((transaction, { classIds, ...choice }: LessonAssignment) =>
    assignLesson(transaction, classIds, choice),
  ).mutate;
}
