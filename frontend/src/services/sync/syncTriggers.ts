import { focusManager, onlineManager } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { SYNCED_TABLES } from '@/db/entities';

import { subscribeToLiveUpdates, type SyncSubscription } from './liveUpdates';
import type { SyncContext } from './syncContext';

/** Lets a burst of edits share one request. */
export const CHANGE_DELAY_MS = 1500;

/** Calls `requestSync` whenever a sync may have work to do. */
export function subscribeToSyncTriggers(
  { database, api, session }: SyncContext,
  requestSync: () => void,
): SyncSubscription {
  let changeTimer: ReturnType<typeof setTimeout> | undefined;
  let liveUpdates: SyncSubscription | undefined;

  function flushChanges(): void {
    clearTimeout(changeTimer);
    changeTimer = undefined;
    requestSync();
  }

  // A socket can drop without a close event in the background or on a network change.
  function restartLiveUpdates(): void {
    liveUpdates?.unsubscribe();
    liveUpdates = focusManager.isFocused()
      ? subscribeToLiveUpdates(api.sync, session.token, requestSync)
      : undefined;
  }

  const unsubscribeCallbacks = [
    database.subscribeToCommits((tableNames, origin) => {
      if (
        origin === 'local' &&
        SYNCED_TABLES.some((table) => tableNames.has(getTableName(table)))
      ) {
        changeTimer ??= setTimeout(flushChanges, CHANGE_DELAY_MS);
      }
    }),
    focusManager.subscribe((isFocused) => {
      restartLiveUpdates();
      // Timers stop in the background, so a pending change is flushed on that transition.
      if (isFocused || changeTimer !== undefined) flushChanges();
    }),
    onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      restartLiveUpdates();
      requestSync();
    }),
  ];
  restartLiveUpdates();

  return {
    resetSocketBackoff: () => liveUpdates?.resetSocketBackoff(),
    unsubscribe() {
      clearTimeout(changeTimer);
      liveUpdates?.unsubscribe();
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
    },
  };
}
