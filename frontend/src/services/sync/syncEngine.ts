import { purgeSyncedDeletions } from '@/db/sync/syncStateQueries';
import type { SyncActivity, SyncFailure } from '@/types/sync';
import { isStorageFullError } from '@/utils/account/storageErrors';
import { logError } from '@/utils/errorLog';

import { requeueFailedItems } from './requeueFailedItems';
import { runSessionTransaction, type SyncContext, type SyncDependencies } from './syncContext';
import { getImageRetryDelayMs, syncImages } from './syncImages';
import { createSyncLoop, type SyncLoop } from './syncLoop';
import { syncRecords } from './syncRecords';
import { subscribeToSyncTriggers } from './syncTriggers';
import { ApiError, hasErrorCode } from '../api/apiError';

type LoopName = 'records' | 'images';

interface SyncListener {
  onActivityChange(activity: SyncActivity): void;
  onTokenRejected(isAccountDeleted: boolean): void;
}

export interface SyncEngine {
  /** Syncs at once, including the records and photos that failed earlier. */
  backUpNow(): void;
  /** Aborts the running requests. No transaction starts and no listener is called afterwards. */
  stopEngine(): void;
}

function getSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError))
    return isStorageFullError(error) ? 'device_storage' : 'app_error';
  if (error.code === 'unreachable' || error.code === 'captive_portal') return error.code;
  return 'server_error';
}

function isTokenError(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_token') || hasErrorCode(error, 'account_deleted');
}

/**
 * Keeps this device in sync with the account of `token`. Records and photos have separate loops,
 * so that a stalled photo never delays a record.
 */
export function startSyncEngine(
  dependencies: SyncDependencies,
  token: string,
  listener: SyncListener,
): SyncEngine {
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SyncContext = { ...dependencies, session: { token, signal } };
  const activityByLoop: Record<LoopName, SyncActivity> = {
    records: { progress: null, failure: null },
    images: { progress: null, failure: null },
  };
  let isRequeueRequested = false;
  let hasPurgedDeletions = false;

  function reportActivity(loopName: LoopName, changes: Partial<SyncActivity>): void {
    if (signal.aborted) return;
    Object.assign(activityByLoop[loopName], changes);
    const { records, images } = activityByLoop;
    listener.onActivityChange({
      progress: records.progress ?? images.progress,
      failure: records.failure ?? images.failure,
    });
  }

  const imageLoop: SyncLoop = createSyncLoop({
    signal,
    async runSync() {
      // A requested run reads the queue again, which puts a new photo ahead of the downloads.
      await syncImages(
        {
          ...context,
          onProgress: (progress) => reportActivity('images', { progress, failure: null }),
        },
        imageLoop.isSyncRequested,
      );
      reportActivity('images', { failure: null });
      return getImageRetryDelayMs(context);
    },
    onError(error) {
      logError('syncImages', error);
      // The 401 of a binary request has no readable code, so a record request finds its cause.
      if (isTokenError(error)) recordLoop.requestSync();
      else reportActivity('images', { failure: getSyncFailure(error) });
    },
    onIdle: () => reportActivity('images', { progress: null }),
  });

  const recordLoop: SyncLoop = createSyncLoop({
    signal,
    async runSync() {
      // Runs once at startup, when no Undo toast can reference a deleted row.
      if (!hasPurgedDeletions) {
        await runSessionTransaction(context, purgeSyncedDeletions);
        hasPurgedDeletions = true;
      }
      if (isRequeueRequested) {
        await requeueFailedItems(context);
        isRequeueRequested = false;
      }
      await syncRecords({
        ...context,
        onProgress: (progress) => reportActivity('records', { progress }),
      });
      reportActivity('records', { failure: null });
      triggers.resetSocketBackoff();
      imageLoop.requestSync();
      return null;
    },
    onError(error) {
      logError('syncRecords', error);
      if (isTokenError(error)) listener.onTokenRejected(hasErrorCode(error, 'account_deleted'));
      else reportActivity('records', { failure: getSyncFailure(error) });
    },
    onIdle: () => reportActivity('records', { progress: null }),
  });

  function backUpNow(): void {
    isRequeueRequested = true;
    recordLoop.requestSync();
  }

  const triggers = subscribeToSyncTriggers(context, recordLoop.requestSync);
  backUpNow();

  return {
    backUpNow,
    stopEngine() {
      abortController.abort();
      triggers.unsubscribe();
    },
  };
}
