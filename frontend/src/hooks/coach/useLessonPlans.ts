import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { getLessonPlanPage, type LessonPlanFilter } from '@/db/coach/lessonPlanPage';
import { findLessonPlan, saveLessonPlan } from '@/db/coach/lessonPlanQueries';
import { listUpcomingPlanClasses } from '@/db/coach/upcomingLessons';
import { lessonPlans } from '@/db/schema/coach';
import { journalIndexState } from '@/db/schema/journalIndex';
import type { LessonPlanSummary } from '@/utils/coach/lessonPlanSummary';
import type { LessonPlan } from '@/utils/coach/records';
import type { ScheduledClass } from '@/utils/coach/schedule';
import type { Day } from '@/utils/dates';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';
import { type PagedRows, usePagedRows } from '../usePagedRows';
import { SCHEDULE_TABLES } from './useSchedule';

const COPY_SUFFIX = ' (copy)';

export function useLessonPlanPages(filter: LessonPlanFilter): PagedRows<LessonPlanSummary> {
  return usePagedRows({
    queryKey: ['lessonPlans', filter],
    tables: [...SCHEDULE_TABLES, journalIndexState],
    getPage: (reader, offset) => getLessonPlanPage(reader, filter, offset),
  });
}

export function useLessonPlan(id: string | null): UseQueryResult<LessonPlan | null> {
  return useDatabaseQuery({
    queryKey: ['lessonPlan', id],
    tables: [lessonPlans],
    queryFn: async (reader) => (id === null ? null : findLessonPlan(reader, id)),
    keepsPreviousData: true,
  });
}

export function useUpcomingPlanClasses(
  planId: string,
  today: Day,
): UseQueryResult<ScheduledClass[]> {
  return useDatabaseQuery({
    queryKey: ['upcomingPlanClasses', planId, today],
    tables: SCHEDULE_TABLES,
    queryFn: (reader) => listUpcomingPlanClasses(reader, planId, today),
  });
}

/** Returns a function that saves an unscheduled copy of a plan. */
export function useDuplicateLessonPlan(
  onDuplicated: (copyId: string) => void,
): (plan: LessonPlan) => void {
  return useDatabaseMutation(
    async (transaction, plan: LessonPlan) => {
      const id = randomUUID();
      const title = plan.title.slice(0, MAX_SINGLE_LINE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
      await saveLessonPlan(transaction, { ...plan, id, title, plannedFor: null });
      return id;
    },
    { onSuccess: onDuplicated },
  ).mutate;
}
