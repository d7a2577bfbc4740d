import { findBackupSummary } from '@/db/sync/backupSummaryQueries';
import { listPendingImages } from '@/db/sync/imageTransferQueries';
import { findSyncState, type SyncState } from '@/db/sync/syncStateQueries';
import { coachDraftStore, entryDraftStore } from '@/store/draftStore';
import { useLastImportStore } from '@/store/lastImportStore';

import { requeueFailedItems } from './requeueFailedItems';
import type { SyncDependencies } from './syncContext';
import { downloadImages } from './syncImages';
import { downloadRecords } from './syncRecords';
import { deleteUnreferencedImages } from '../reconcileImages';

export interface PreviousAccount {
  email: string;
  /** The records, photos and drafts that exist only on this device. */
  unsyncedChangeCount: number;
}

/** Returns the account that this device's data belongs to, unless it is `nextAccount`. */
export async function findPreviousAccount(
  { database, imageStore }: SyncDependencies,
  nextAccount: Pick<SyncState, 'userId' | 'email'>,
): Promise<PreviousAccount | null> {
  const state = await findSyncState(database);
  if (!state || state.userId === nextAccount.userId) return null;
  // The same address with another userId means a deleted account, so no other copy is left.
  if (state.email === nextAccount.email) return null;

  const recordCount = (await findBackupSummary(database))?.dirtyRecordCount ?? 0;
  const storedKeys = new Set(await imageStore.listImageKeys());
  const pendingImages = await listPendingImages(database);
  const imageCount = pendingImages.filter(({ imageKey }) => storedKeys.has(imageKey)).length;
  const draftCount = Object.keys({
    ...entryDraftStore.getDrafts(),
    ...coachDraftStore.getDrafts(),
  }).length;
  return { email: state.email, unsyncedChangeCount: recordCount + imageCount + draftCount };
}

/** Removes what the purged records have left outside the database. */
export async function removeDraftsAndImages({
  database,
  imageStore,
}: SyncDependencies): Promise<void> {
  entryDraftStore.discardAllDrafts();
  coachDraftStore.discardAllDrafts();
  useLastImportStore.setState({ lastImport: null });
  await deleteUnreferencedImages(database, imageStore).catch((error: unknown) =>
    console.warn('deleteUnreferencedImages failed and runs again at the next startup', error),
  );
}

/** Downloads the records and photos that only the server has, and uploads nothing. */
export async function downloadMissingData(
  dependencies: SyncDependencies,
  token: string,
): Promise<void> {
  const context = { ...dependencies, session: { token, signal: new AbortController().signal } };
  await requeueFailedItems(context);
  await downloadRecords(context);
  await downloadImages(context);
}
