import { parseISO } from 'date-fns/parseISO';
import { and, asc, count, desc, eq, isNotNull, ne, type SQL, sql } from 'drizzle-orm';

import { CATEGORIES, type Category } from '@/constants/journal';
import { PAGE_SIZE } from '@/constants/limits';
import type { TechniqueKind } from '@/constants/techniques';
import { type Day, type DayRange } from '@/utils/dates';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import {
  getEntryMonth,
  getMonthSpan,
  type JournalRow,
  type MonthTotal,
} from '@/utils/journal/journalList';
import { applyChanges } from '@/utils/objects';
import type { SessionTotal } from '@/utils/stats/totals';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { getRecordColumns } from '../recordColumns';
import { journalEntries } from '../schema/journal';
import { techniqueNotes } from '../schema/techniques';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { isInDayRange, type JournalFilter, matchesFilter } from './journalFilter';

/** The session's own day. SQLite's `date()` would convert `startedAt` to UTC. */
export const entryDay = sql<Day>`substr(${journalEntries.startedAt}, 1, 10)`;

export const sessionTotalColumns = {
  sessionCount: count(),
  totalMinutes: sql<number>`coalesce(sum(${journalEntries.durationMin}), 0)`,
};

/** Matches the live entries whose day is in the range. */
export function isLiveEntryInRange(range: DayRange): SQL | undefined {
  return and(isLive(journalEntries), isInDayRange(journalEntries.startedAt, range));
}

/** Returns the live entries that match `condition`, newest first. */
export async function listEntries(
  reader: Reader,
  { condition, limit, offset = 0 }: { condition?: SQL; limit?: number; offset?: number } = {},
): Promise<JournalEntry[]> {
  const query = reader
    .select(getRecordColumns(journalEntries))
    .from(journalEntries)
    .where(and(isLive(journalEntries), condition))
    .orderBy(desc(journalEntries.startedAt), desc(journalEntries.id));
  return limit === undefined ? query : query.limit(limit).offset(offset);
}

export async function findEntry(reader: Reader, id: string): Promise<JournalEntry | null> {
  const [entry] = await listEntries(reader, { condition: eq(journalEntries.id, id) });
  return entry ?? null;
}

export interface Session {
  entry: JournalEntry;
  previousId: string | undefined;
  nextId: string | undefined;
}

async function findAdjacentId(
  reader: Reader,
  entry: JournalEntry,
  operator: '<' | '>',
): Promise<string | undefined> {
  const { startedAt, id } = journalEntries;
  const order = operator === '<' ? desc : asc;
  const isBeyondEntry = sql`(${startedAt}, ${id}) ${sql.raw(operator)} (${entry.startedAt}, ${entry.id})`;
  const [row] = await reader
    .select({ id })
    .from(journalEntries)
    .where(and(isLive(journalEntries), isBeyondEntry))
    .orderBy(order(startedAt), order(id))
    .limit(1);
  return row?.id;
}

/** Returns the entry with `id` and the ids of the entries before and after it in time. */
export async function findSession(reader: Reader, id: string): Promise<Session | null> {
  const entry = await findEntry(reader, id);
  if (!entry) return null;
  return {
    entry,
    previousId: await findAdjacentId(reader, entry, '<'),
    nextId: await findAdjacentId(reader, entry, '>'),
  };
}

/** Returns the latest entry on the weekday of `day`, else the latest entry. Skips competitions. */
export async function findTemplateEntry(reader: Reader, day: Day): Promise<JournalEntry | null> {
  async function findLatestEntry(condition?: SQL): Promise<JournalEntry | null> {
    const isTraining = ne(journalEntries.sessionType, 'competition');
    const [entry] = await listEntries(reader, { condition: and(isTraining, condition), limit: 1 });
    return entry ?? null;
  }
  const isSameWeekday = sql`strftime('%w', ${entryDay}) = ${String(parseISO(day).getDay())}`;
  return (await findLatestEntry(isSameWeekday)) ?? findLatestEntry();
}

/** Returns the technique id and kind of each custom technique that has been given a kind. */
export async function listCustomKinds(
  reader: Reader,
): Promise<{ id: string; kind: TechniqueKind | null }[]> {
  return reader
    .select({ id: techniqueNotes.id, kind: techniqueNotes.kind })
    .from(techniqueNotes)
    .where(and(isLive(techniqueNotes), isNotNull(techniqueNotes.kind)));
}

async function listMonthTotals(
  reader: Reader,
  filter: JournalFilter,
  range: DayRange,
): Promise<MonthTotal[]> {
  const month = sql<string>`substr(${journalEntries.startedAt}, 1, 7)`;
  return reader
    .select({ month, ...sessionTotalColumns })
    .from(journalEntries)
    .where(and(isLiveEntryInRange(range), matchesFilter({ range, ...filter })))
    .groupBy(month);
}

/** Returns the count and duration of all the entries that match `filter`. */
export async function getJournalTotal(
  reader: Reader,
  filter: JournalFilter,
): Promise<SessionTotal> {
  const [total] = await reader
    .select(sessionTotalColumns)
    .from(journalEntries)
    .where(and(isLive(journalEntries), matchesFilter(filter)));
  return total ?? { sessionCount: 0, totalMinutes: 0 };
}

/** Returns one page of the entries that match `filter`, starting at `offset`. */
export async function getJournalPage(
  reader: Reader,
  filter: JournalFilter,
  offset = 0,
): Promise<JournalRow[]> {
  const entries = await listEntries(reader, {
    condition: matchesFilter(filter),
    limit: PAGE_SIZE,
    offset,
  });
  const monthSpan = getMonthSpan(entries);
  const monthTotals = monthSpan ? await listMonthTotals(reader, filter, monthSpan) : [];
  return entries.map((entry) => ({
    ...entry,
    monthTotal: monthTotals.find(({ month }) => month === getEntryMonth(entry)),
  }));
}

/** Returns whether the entry with `id` is live and matches `filter`. */
export async function isEntryListed(
  reader: Reader,
  id: string,
  filter: JournalFilter,
): Promise<boolean> {
  const condition = and(eq(journalEntries.id, id), matchesFilter(filter));
  return (await listEntries(reader, { condition })).length > 0;
}

/** Returns the categories that have a live entry, with one index seek per category. */
export async function listUsedCategories(reader: Reader): Promise<Category[]> {
  const rows = await reader
    .select({ category: sql<Category>`value` })
    .from(sql`json_each(${JSON.stringify(CATEGORIES)})`)
    .where(
      sql`exists (select 1 from ${journalEntries}
        where ${journalEntries.category} = value and ${isLive(journalEntries)})`,
    );
  return rows.map(({ category }) => category);
}

export async function listEntryImageKeys(reader: Reader): Promise<string[]> {
  // Filtering `deleted` in SQL would make SQLite prefer the timeline index and read every row.
  const rows = await reader
    .select({ imageKey: sql<string>`${journalEntries.imageKey}`, deleted: journalEntries.deleted })
    .from(journalEntries)
    .where(isNotNull(journalEntries.imageKey))
    .orderBy(journalEntries.imageKey);
  return rows.filter(({ deleted }) => !deleted).map(({ imageKey }) => imageKey);
}

export function saveEntries(transaction: Transaction, entries: JournalEntry[]): Promise<void> {
  return saveRecords(transaction, ENTITIES.journal_entry, entries);
}

/** Writes only the fields that differ, so that it keeps what sync has changed since `before`. */
export async function saveEntryChanges(
  transaction: Transaction,
  { before, after }: { before: JournalEntry; after: JournalEntry },
): Promise<void> {
  const currentEntry = (await findEntry(transaction, before.id)) ?? before;
  await saveEntries(transaction, [applyChanges(currentEntry, { before, after })]);
}

export function deleteEntry(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.journal_entry, eq(journalEntries.id, id));
}
