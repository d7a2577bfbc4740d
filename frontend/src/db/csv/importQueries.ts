import { and, between, count, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { getEntryDayRange } from '@/utils/csv/importSummary';
import { selectNewEntries } from '@/utils/csv/newEntries';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { isLiveEntryInRange, saveEntries } from '../journal/journalQueries';
import { journalEntries } from '../schema/journal';
import { deleteRecords } from '../syncedRecords';

// The ids of one import are one random UUID with a counter in its last hexadecimal digits. The
// shared prefix identifies the import, so Undo needs no stored list of up to 50,000 ids.
const COUNTER_LENGTH = 6;

export interface ImportResult {
  idPrefix: string;
  addedCount: number;
}

function hasIdPrefix(idPrefix: string): SQL {
  return between(journalEntries.id, idPrefix, idPrefix + 'f'.repeat(COUNTER_LENGTH));
}

/** Returns those of `entries` that the journal does not have yet. */
export async function listNewEntries(
  reader: Reader,
  entries: JournalEntry[],
): Promise<JournalEntry[]> {
  const dayRange = getEntryDayRange(entries);
  if (!dayRange) return [];
  const { startedAt, sessionType, category, durationMin, partner, notes } = journalEntries;
  const savedEntries = await reader
    .select({ startedAt, sessionType, category, durationMin, partner, notes })
    .from(journalEntries)
    .where(isLiveEntryInRange(dayRange));
  return selectNewEntries(entries, savedEntries);
}

/** Saves the new ones among `entries`. It matches again, since a sync may follow the preview. */
export async function importEntries(
  transaction: Transaction,
  entries: JournalEntry[],
): Promise<ImportResult> {
  const idPrefix = randomUUID().slice(0, -COUNTER_LENGTH);
  const newEntries = (await listNewEntries(transaction, entries)).map((entry, index) => ({
    ...entry,
    id: idPrefix + index.toString(16).padStart(COUNTER_LENGTH, '0'),
  }));
  await saveEntries(transaction, newEntries);
  return { idPrefix, addedCount: newEntries.length };
}

/** Counts the entries of an import that are still in the journal. */
export async function countImportedEntries(reader: Reader, idPrefix: string): Promise<number> {
  const [row] = await reader
    .select({ entryCount: count() })
    .from(journalEntries)
    .where(and(hasIdPrefix(idPrefix), isLive(journalEntries)));
  return row?.entryCount ?? 0;
}

export function deleteImportedEntries(transaction: Transaction, idPrefix: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.journal_entry, hasIdPrefix(idPrefix));
}
