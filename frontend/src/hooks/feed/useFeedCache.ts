import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  CACHE_REVISION_KEY,
  CACHED_VIDEOS_KEY,
  CHANNELS_KEY,
  downloadCachedVideos,
  FEED_PERSISTENCE_QUERY,
} from '@/services/feedCache';
import { useServices } from '@/services/servicesContext';
import type { Channel, Section, Video } from '@/types/api';

import { FEED_QUERY_DEFAULTS } from './feedQueryDefaults';

const DOWNLOAD_RETRY_COUNT = 3;

/** The first caller starts the restore, so that startup and the other tabs never wait for it. */
export function useIsFeedCacheRestored(): boolean {
  return useQuery(FEED_PERSISTENCE_QUERY).isSuccess;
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

/** Returns the offline copy of `section`, which is downloaded when `firstPageVideos` changes. */
export function useCachedVideos(
  section: Section,
  firstPageVideos: Video[] = [],
): Video[] | undefined {
  const { api } = useServices();
  const isRestored = useIsFeedCacheRestored();
  const revision = firstPageVideos.map(({ id }) => id).join();

  // The data of this query is the `revision` of the last complete download.
  useQuery({
    ...FEED_QUERY_DEFAULTS,
    queryKey: [CACHE_REVISION_KEY, section],
    queryFn: ({ client }) => downloadCachedVideos(client, api.feed, section).then(() => revision),
    enabled: ({ state }) => isRestored && revision !== '' && state.data !== revision,
    retry: DOWNLOAD_RETRY_COUNT,
    staleTime: 0,
    notifyOnChangeProps: ['data'],
  });

  return useQuery<Video[]>({ queryKey: [CACHED_VIDEOS_KEY, section], queryFn: skipToken }).data;
}
