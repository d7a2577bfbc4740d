import { and, asc, count, desc, isNotNull, max, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Day, DayRange, WeekdayIndex } from '@/utils/dates';
import { getPreviousRange, resolveStatsRange, type StatsPeriod } from '@/utils/stats/ranges';
import {
  mergePartnerTotals,
  mergeSubmissionTotals,
  type PartnerTotal,
  type SubmissionTotal,
} from '@/utils/stats/rankings';
import type { CategoryTotal, DayTotal, SessionTotal, WeekTotal } from '@/utils/stats/totals';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { entryDay, isLiveEntryInRange, sessionTotalColumns } from '../journal/journalQueries';
import { journalEntries } from '../schema/journal';

export interface RangeStats {
  range: DayRange;
  total: SessionTotal;
  /** Null when the journal starts after the previous range, so there is nothing to compare. */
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

async function getSessionTotal(reader: Reader, range: DayRange): Promise<SessionTotal> {
  const [total] = await reader
    .select(sessionTotalColumns)
    .from(journalEntries)
    .where(isLiveEntryInRange(range));
  return total ?? { sessionCount: 0, totalMin: 0 };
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

/** Returns the submissions landed or conceded in `range`, the most frequent first. */
export async function listSubmissionTotals(
  reader: Reader,
  range: DayRange,
): Promise<SubmissionTotal[]> {
  const name = sql<string>`technique.value ->> 'name'`;
  const totalsBySpelling = await reader
    .select({
      name,
      landedCount: sql<number>`sum(technique.value ->> 'landedCount')`,
      concededCount: sql<number>`sum(technique.value ->> 'concededCount')`,
    })
    .from(journalEntries)
    .crossJoin(sql`json_each(${journalEntries.techniques}) as technique`)
    .where(isLiveEntryInRange(range))
    .groupBy(name);
  return mergeSubmissionTotals(totalsBySpelling);
}

/** Returns the partners in `range`, the most frequent first. */
export async function listPartnerTotals(reader: Reader, range: DayRange): Promise<PartnerTotal[]> {
  const totalsByField = await reader
    .select({ partner: journalEntries.partner, sessionCount: count() })
    .from(journalEntries)
    .where(and(isLiveEntryInRange(range), isNotNull(journalEntries.partner)))
    .groupBy(journalEntries.partner)
    .orderBy(desc(max(journalEntries.startedAt)));
  return mergePartnerTotals(totalsByField);
}

/** Returns the figures for the tiles and charts, or null for an empty journal. */
export async function getRangeStats(
  reader: Reader,
  period: StatsPeriod,
  today: Day,
  weekStartsOn: WeekdayIndex,
): Promise<RangeStats | null> {
  const journalSpan = await findJournalSpan(reader);
  if (!journalSpan) return null;

  const range = resolveStatsRange(period, today, journalSpan);
  const hasEarlierEntries = journalSpan.startDay < range.startDay;
  const weekTotals = await listWeekTotals(reader, weekStartsOn, range);
  return {
    range,
    total: {
      sessionCount: sumBy(weekTotals, ({ sessionCount }) => sessionCount),
      totalMin: sumBy(weekTotals, ({ totalMin }) => totalMin),
    },
    previousTotal: hasEarlierEntries
      ? await getSessionTotal(reader, getPreviousRange(range))
      : null,
    weekTotals,
    categoryTotals: await listCategoryTotals(reader, range),
  };
}
