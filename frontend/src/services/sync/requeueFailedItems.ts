import { resetImageTransfers } from '@/db/sync/imageTransferQueries';
import { applyDeferredRecords } from '@/db/sync/incomingRecords';
import { clearRejections } from '@/db/sync/outgoingRecords';

import { runSessionTransaction, type SyncContext } from './syncContext';

/** Requeues rejected records, deferred records, and incomplete or missing photos. */
export async function requeueFailedItems(context: SyncContext): Promise<void> {
  const storedImageKeys = await context.imageStore.listImageKeys();
  await runSessionTransaction(context, async (transaction) => {
    await clearRejections(transaction);
    await applyDeferredRecords(transaction);
    await resetImageTransfers(transaction, storedImageKeys);
  });
}
