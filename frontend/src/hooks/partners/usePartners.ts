import type { UseQueryResult } from '@tanstack/react-query';

import { JOURNAL_TABLES } from '@/db/journal/journalFilter';
import { getPartnerStats, type PartnerStats } from '@/db/partners/partnerQueries';
import { listPartnerTotals } from '@/db/stats/rankingQueries';
import { getPeriodRanges } from '@/db/stats/statsQueries';
import type { StatsPeriod } from '@/utils/stats/ranges';
import type { PartnerTotal } from '@/utils/stats/rankings';

import { useDatabaseQuery } from '../useDatabase';
import { useToday } from '../useToday';

export function usePartnerTotals(period: StatsPeriod): UseQueryResult<PartnerTotal[]> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['partnerTotals', period, today],
    tables: JOURNAL_TABLES,
    queryFn: async (reader) =>
      listPartnerTotals(reader, (await getPeriodRanges(reader, today))[period]),
    keepsPreviousData: true,
  });
}

export function usePartnerStats(name: string, period: StatsPeriod): UseQueryResult<PartnerStats> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['partnerStats', name, period, today],
    tables: JOURNAL_TABLES,
    queryFn: async (reader) =>
      getPartnerStats(reader, name, (await getPeriodRanges(reader, today))[period]),
    keepsPreviousData: true,
  });
}
