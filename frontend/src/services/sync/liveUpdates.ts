import { calculateBackoffMs } from '@/utils/account/backoff';

import type { SyncApi } from '../api/syncApi';

/**
 * Calls `onUpdate` when another device stores records or the token is revoked, and reconnects with
 * backoff. Returns the unsubscribe.
 */
export function subscribeToLiveUpdates(
  syncApi: SyncApi,
  token: string,
  onUpdate: () => void,
): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: () => void;

  function openSocket(): void {
    closeSocket = syncApi.openSocket(token, {
      onRecordsChanged() {
        failureCount = 0;
        onUpdate();
      },
      onClose(isTokenInvalid) {
        if (isTokenInvalid) return onUpdate();
        failureCount += 1;
        reconnectTimer = setTimeout(openSocket, calculateBackoffMs(failureCount));
      },
    });
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
