import type { UseQueryResult } from '@tanstack/react-query';

import {
  deleteTaughtClasses,
  getHistoryPage,
  type HistoryFilter,
  type HistoryTrainer,
  listCoverage,
  listHistoryTrainers,
  markClassesTaught,
} from '@/db/coach/historyQueries';
import { taughtClasses, trainers } from '@/db/schema/coach';
import { journalIndexState } from '@/db/schema/journalIndex';
import { showUndoToast } from '@/store/toastStore';
import type { TechniqueCoverage } from '@/utils/coach/coverage';
import type { TaughtClass } from '@/utils/coach/records';
import { formatCount } from '@/utils/numberFormat';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';
import { type PagedRows, usePagedRows } from '../usePagedRows';

export function useHistoryPages(filter: HistoryFilter): PagedRows<TaughtClass> {
  return usePagedRows({
    queryKey: ['coachHistory', filter],
    tables: [trainers, taughtClasses, journalIndexState],
    getPage: (reader, offset) => getHistoryPage(reader, filter, offset),
  });
}

export function useCoverage(filter: HistoryFilter): UseQueryResult<TechniqueCoverage[]> {
  return useDatabaseQuery({
    queryKey: ['coverage', filter],
    tables: [trainers, taughtClasses, journalIndexState],
    queryFn: (reader) => listCoverage(reader, filter),
    keepsPreviousData: true,
  });
}

export function useHistoryTrainers(): UseQueryResult<HistoryTrainer[]> {
  return useDatabaseQuery({
    queryKey: ['historyTrainers'],
    tables: [trainers, taughtClasses],
    queryFn: listHistoryTrainers,
  });
}

/** Returns a function that marks classes taught and offers Undo. */
export function useMarkClassesTaught(): (classIds: string[]) => void {
  const unmarkClasses = useDatabaseMutation(deleteTaughtClasses).mutate;
  return useDatabaseMutation(markClassesTaught, {
    onSuccess(markedIds) {
      if (markedIds.length === 0) return;
      showUndoToast(`Marked ${formatCount(markedIds.length, 'class', 'classes')} taught`, () =>
        unmarkClasses(markedIds),
      );
    },
  }).mutate;
}
