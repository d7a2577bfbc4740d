import { and, eq, isNull, ne, not, notExists, or, sql } from 'drizzle-orm';

import type { TransferStatus } from '@/types/sync';

import type { Reader, Transaction } from '../database';
import { isAnyOf } from './rowVersions';
import { journalEntries } from '../schema/journal';
import { imageTransfers } from '../schema/sync';

type ImageTransfer = typeof imageTransfers.$inferSelect;

export interface PendingImage extends Omit<ImageTransfer, 'status'> {
  status: TransferStatus | 'queued';
}

// With `deleted = 0`, SQLite would prefer the timeline index and read every entry.
const isLiveEntryWithImage = sql`${journalEntries.imageKey} is not null and not ${journalEntries.deleted}`;

/** Returns the photos not known to be both here and on the server, the least attempted first. */
export async function listPendingImages(reader: Reader): Promise<PendingImage[]> {
  const isIncomplete = or(isNull(imageTransfers.status), ne(imageTransfers.status, 'complete'));
  const rows = await reader
    .select({ imageKey: sql<string>`${journalEntries.imageKey}`, transfer: imageTransfers })
    .from(journalEntries)
    .leftJoin(imageTransfers, eq(imageTransfers.imageKey, journalEntries.imageKey))
    .where(and(isLiveEntryWithImage, isIncomplete))
    .groupBy(journalEntries.imageKey)
    .orderBy(imageTransfers.attemptCount, sql`max(${journalEntries.startedAt}) desc`);
  return rows.map(
    ({ imageKey, transfer }) =>
      transfer ?? { imageKey, status: 'queued', attemptCount: 0, retryAtMs: 0 },
  );
}

export async function saveImageTransfer(
  transaction: Transaction,
  transfer: ImageTransfer,
): Promise<void> {
  await transaction
    .insert(imageTransfers)
    .values(transfer)
    .onConflictDoUpdate({ target: imageTransfers.imageKey, set: transfer });
}

export async function requeueImages(transaction: Transaction, imageKeys: string[]): Promise<void> {
  if (imageKeys.length === 0) return;
  await transaction.delete(imageTransfers).where(isAnyOf(imageTransfers.imageKey, imageKeys));
}

/** Makes every incomplete transfer due, and queues the photos whose file is no longer here. */
export async function resetImageTransfers(
  transaction: Transaction,
  storedImageKeys: string[],
): Promise<void> {
  const isComplete = eq(imageTransfers.status, 'complete');
  const isFileMissing = not(isAnyOf(imageTransfers.imageKey, storedImageKeys));
  const isUnused = notExists(
    transaction
      .select({ id: journalEntries.id })
      .from(journalEntries)
      .where(and(eq(journalEntries.imageKey, imageTransfers.imageKey), isLiveEntryWithImage)),
  );
  await transaction.delete(imageTransfers).where(or(isUnused, and(isComplete, isFileMissing)));
  await transaction.update(imageTransfers).set({ retryAtMs: 0 }).where(not(isComplete));
}
