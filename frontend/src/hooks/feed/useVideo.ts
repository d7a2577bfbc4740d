import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { CACHED_VIDEOS_KEY } from '@/services/feedCache';
import { useServices } from '@/services/servicesContext';
import type { FeedPage, Video } from '@/types/api';

import { FEED_QUERY_DEFAULTS } from './feedQueryDefaults';
import { useIsFeedCacheRestored } from './useFeedCache';
import { FEED_PAGES_KEY } from './useFeedPages';

interface VideoQuery {
  data: Video | undefined;
  isError: boolean;
  refetch(): unknown;
}

function listLoadedVideos(queryClient: QueryClient): Video[] {
  return queryClient
    .getQueriesData<InfiniteData<FeedPage>>({ queryKey: [FEED_PAGES_KEY] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items }) => items);
}

function listCachedVideos(queryClient: QueryClient): Video[] {
  return queryClient
    .getQueriesData<Video[]>({ queryKey: [CACHED_VIDEOS_KEY] })
    .flatMap(([, videos]) => videos ?? []);
}

/** Returns a video from a loaded page, else from the server, else from the offline cache. */
export function useVideo(videoId: string): VideoQuery {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isRestored = useIsFeedCacheRestored();
  const hasVideoId = ({ id }: Video): boolean => id === videoId;

  const query = useQuery({
    ...FEED_QUERY_DEFAULTS,
    queryKey: ['video', videoId],
    queryFn: () => api.feed.getVideo(videoId),
    initialData: () => listLoadedVideos(queryClient).find(hasVideoId),
  });
  const data = query.data ?? listCachedVideos(queryClient).find(hasVideoId);
  return { data, isError: query.isError && isRestored && !data, refetch: query.refetch };
}
