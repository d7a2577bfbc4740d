import type { UseQueryResult } from '@tanstack/react-query';

import { JOURNAL_TABLES, type JournalFilter } from '@/db/journal/journalFilter';
import { getJournalTotal } from '@/db/journal/journalQueries';
import { journalEntries } from '@/db/schema/journal';
import { getRankings, type Rankings } from '@/db/stats/rankingQueries';
import {
  getPeriodRanges,
  getRangeStats,
  listDayTotals,
  type RangeStats,
} from '@/db/stats/statsQueries';
import { listMonthOutcomes, type Trend } from '@/db/stats/trendQueries';
import { useWeekStartsOn } from '@/store/preferencesStore';
import type { DayRange } from '@/utils/dates';
import type { PeriodRanges, StatsPeriod } from '@/utils/stats/ranges';
import type { DayTotal, SessionTotal } from '@/utils/stats/totals';
import type { MonthOutcome } from '@/utils/stats/trends';

import { useDatabaseQuery } from '../useDatabase';
import { useToday } from '../useToday';

/** A null `period` selects the default for the journal's age. */
export function useRangeStats(period: StatsPeriod | null): UseQueryResult<RangeStats | null> {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  return useDatabaseQuery({
    queryKey: ['rangeStats', period, today, weekStartsOn],
    tables: [journalEntries],
    queryFn: (reader) => getRangeStats(reader, period, today, weekStartsOn),
    keepsPreviousData: true,
  });
}

export interface PeriodRankings extends Rankings {
  period: StatsPeriod;
  range: DayRange;
}

export function useRankings(period: StatsPeriod, range: DayRange): UseQueryResult<PeriodRankings> {
  return useDatabaseQuery({
    queryKey: ['rankings', period, range],
    tables: JOURNAL_TABLES,
    queryFn: async (reader) => ({ period, range, ...(await getRankings(reader, range)) }),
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

export function usePeriodRanges(): UseQueryResult<PeriodRanges> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['periodRanges', today],
    tables: [journalEntries],
    queryFn: (reader) => getPeriodRanges(reader, today),
    keepsPreviousData: true,
  });
}

export function useJournalTotal(filter: JournalFilter): UseQueryResult<SessionTotal> {
  return useDatabaseQuery({
    queryKey: ['journalTotal', filter],
    tables: JOURNAL_TABLES,
    queryFn: (reader) => getJournalTotal(reader, filter),
  });
}

/** The data includes its `trend`, which differs from the argument while the next one loads. */
export function useMonthOutcomes(
  trend: Trend,
): UseQueryResult<{ trend: Trend; outcomes: MonthOutcome[] }> {
  return useDatabaseQuery({
    queryKey: ['monthOutcomes', trend],
    tables: JOURNAL_TABLES,
    queryFn: async (reader) => ({ trend, outcomes: await listMonthOutcomes(reader, trend) }),
    keepsPreviousData: true,
  });
}

/** The data includes its `range`, which differs from the argument while the next one loads. */
export function useHeatMapDays(
  range: DayRange,
): UseQueryResult<{ range: DayRange; dayTotals: DayTotal[] }> {
  return useDatabaseQuery({
    queryKey: ['heatMapDays', range],
    tables: [journalEntries],
    queryFn: async (reader) => ({ range, dayTotals: await listDayTotals(reader, range) }),
    keepsPreviousData: true,
  });
}
