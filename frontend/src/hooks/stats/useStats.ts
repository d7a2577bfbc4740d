import type { UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit/math/sumBy';

import { JOURNAL_TABLES } from '@/db/journal/journalFilter';
import { journalEntries } from '@/db/schema/journal';
import {
  getRangeStats,
  listDayTotals,
  listPartnerTotals,
  listSubmissionTotals,
  listWeekTotals,
  type RangeStats,
} from '@/db/stats/statsQueries';
import { useWeekStartsOn } from '@/store/preferencesStore';
import type { DayRange } from '@/utils/dates';
import type { StatsPeriod } from '@/utils/stats/ranges';
import type { PartnerTotal, SubmissionTotal } from '@/utils/stats/rankings';
import type { DayTotal } from '@/utils/stats/totals';
import { calculateWeekStreaks, type WeekStreaks } from '@/utils/stats/weeks';

import { useDatabaseQuery } from '../useDatabase';
import { useToday } from '../useToday';

export interface LifetimeStats extends WeekStreaks {
  totalMin: number;
}

interface Rankings {
  submissions: SubmissionTotal[];
  partners: PartnerTotal[];
}

export function useRangeStats(period: StatsPeriod): UseQueryResult<RangeStats | null> {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  return useDatabaseQuery({
    queryKey: ['rangeStats', period, today, weekStartsOn],
    tables: [journalEntries],
    queryFn: (reader) => getRangeStats(reader, period, today, weekStartsOn),
    keepsPreviousData: true,
  });
}

export function useRankings(range: DayRange): UseQueryResult<Rankings> {
  return useDatabaseQuery({
    queryKey: ['rankings', range],
    tables: JOURNAL_TABLES,
    queryFn: async (reader) => ({
      submissions: await listSubmissionTotals(reader, range),
      partners: await listPartnerTotals(reader, range),
    }),
    keepsPreviousData: true,
  });
}

export function useDayTotals(range: DayRange): UseQueryResult<DayTotal[]> {
  return useDatabaseQuery({
    queryKey: ['dayTotals', range],
    tables: [journalEntries],
    queryFn: (reader) => listDayTotals(reader, range),
  });
}

export function useLifetimeStats(): UseQueryResult<LifetimeStats> {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  return useDatabaseQuery({
    queryKey: ['lifetimeStats', today, weekStartsOn],
    tables: [journalEntries],
    async queryFn(reader) {
      const weekTotals = await listWeekTotals(reader, weekStartsOn);
      return {
        ...calculateWeekStreaks(weekTotals, today, weekStartsOn),
        totalMin: sumBy(weekTotals, ({ totalMin }) => totalMin),
      };
    },
  });
}
