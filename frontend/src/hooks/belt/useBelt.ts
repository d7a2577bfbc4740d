import type { UseQueryResult } from '@tanstack/react-query';

import { getLifetimeStats, type LifetimeStats } from '@/db/belt/beltQueries';
import { trainingBreaks } from '@/db/schema/belt';
import { journalEntries } from '@/db/schema/journal';
import { preferences } from '@/db/schema/preferences';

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
