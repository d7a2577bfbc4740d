import { onlineManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { FEED_PAGE_SIZE } from '@/constants/feed';
import type { Section, Video } from '@/types/api';
import { appendCachedVideos } from '@/utils/feed/cachedVideos';
import { type FeedFilter, filterVideos, isUnfiltered } from '@/utils/feed/feedFilter';

import { useCachedVideos, useChannels, useIsFeedCacheRestored } from './useFeedCache';
import { useFeedPages } from './useFeedPages';

/** `offline` shows cached videos. `failed` has neither the server nor a cache. */
type FeedStatus = 'loading' | 'online' | 'offline' | 'failed';

export interface Feed {
  status: FeedStatus;
  videos: Video[];
  hasNextPage: boolean;
  isRefreshing: boolean;
  loadNextPage(): void;
  refreshFeed(): void;
}

function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Returns the videos for `filter`: from the server, or from the cache until the server answers. */
export function useFeed(section: Section, filter: FeedFilter): Feed {
  const { query, hasLastRequestFailed, isRefreshing, refreshPages } = useFeedPages(section, filter);
  const { refetch: refetchChannels } = useChannels(section);
  const pages = query.data?.pages;
  const cachedVideos = useCachedVideos(section, isUnfiltered(filter) ? pages?.[0]?.items : []);
  const isRestored = useIsFeedCacheRestored();
  const isServerUnreachable = !useIsOnline() || hasLastRequestFailed;

  function getStatus(): FeedStatus {
    if (!isServerUnreachable) return pages ? 'online' : 'loading';
    if (pages || cachedVideos) return 'offline';
    return isRestored && !query.isFetching ? 'failed' : 'loading';
  }

  const videos = useMemo(() => {
    const loadedVideos = pages?.flatMap(({ items }) => items);
    if (loadedVideos && !isServerUnreachable) return loadedVideos;
    const cachedMatches = filterVideos(cachedVideos ?? [], filter);
    return isServerUnreachable
      ? appendCachedVideos(loadedVideos ?? [], cachedMatches)
      : cachedMatches.slice(0, FEED_PAGE_SIZE);
  }, [pages, cachedVideos, filter, isServerUnreachable]);

  const hasNextPage = query.hasNextPage && !isServerUnreachable;

  return {
    status: getStatus(),
    videos,
    hasNextPage,
    isRefreshing,
    loadNextPage() {
      if (hasNextPage && !isRefreshing && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    refreshFeed() {
      refreshPages();
      void refetchChannels();
    },
  };
}
