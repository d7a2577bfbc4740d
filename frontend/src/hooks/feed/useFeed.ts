import { onlineManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import type { Channel, Section, Video } from '@/types/api';
import { type FeedFilter, filterVideos, getFilterKey, isUnfiltered } from '@/utils/feed/feedFilter';
import { type ConnectionState, mergeFeedVideos } from '@/utils/feed/feedVideos';

import { retryFailedLoads, useAutomaticRetry } from './useAutomaticRetry';
import { useCachedVideos, useChannels, useIsFeedCacheRestored } from './useFeedCache';
import { useFeedPages } from './useFeedPages';

/** `offline` shows cached videos. `failed` has neither the server nor a cache. */
type FeedStatus = 'loading' | 'online' | 'offline' | 'failed';

export interface Feed {
  section: Section;
  filter: FeedFilter;
  status: FeedStatus;
  channels: Channel[] | undefined;
  videos: Video[];
  hasNextPage: boolean;
  isRefreshing: boolean;
  loadNextPage(): void;
  refreshFeed(): void;
  retryRequest(): void;
}

/** Returns whether the list for `filter` is offline, or has been. A failing server counts as offline. */
function useConnectionState(filter: FeedFilter, hasLastRequestFailed: boolean): ConnectionState {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isOffline = !isOnline || hasLastRequestFailed;

  const filterKey = getFilterKey(filter);
  const [offlineFilterKey, setOfflineFilterKey] = useState<string>();
  if (isOffline && offlineFilterKey !== filterKey) setOfflineFilterKey(filterKey);

  if (isOffline) return 'offline';
  return offlineFilterKey === filterKey ? 'reconnected' : 'online';
}

/** Returns the videos for `filter`: from the server, or from the cache until the server answers. */
export function useFeed(section: Section, filter: FeedFilter): Feed {
  const { query, hasLastRequestFailed, isRefreshing, refreshPages } = useFeedPages(section, filter);
  const channelsQuery = useChannels(section);
  const { data: channels, refetch: refetchChannels } = channelsQuery;
  const pages = query.data?.pages;
  const cachedVideos = useCachedVideos(section, isUnfiltered(filter) ? pages?.[0]?.items : []);
  const isRestored = useIsFeedCacheRestored();
  const connectionState = useConnectionState(filter, hasLastRequestFailed);

  // `isError` is false during each attempt, which would reset the backoff.
  const hasChannelRequestFailed = channelsQuery.errorUpdatedAt > channelsQuery.dataUpdatedAt;
  useAutomaticRetry(hasChannelRequestFailed, () => void refetchChannels({ cancelRefetch: false }));

  useEffect(() => {
    if (connectionState === 'reconnected') retryFailedLoads();
  }, [connectionState]);

  function getStatus(): FeedStatus {
    if (connectionState !== 'offline') return pages ? 'online' : 'loading';
    if (pages || cachedVideos) return 'offline';
    return isRestored && !isRefreshing ? 'failed' : 'loading';
  }

  const videos = useMemo(() => {
    // The cache can hold videos of a channel that has become inactive since the download.
    const channelIds = filter.channelIds ?? channels?.map(({ id }) => id) ?? null;
    const cachedMatches = filterVideos(cachedVideos ?? [], { ...filter, channelIds });
    return mergeFeedVideos(pages, cachedMatches, connectionState);
  }, [pages, cachedVideos, channels, filter, connectionState]);

  const hasNextPage = query.hasNextPage && connectionState !== 'offline';

  function refreshFeed(): void {
    refreshPages();
    void refetchChannels();
  }

  return {
    section,
    filter,
    status: getStatus(),
    channels,
    videos,
    hasNextPage,
    isRefreshing,
    loadNextPage() {
      if (hasNextPage && !isRefreshing && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    refreshFeed,
    retryRequest() {
      // A refresh would discard the pages that the user has scrolled through.
      if (query.isFetchNextPageError) void query.fetchNextPage();
      else refreshFeed();
    },
  };
}
