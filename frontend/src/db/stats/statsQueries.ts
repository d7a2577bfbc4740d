import { asc, count, desc, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math/sumBy';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { Day, DayRange, WeekdayIndex } from '@/utils/dates';
import {
  getDefaultPeriod,
  getPreviousRange,
  type PeriodRanges,
  resolveStatsRange,
  STATS_PERIOD_LABELS,
  type StatsPeriod,
} from '@/utils/stats/ranges';
import type { CategoryTotal, DayTotal, SessionTotal, WeekTotal } from '@/utils/stats/totals';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import {
  entryDay,
  getJournalTotal,
  isLiveEntryInRange,
  sessionTotalColumns,
} from '../journal/journalQueries';
import { journalEntries } from '../schema/journal';

export interface RangeStats {
  period: StatsPeriod;
  range: DayRange;
  total: SessionTotal;
  /** Null unless the journal covers the whole previous range. */
  previousTotal: SessionTotal | null;
  weekTotals: WeekTotal[];
  categoryTotals: CategoryTotal[];
}

/** Returns the days of the first and last entries, or null for an empty journal. */
async function findJournalSpan(reader: Reader): Promise<DayRange | null> {
  const lastDayQuery = reader
    .select({ day: entryDay })
    .from(journalEntries)
    .where(isLive(journalEntries))
    .orderBy(desc(journalEntries.startedAt))
    .limit(1);
  const [span] = await reader
    .select({ startDay: entryDay, endDay: sql<Day>`${lastDayQuery}` })
    .from(journalEntries)
    .where(isLive(journalEntries))
    .orderBy(asc(journalEntries.startedAt))
    .limit(1);
  return span ?? null;
}

export async function getPeriodRanges(reader: Reader, today: Day): Promise<PeriodRanges> {
  const journalSpan = (await findJournalSpan(reader)) ?? { startDay: today, endDay: today };
  return mapValues(STATS_PERIOD_LABELS, (_label, period) =>
    resolveStatsRange(period, today, journalSpan),
  );
}

async function listCategoryTotals(reader: Reader, range: DayRange): Promise<CategoryTotal[]> {
  return reader
    .select({ category: journalEntries.category, sessionCount: count() })
    .from(journalEntries)
    .where(isLiveEntryInRange(range))
    .groupBy(journalEntries.category)
    .orderBy(desc(count()), journalEntries.category);
}

/** Returns the days in `range` that have sessions. */
export async function listDayTotals(reader: Reader, range: DayRange): Promise<DayTotal[]> {
  return reader
    .select({ day: entryDay, ...sessionTotalColumns })
    .from(journalEntries)
    .where(isLiveEntryInRange(range))
    .groupBy(entryDay);
}

/** Returns the weeks that have sessions, oldest first, in `range` or else in the whole journal. */
export async function listWeekTotals(
  reader: Reader,
  weekStartsOn: WeekdayIndex,
  range?: DayRange,
): Promise<WeekTotal[]> {
  // "weekday N" advances to the next such weekday, so start six days earlier.
  const weekStart = sql<Day>`date(${entryDay}, '-6 days', ${`weekday ${weekStartsOn}`})`.as(
    'week_start',
  );
  return reader
    .select({ weekStart, ...sessionTotalColumns })
    .from(journalEntries)
    .where(range ? isLiveEntryInRange(range) : isLive(journalEntries))
    .groupBy((columns) => columns.weekStart)
    .orderBy((columns) => columns.weekStart);
}

/** Returns the figures for the tiles and charts, or null for an empty journal. */
export async function getRangeStats(
  reader: Reader,
  selectedPeriod: StatsPeriod | null,
  today: Day,
  weekStartsOn: WeekdayIndex,
): Promise<RangeStats | null> {
  const journalSpan = await findJournalSpan(reader);
  if (!journalSpan) return null;

  const period = selectedPeriod ?? getDefaultPeriod(today, journalSpan);
  const range = resolveStatsRange(period, today, journalSpan);
  const previousRange = getPreviousRange(range);
  const weekTotals = await listWeekTotals(reader, weekStartsOn, range);
  return {
    period,
    range,
    total: {
      sessionCount: sumBy(weekTotals, ({ sessionCount }) => sessionCount),
      totalMinutes: sumBy(weekTotals, ({ totalMinutes }) => totalMinutes),
    },
    previousTotal:
      journalSpan.startDay <= previousRange.startDay
        ? await getJournalTotal(reader, { range: previousRange })
        : null,
    weekTotals,
    categoryTotals: await listCategoryTotals(reader, range),
  };
}
