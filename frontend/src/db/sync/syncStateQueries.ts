import { and, eq, not } from 'drizzle-orm';

import type { SyncRecord, SyncResponse } from '@/types/api';

import type { Reader, Transaction } from '../database';
import { ENTITIES, SYNCED_TABLES } from '../entities';
import { applyIncomingRecords } from './incomingRecords';
import { acknowledgeRecords, clearRejections } from './outgoingRecords';
import { deferredRecords, imageTransfers, syncState, tombstones } from '../schema/sync';
import { purgeRows } from '../syncedRecords';

export const INITIAL_CURSOR = 0;

export type SyncState = typeof syncState.$inferSelect;

export async function findSyncState(reader: Reader): Promise<SyncState | null> {
  const [state] = await reader.select().from(syncState);
  return state ?? null;
}

export async function updateSyncState(
  transaction: Transaction,
  changes: Partial<SyncState>,
): Promise<void> {
  await transaction.update(syncState).set(changes);
}

export async function applySyncResponse(
  transaction: Transaction,
  sentRecords: SyncRecord[],
  response: SyncResponse,
): Promise<void> {
  await acknowledgeRecords(transaction, sentRecords, response.rejectedRecords);
  await applyIncomingRecords(transaction, response.records, sentRecords);
  await updateSyncState(transaction, { cursor: response.cursor, hasMore: response.hasMore });
}

/** Makes the next sync send every record and photo, and read the account from its start. */
export async function resetSyncHistory(transaction: Transaction): Promise<void> {
  for (const table of SYNCED_TABLES) {
    await transaction.update(table).set({ dirty: true }).where(eq(table.dirty, false));
  }
  await clearRejections(transaction);
  await transaction.delete(imageTransfers);
  await updateSyncState(transaction, { cursor: INITIAL_CURSOR, lastSyncAt: null });
}

/** Marks the account as signed in. If it is not the previous one, it receives all local data. */
export async function linkAccount(
  transaction: Transaction,
  { userId, email }: Pick<SyncState, 'userId' | 'email'>,
): Promise<void> {
  if ((await findSyncState(transaction))?.userId === userId) {
    await updateSyncState(transaction, { email, isSignedIn: true, isAccountDeleted: false });
    return;
  }
  await transaction.delete(syncState);
  const mergeStartedAt = new Date().toISOString();
  await transaction
    .insert(syncState)
    .values({ userId, email, isSignedIn: true, cursor: INITIAL_CURSOR, mergeStartedAt });
  // A deletion from before the merge must not remove this account's record with the same id.
  for (const entity of Object.values(ENTITIES)) {
    await purgeRows(transaction, entity, eq(entity.table.deleted, true));
  }
  await transaction.delete(tombstones);
  await resetSyncHistory(transaction);
}

/** Removes the data of the deletions that the server has stored. Only Undo needs it. */
export async function purgeSyncedDeletions(transaction: Transaction): Promise<void> {
  for (const entity of Object.values(ENTITIES)) {
    const { deleted, dirty } = entity.table;
    await purgeRows(transaction, entity, and(eq(deleted, true), not(dirty)));
  }
}

/** Removes every record from this device only: no deletion is left to upload. */
export async function purgeAllRecords(transaction: Transaction): Promise<void> {
  for (const entity of Object.values(ENTITIES)) await purgeRows(transaction, entity);
  await transaction.delete(deferredRecords);
}
