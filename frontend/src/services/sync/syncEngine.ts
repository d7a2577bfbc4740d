import { purgeSyncedDeletions } from '@/db/sync/syncStateQueries';
import type { SyncActivity, SyncFailure } from '@/types/sync';
import { calculateBackoffMs } from '@/utils/account/backoff';

import { requeueFailedItems } from './requeueFailedItems';
import { runSessionTransaction, type SyncContext, type SyncDependencies } from './syncContext';
import { getImageRetryDelayMs, syncImages } from './syncImages';
import { syncRecords } from './syncRecords';
import { subscribeToSyncTriggers } from './syncTriggers';
import { ApiError, hasErrorCode } from '../api/apiError';

interface SyncListener {
  onActivityChange(changes: Partial<SyncActivity>): void;
  onTokenInvalid(): void;
}

export interface SyncEngine {
  /** Syncs at once, including the records and photos that failed earlier. */
  backUpNow(): void;
  /** Aborts the running request. No transaction starts and no listener is called afterwards. */
  stopEngine(): void;
}

function getSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'device_storage';
  return error.code === 'unreachable' ? 'unreachable' : 'server_error';
}

/** Keeps this device in sync with the account of `token`, one sync at a time. */
export function startSyncEngine(
  dependencies: SyncDependencies,
  token: string,
  listener: SyncListener,
): SyncEngine {
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SyncContext = {
    ...dependencies,
    session: { token, signal },
    onProgress: (progress) => reportActivity({ progress }),
  };
  let isRunning = false;
  let isSyncRequested = false;
  let isRequeueRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reportActivity(changes: Partial<SyncActivity>): void {
    if (!signal.aborted) listener.onActivityChange(changes);
  }

  /** Returns the delay until the next attempt, or null if nothing is left to retry. */
  async function attemptSync(): Promise<number | null> {
    try {
      if (isRequeueRequested) {
        await requeueFailedItems(context);
        await runSessionTransaction(context, purgeSyncedDeletions);
        isRequeueRequested = false;
      }
      await syncRecords(context);
      reportActivity({ failure: null });
      // A long photo queue must not delay the backup of a new change.
      await syncImages(context, () => isSyncRequested);
      failureCount = 0;
      return await getImageRetryDelayMs(context);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token') && !signal.aborted) listener.onTokenInvalid();
      else reportActivity({ failure: getSyncFailure(error) });
      failureCount += 1;
      return calculateBackoffMs(failureCount);
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    isRunning = true;
    clearTimeout(retryTimer);
    let retryDelayMs = null;
    while (isSyncRequested && !signal.aborted) {
      isSyncRequested = false;
      retryDelayMs = await attemptSync();
    }
    isRunning = false;
    if (signal.aborted) return;
    if (retryDelayMs !== null) retryTimer = setTimeout(requestSync, retryDelayMs);
    reportActivity({ progress: null });
  }

  function requestSync(): void {
    isSyncRequested = true;
    if (!isRunning) void runRequestedSyncs();
  }

  function backUpNow(): void {
    isRequeueRequested = true;
    requestSync();
  }

  const unsubscribeFromTriggers = subscribeToSyncTriggers(context, requestSync);
  backUpNow();

  return {
    backUpNow,
    stopEngine() {
      abortController.abort();
      clearTimeout(retryTimer);
      unsubscribeFromTriggers();
    },
  };
}
