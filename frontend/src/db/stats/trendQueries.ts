import { count, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DayRange } from '@/utils/dates';
import { listMonths, type Month } from '@/utils/stats/months';
import type { Denominator, MonthOutcome } from '@/utils/stats/trends';

import type { Reader } from '../database';
import { type JournalFilter, matchesTechniqueRow } from '../journal/journalFilter';
import { isLiveEntryInRange } from '../journal/journalQueries';
import { journalEntries } from '../schema/journal';
import { entryTechniques } from '../schema/journalIndex';

export interface Trend extends Pick<JournalFilter, 'partnerName' | 'techniqueName' | 'kind'> {
  range: DayRange;
  /** Without it, the trend is of plain counts. `round` counts only the sessions with rounds. */
  denominator?: Denominator;
}

/** Returns the filter for the sessions whose outcomes `trend` counts. */
export function getTrendFilter({ denominator, ...filter }: Trend): JournalFilter {
  return { ...filter, outcome: 'either', hasRounds: denominator === 'round' };
}

function selectMonth(startedAt: SQLiteColumn): SQL<Month> {
  return sql`substr(${startedAt}, 1, 7)`;
}

async function getDenominatorCounts(
  reader: Reader,
  range: DayRange,
  denominator: Denominator,
): Promise<Map<Month, number>> {
  const rows = await reader
    .select({
      month: selectMonth(journalEntries.startedAt),
      total: denominator === 'round' ? sql<number>`sum(${journalEntries.roundCount})` : count(),
    })
    .from(journalEntries)
    .where(isLiveEntryInRange(range))
    .groupBy(({ month }) => month);
  return new Map(rows.map(({ month, total }) => [month, total]));
}

/** Returns the outcomes of every month that overlaps `trend.range`, oldest first. */
export async function listMonthOutcomes(reader: Reader, trend: Trend): Promise<MonthOutcome[]> {
  const { range, denominator } = trend;
  const rows = await reader
    .select({
      month: selectMonth(entryTechniques.startedAt),
      landedCount: sql<number>`sum(${entryTechniques.landedCount})`,
      concededCount: sql<number>`sum(${entryTechniques.concededCount})`,
    })
    .from(entryTechniques)
    .where(matchesTechniqueRow(getTrendFilter(trend)))
    .groupBy(({ month }) => month);
  const denominatorCounts = denominator && (await getDenominatorCounts(reader, range, denominator));

  return listMonths(range).map((month) => ({
    ...(rows.find((row) => row.month === month) ?? { month, landedCount: 0, concededCount: 0 }),
    denominatorCount: denominatorCounts ? (denominatorCounts.get(month) ?? 0) : null,
  }));
}
