import { calculateBackoffMs } from '@/utils/account/backoff';

import type { SyncApi } from '../api/syncApi';

export interface SyncSubscription {
  /** Shortens the delay of a pending reconnection, once the server is known to be reachable. */
  resetSocketBackoff(): void;
  unsubscribe(): void;
}

/**
 * Calls `onUpdate` when another device stores records or the token is revoked, and reconnects with
 * backoff.
 */
export function subscribeToLiveUpdates(
  syncApi: SyncApi,
  token: string,
  onUpdate: () => void,
): SyncSubscription {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: () => void;

  function scheduleReconnection(): void {
    clearTimeout(reconnectTimer);
    failureCount += 1;
    reconnectTimer = setTimeout(openSocket, calculateBackoffMs(failureCount));
  }

  function openSocket(): void {
    reconnectTimer = undefined;
    closeSocket = syncApi.openSocket(token, {
      onRecordsChanged() {
        failureCount = 0;
        onUpdate();
      },
      onClose(isTokenInvalid) {
        if (isTokenInvalid) onUpdate();
        else scheduleReconnection();
      },
    });
  }

  openSocket();
  return {
    resetSocketBackoff() {
      failureCount = 0;
      if (reconnectTimer !== undefined) scheduleReconnection();
    },
    unsubscribe() {
      clearTimeout(reconnectTimer);
      reconnectTimer = undefined;
      closeSocket();
    },
  };
}
