import { calculateBackoffMs } from '@/utils/account/backoff';

interface SyncLoopOptions {
  /** Stops the loop. */
  signal: AbortSignal;
  /** Returns the delay until the next run, or null if nothing is left to retry. */
  runSync(): Promise<number | null>;
  onError(error: unknown): void;
  onIdle(): void;
}

export interface SyncLoop {
  requestSync(): void;
  /** Whether another run is waiting for the current one. */
  isSyncRequested(): boolean;
}

/** Runs `runSync` on request, one run at a time, and retries a failed run with backoff. */
export function createSyncLoop({ signal, runSync, onError, onIdle }: SyncLoopOptions): SyncLoop {
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptSync(): Promise<number | null> {
    try {
      const retryDelayMs = await runSync();
      failureCount = 0;
      return retryDelayMs;
    } catch (error) {
      if (!signal.aborted) onError(error);
      failureCount += 1;
      return calculateBackoffMs(failureCount);
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    isRunning = true;
    clearTimeout(retryTimer);
    let retryDelayMs = null;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      retryDelayMs = await attemptSync();
    }
    isRunning = false;
    if (signal.aborted) return;
    if (retryDelayMs !== null) retryTimer = setTimeout(requestSync, retryDelayMs);
    onIdle();
  }

  function requestSync(): void {
    isRequested = true;
    if (!isRunning) void runRequestedSyncs();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { requestSync, isSyncRequested: () => isRequested };
}
