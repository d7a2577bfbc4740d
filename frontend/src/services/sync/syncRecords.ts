import { getOutgoingBatch } from '@/db/sync/outgoingRecords';
import {
  applySyncResponse,
  findSyncState,
  INITIAL_CURSOR,
  resetSyncHistory,
  updateSyncState,
} from '@/db/sync/syncStateQueries';
import type { SyncRecord, SyncResponse } from '@/types/api';
import { getRecordKey } from '@/utils/account/recordKey';
import { logError } from '@/utils/errorLog';

import { runSessionTransaction, type SyncContext } from './syncContext';
import { hasErrorCode } from '../api/apiError';

/** Sends one request and stores its result in one transaction. */
async function exchangeBatch(
  context: SyncContext,
  records: SyncRecord[],
): Promise<Pick<SyncResponse, 'records' | 'hasMore'>> {
  const cursor = (await findSyncState(context.database))?.cursor ?? INITIAL_CURSOR;
  try {
    const response = await context.api.sync.exchangeRecords({ cursor, records }, context.session);
    await runSessionTransaction(context, (transaction) =>
      applySyncResponse(transaction, records, response),
    );
    return response;
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_conflict') || cursor === INITIAL_CURSOR) throw error;
    logError('exchangeBatch', error);
    // The server was restored from a dump, so it can lack records that it acknowledged.
    await runSessionTransaction(context, resetSyncHistory);
    return { records: [], hasMore: true };
  }
}

function countRestoredRecords(sentRecords: SyncRecord[], receivedRecords: SyncRecord[]): number {
  const sentKeys = new Set(sentRecords.map(getRecordKey));
  return receivedRecords.filter((record) => !record.deleted && !sentKeys.has(getRecordKey(record)))
    .length;
}

/** Exchanges batches until neither this device nor the server has a change left. */
export async function syncRecords(context: SyncContext): Promise<void> {
  let batch = await getOutgoingBatch(context.database);
  let hasMore = true;
  let restoredCount = 0;

  while (hasMore || batch.length > 0) {
    context.onProgress?.({ phase: 'records', restoredCount });
    const response = await exchangeBatch(context, batch);
    restoredCount += countRestoredRecords(batch, response.records);
    hasMore = response.hasMore;
    batch = await getOutgoingBatch(context.database);
  }

  const lastSyncAt = new Date().toISOString();
  await runSessionTransaction(context, (transaction) =>
    updateSyncState(transaction, { lastSyncAt, mergeStartedAt: null }),
  );
}

/** Receives the server's changes and sends none. */
export async function downloadRecords(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = (await exchangeBatch(context, [])).hasMore;
}
