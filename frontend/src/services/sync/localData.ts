import { findBackupSummary } from '@/db/sync/backupSummaryQueries';
import { findSyncState, type SyncState } from '@/db/sync/syncStateQueries';
import { coachDraftStore, entryDraftStore } from '@/store/draftStore';
import { useLastImportStore } from '@/store/lastImportStore';
import { countPendingChanges } from '@/utils/account/backupStatus';
import { logError } from '@/utils/errorLog';

import { requeueFailedItems } from './requeueFailedItems';
import type { SyncDependencies } from './syncContext';
import { downloadImages } from './syncImages';
import { downloadRecords } from './syncRecords';
import { deleteUnreferencedImages } from '../reconcileImages';

export interface PreviousAccount {
  email: string;
  /** The records, photos and drafts that exist only on this device. */
  unsyncedChangeCount: number;
  /** The photos that exist only in the account's backup. */
  pendingDownloadCount: number;
  /** The account's backup holds records that this device has not received. */
  hasMore: boolean;
  isDeleted: boolean;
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

  const summary = await findBackupSummary(database, imageStore);
  if (!summary) return null;
  const draftCount = Object.keys({
    ...entryDraftStore.getDrafts(),
    ...coachDraftStore.getDrafts(),
  }).length;
  return {
    email: state.email,
    unsyncedChangeCount: countPendingChanges(summary) + draftCount,
    pendingDownloadCount: summary.pendingDownloadCount,
    hasMore: summary.hasMore,
    isDeleted: state.isAccountDeleted,
  };
}

/** Removes the drafts and photo files of the purged records. */
export async function removeDraftsAndImages({
  database,
  imageStore,
}: SyncDependencies): Promise<void> {
  entryDraftStore.discardAllDrafts();
  coachDraftStore.discardAllDrafts();
  useLastImportStore.setState({ lastImport: null });
  await deleteUnreferencedImages(database, imageStore).catch((error: unknown) =>
    logError('deleteUnreferencedImages', error),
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
