import type { UseQueryResult } from '@tanstack/react-query';

import {
  getHistoryPage,
  type HistoryFilter,
  type HistoryTrainer,
  listFocusCoverage,
  listHistoryTrainers,
} from '@/db/coach/historyQueries';
import { taughtClasses, trainers } from '@/db/schema/coach';
import type { FocusCoverage } from '@/utils/coach/coverage';
import type { TaughtClass } from '@/utils/coach/records';

import { useDatabaseQuery } from '../useDatabase';
import { type PagedRows, usePagedRows } from '../usePagedRows';

export function useHistoryPages(filter: HistoryFilter): PagedRows<TaughtClass> {
  return usePagedRows({
    queryKey: ['coachHistory', filter],
    tables: [trainers, taughtClasses],
    getPage: (reader, offset) => getHistoryPage(reader, filter, offset),
  });
}

export function useFocusCoverage(filter: HistoryFilter): UseQueryResult<FocusCoverage[]> {
  return useDatabaseQuery({
    queryKey: ['focusCoverage', filter],
    tables: [trainers, taughtClasses],
    queryFn: (reader) => listFocusCoverage(reader, filter),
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
