import { and, between, count, isNull, lte, notInArray, type SQL, sql } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { randomUUID } from 'expo-crypto';

import { formatRank } from '@/utils/belt/ranks';
import { getEntryDayRange, type RecordCounts } from '@/utils/csv/importSummary';
import { matchSessions, selectEntries, type SessionMatches } from '@/utils/csv/matchSessions';
import type { ParsedJournalCsv } from '@/utils/csv/parseJournalCsv';
import type { CsvPromotion } from '@/utils/csv/promotions';
import { addDaysToDay } from '@/utils/dates';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { isLiveEntryInRange, saveEntries } from '../journal/journalQueries';
import { promotions } from '../schema/belt';
import { journalEntries } from '../schema/journal';
import type { SyncedTable } from '../schema/syncColumns';
import { deleteRecords, saveRecords } from '../syncedRecords';

// The ids of one import are one random UUID with a counter in its last hexadecimal digits. The
// shared prefix identifies the import, so Undo needs no stored list of up to 50,000 ids.
const COUNTER_LENGTH = 6;

type FileRecords = Pick<ParsedJournalCsv, 'sessions' | 'promotions'>;

export interface ImportMatches extends SessionMatches {
  newPromotions: CsvPromotion[];
}

export interface ImportRequest extends FileRecords {
  /** The entry ids of the possible duplicates that the user has included. */
  includedIds: ReadonlySet<string>;
}

export interface ImportResult extends RecordCounts {
  idPrefix: string;
}

interface UndoRequest {
  idPrefix: string;
  /** The entries with unsaved changes, which count as edited. */
  draftIds: string[];
}

/** The records that Undo removes, and the number of entries that it keeps. */
export interface UndoCounts extends RecordCounts {
  editedEntryCount: number;
}

async function matchSavedEntries(
  reader: Reader,
  { sessions }: FileRecords,
): Promise<SessionMatches> {
  const dayRange = getEntryDayRange(sessions.map(({ entry }) => entry));
  if (!dayRange) return matchSessions([], []);
  // A session can overlap another one across midnight.
  const startDay = addDaysToDay(dayRange.startDay, -1);
  const endDay = addDaysToDay(dayRange.endDay, 1);
  const { startedAt, sessionType, category, durationMin, partner, notes } = journalEntries;
  const savedEntries = await reader
    .select({ startedAt, sessionType, category, durationMin, partner, notes })
    .from(journalEntries)
    .where(isLiveEntryInRange({ startDay, endDay }));
  return matchSessions(sessions, savedEntries);
}

/** Compares `records` with the journal. A promotion is new unless its rank is saved. */
export async function matchSavedRecords(
  reader: Reader,
  records: FileRecords,
): Promise<ImportMatches> {
  const savedRanks = await reader
    .select({ belt: promotions.belt, stripeCount: promotions.stripeCount })
    .from(promotions)
    .where(isLive(promotions));
  return {
    ...(await matchSavedEntries(reader, records)),
    newPromotions: differenceBy(records.promotions, savedRanks, formatRank),
  };
}

/** Saves the new records of `request`. It matches again, since a sync may follow the preview. */
export async function importRecords(
  transaction: Transaction,
  request: ImportRequest,
): Promise<ImportResult> {
  const idPrefix = randomUUID().slice(0, -COUNTER_LENGTH);
  const assignId = <Data>(data: Data, index: number): Data & { id: string } => ({
    ...data,
    id: idPrefix + index.toString(16).padStart(COUNTER_LENGTH, '0'),
  });
  const matches = await matchSavedRecords(transaction, request);
  const entries = selectEntries(matches, request.includedIds);
  await saveEntries(transaction, entries.map(assignId));
  await saveRecords(transaction, ENTITIES.promotion, matches.newPromotions.map(assignId));
  return { idPrefix, entryCount: entries.length, promotionCount: matches.newPromotions.length };
}

function hasIdPrefix(table: SyncedTable, idPrefix: string): SQL {
  return between(table.id, idPrefix, idPrefix + 'f'.repeat(COUNTER_LENGTH));
}

/** An import gives all its rows one timestamp, so a row with a later `updatedAt` was edited. */
function isUnedited(table: SyncedTable, idPrefix: string): SQL {
  const epoch = new Date(0).toISOString();
  const createdAt = sql`coalesce(
    (select min(value) from json_each(${table.fieldUpdatedAt}) where value > ${epoch}),
    ${table.updatedAt})`;
  const isImported = hasIdPrefix(table, idPrefix);
  const importedAt = sql`(select min(${createdAt}) from ${table} where ${isImported})`;
  return sql`${isImported} and ${lte(table.updatedAt, importedAt)}`;
}

function isUneditedEntry({ idPrefix, draftIds }: UndoRequest): SQL {
  const { id, imageKey } = journalEntries;
  return sql`${isUnedited(journalEntries, idPrefix)} and ${isNull(imageKey)} and ${notInArray(id, draftIds)}`;
}

export async function getUndoCounts(reader: Reader, request: UndoRequest): Promise<UndoCounts> {
  async function countRows(table: SyncedTable, condition: SQL): Promise<number> {
    const [row] = await reader
      .select({ rowCount: count() })
      .from(table)
      .where(and(condition, isLive(table)));
    return row?.rowCount ?? 0;
  }
  const totalCount = await countRows(journalEntries, hasIdPrefix(journalEntries, request.idPrefix));
  const entryCount = await countRows(journalEntries, isUneditedEntry(request));
  const promotionCount = await countRows(promotions, isUnedited(promotions, request.idPrefix));
  return { entryCount, promotionCount, editedEntryCount: totalCount - entryCount };
}

/** Deletes the records of an import that have not been edited since. */
export async function deleteImportedRecords(
  transaction: Transaction,
  request: UndoRequest,
): Promise<UndoCounts> {
  const counts = await getUndoCounts(transaction, request);
  await deleteRecords(transaction, ENTITIES.journal_entry, isUneditedEntry(request));
  await deleteRecords(transaction, ENTITIES.promotion, isUnedited(promotions, request.idPrefix));
  return counts;
}
