import type { UseQueryResult } from '@tanstack/react-query';

import {
  type CurrentRank,
  findCurrentRank,
  getBeltOverview,
  getLifetimeStats,
  type LifetimeStats,
} from '@/db/belt/beltQueries';
import { promotions, trainingBreaks } from '@/db/schema/belt';
import { journalEntries } from '@/db/schema/journal';
import { preferences } from '@/db/schema/preferences';
import type { BeltOverview } from '@/utils/belt/timeline';

import { useDatabaseQuery } from '../useDatabase';
import { useToday } from '../useToday';

export function useLifetimeStats(): UseQueryResult<LifetimeStats> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['lifetimeStats', today],
    tables: [journalEntries, trainingBreaks, preferences],
    queryFn: (reader) => getLifetimeStats(reader, today),
  });
}

/** Null means that there is no promotion. */
export function useCurrentRank(): UseQueryResult<CurrentRank | null> {
  return useDatabaseQuery({
    queryKey: ['currentRank'],
    tables: [journalEntries, promotions],
    queryFn: findCurrentRank,
  });
}

export function useBeltOverview(): UseQueryResult<BeltOverview> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['beltOverview', today],
    tables: [journalEntries, promotions, trainingBreaks, preferences],
    queryFn: (reader) => getBeltOverview(reader, today),
    keepsPreviousData: true,
  });
}
