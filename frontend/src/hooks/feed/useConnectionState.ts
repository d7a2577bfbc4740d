import { onlineManager } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { type FeedFilter, getFilterKey } from '@/utils/feed/feedFilter';
import type { ConnectionState } from '@/utils/feed/feedVideos';

/** Returns whether the list for `filter` is offline, or has been. A failing server counts as offline. */
export function useConnectionState(
  filter: FeedFilter,
  hasLastRequestFailed: boolean,
): ConnectionState {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isOffline = !isOnline || hasLastRequestFailed;

  const filterKey = getFilterKey(filter);
  const [offlineFilterKey, setOfflineFilterKey] = useState<string>();
  if (isOffline && offlineFilterKey !== filterKey) setOfflineFilterKey(filterKey);

  if (isOffline) return 'offline';
  return offlineFilterKey === filterKey ? 'reconnected' : 'online';
}
