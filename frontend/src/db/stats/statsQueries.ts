import { asc, count, desc, max, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Day, DayRange, WeekdayIndex } from '@/utils/dates';
import { getPreviousRange, resolveStatsRange, type StatsPeriod } from '@/utils/stats/ranges';
import type { PartnerTotal, SubmissionTotal } from '@/utils/stats/rankings';
import type { CategoryTotal, DayTotal, SessionTotal, WeekTotal } from '@/utils/stats/totals';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { isInDayRange, matchesTechniqueRow } from '../journal/journalFilter';
import {
  entryDay,
  getJournalTotal,
  isLiveEntryInRange,
  sessionTotalColumns,
} from '../journal/journalQueries';
import { journalEntries } from '../schema/journal';
import { entryPartners, entryTechniques } from '../schema/journalIndex';

export interface RangeStats {
  range: DayRange;
  total: SessionTotal;
  /** Null when the journal starts after the previous range, so there is nothing to compare. */
  previousTotal: SessionTotal | null;
  weekTotals: WeekTotal[];
  categoryTotals: CategoryTotal[];
}

/** Returns the days of the first and last entries, or null for an empty journal. */
export async function findJournalSpan(reader: Reader): Promise<DayRange | null> {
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
  const landedCount = sql<number>`sum(${entryTechniques.landedCount})`;
  const concededCount = sql<number>`sum(${entryTechniques.concededCount})`;
  return reader
    .select({ name: sql<string>`min(${entryTechniques.name})`, landedCount, concededCount })
    .from(entryTechniques)
    .where(matchesTechniqueRow({ range, kind: 'submission', outcome: 'either' }))
    .groupBy(entryTechniques.techniqueId)
    .orderBy(desc(sql`${landedCount} + ${concededCount}`), entryTechniques.techniqueId);
}

/** Returns the partners in `range`, the most frequent first. */
export async function listPartnerTotals(reader: Reader, range: DayRange): Promise<PartnerTotal[]> {
  // SQLite takes the bare column `name` from the row that has the group's `max`.
  return reader
    .select({ name: entryPartners.name, sessionCount: count() })
    .from(entryPartners)
    .where(isInDayRange(entryPartners.startedAt, range))
    .groupBy(entryPartners.partnerKey)
    .orderBy(desc(count()), desc(max(entryPartners.startedAt)));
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
      ? await getJournalTotal(reader, { range: getPreviousRange(range) })
      : null,
    weekTotals,
    categoryTotals: await listCategoryTotals(reader, range),
  };
}
