import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  CACHED_VIDEOS_KEY,
  CHANNELS_KEY,
  downloadCachedVideos,
  startFeedPersistence,
} from '@/services/feedCache';
import { useServices } from '@/services/servicesContext';
import type { Channel, Section, Video } from '@/types/api';
import { isCacheOutdated } from '@/utils/feed/cachedVideos';

import { FEED_QUERY_DEFAULTS } from './feedQueryDefaults';

/** The first caller starts the restore, so that startup and the other tabs never wait for it. */
export function useIsFeedCacheRestored(): boolean {
  return useQuery({
    queryKey: ['feedPersistence'],
    queryFn: ({ client }) => startFeedPersistence(client).then(() => null),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  }).isSuccess;
}

export function useChannels(section: Section): UseQueryResult<Channel[]> {
  const { api } = useServices();
  return useQuery({
    ...FEED_QUERY_DEFAULTS,
    queryKey: [CHANNELS_KEY, section],
    queryFn: () => api.feed.listChannels(section),
    enabled: useIsFeedCacheRestored(),
  });
}

/** Returns the offline copy of `section`, which is downloaded when `firstPageVideos` differs. */
export function useCachedVideos(
  section: Section,
  firstPageVideos: Video[] = [],
): Video[] | undefined {
  const { api } = useServices();
  const isRestored = useIsFeedCacheRestored();
  return useQuery({
    ...FEED_QUERY_DEFAULTS,
    queryKey: [CACHED_VIDEOS_KEY, section],
    queryFn: () => downloadCachedVideos(api.feed, section),
    enabled: ({ state }) => isRestored && isCacheOutdated(state.data ?? [], firstPageVideos),
    staleTime: 0,
  }).data;
}
