import { and, eq, gt, gte, lt, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Category, SessionType } from '@/constants/journal';
import type { TechniqueKind } from '@/constants/techniques';
import { addDaysToDay, type DayRange } from '@/utils/dates';
import { getPartnerKey } from '@/utils/journal/partners';
import { getTechniqueId } from '@/utils/techniques/names';

import { matchesSearchQuery } from './journalSearch';
import { journalEntries } from '../schema/journal';
import { entryPartners, entryTechniques } from '../schema/journalIndex';
import { techniqueNotes } from '../schema/techniques';

export type Outcome = 'landed' | 'conceded' | 'either';

/** An entry must match every property that is set. */
export interface JournalFilter {
  searchQuery?: string;
  range?: DayRange;
  category?: Category | null;
  sessionType?: SessionType;
  /** A training partner. With `outcome`, the counts must belong to this partner. */
  partnerName?: string;
  /** Without `outcome`, a technique matches whether it was counted, drilled or only mentioned. */
  techniqueName?: string;
  kind?: TechniqueKind;
  outcome?: Outcome;
  /** Requires a round, with `partnerName` if set. */
  hasRounds?: boolean;
}

/** The tables that a query with a `JournalFilter` or with `techniqueKind` can read. */
export const JOURNAL_TABLES = [journalEntries, entryTechniques, entryPartners, techniqueNotes];

/** The kind of an `entryTechniques` row: the SQL form of `getTechniqueKind`. */
export const techniqueKind = sql<TechniqueKind>`coalesce(
  ${entryTechniques.catalogueKind},
  (select note.kind from ${techniqueNotes} as note
    where note.id = ${entryTechniques.techniqueId} and note.deleted = 0),
  'submission')`;

/** Matches the rows whose `startedAt` column is on a day of the range. */
export function isInDayRange(
  startedAt: SQLiteColumn,
  { startDay, endDay }: DayRange,
): SQL | undefined {
  return and(gte(startedAt, startDay), lt(startedAt, addDaysToDay(endDay, 1)));
}

/** Matches the `entryTechniques` rows that a figure for `filter` adds up. */
export function matchesTechniqueRow(
  filter: Omit<JournalFilter, 'searchQuery' | 'category' | 'sessionType'>,
): SQL | undefined {
  const { range, partnerName, techniqueName, kind, outcome, hasRounds } = filter;
  const landed = gt(entryTechniques.landedCount, 0);
  const conceded = gt(entryTechniques.concededCount, 0);
  return and(
    range && isInDayRange(entryTechniques.startedAt, range),
    techniqueName ? eq(entryTechniques.techniqueId, getTechniqueId(techniqueName)) : undefined,
    outcome && { landed, conceded, either: or(landed, conceded) }[outcome],
    outcome && partnerName ? eq(entryTechniques.partnerKey, getPartnerKey(partnerName)) : undefined,
    hasRounds ? eq(entryTechniques.hasRounds, true) : undefined,
    kind && eq(techniqueKind, kind),
  );
}

function hasIndexRow(
  table: typeof entryTechniques | typeof entryPartners,
  condition: SQL | undefined,
): SQL {
  // With `startedAt` in the comparison, SQLite seeks in the timeline index instead of scanning it.
  return sql`(${journalEntries.startedAt}, ${journalEntries.id}) in (
    select ${table.startedAt}, ${table.entryId} from ${table} where ${condition})`;
}

function hasPartner(partnerName: string, { range, hasRounds }: JournalFilter): SQL {
  const { partnerKey, startedAt, roundCount } = entryPartners;
  return hasIndexRow(
    entryPartners,
    and(
      eq(partnerKey, getPartnerKey(partnerName)),
      range && isInDayRange(startedAt, range),
      hasRounds ? gt(roundCount, 0) : undefined,
    ),
  );
}

/** Returns the condition on `journalEntries` for `filter`. It does not exclude deleted entries. */
export function matchesFilter(filter: JournalFilter): SQL | undefined {
  const { searchQuery, range, category, sessionType, partnerName, hasRounds } = filter;
  const needsTechniqueRow = filter.techniqueName || filter.kind || filter.outcome;
  return and(
    range && isInDayRange(journalEntries.startedAt, range),
    category ? eq(journalEntries.category, category) : undefined,
    sessionType && eq(journalEntries.sessionType, sessionType),
    hasRounds ? gt(journalEntries.roundCount, 0) : undefined,
    partnerName ? hasPartner(partnerName, filter) : undefined,
    needsTechniqueRow ? hasIndexRow(entryTechniques, matchesTechniqueRow(filter)) : undefined,
    searchQuery ? matchesSearchQuery(searchQuery) : undefined,
  );
}
