import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { CACHED_VIDEOS_KEY } from '@/services/feedCache';
import { useServices } from '@/services/servicesContext';
import type { FeedPage, Video } from '@/types/api';
import {
  buildLinkSnapshot,
  type PlaylistItem,
  type VideoSnapshot,
} from '@/utils/playlists/playlist';

import { FEED_QUERY_DEFAULTS } from './feedQueryDefaults';
import { useIsFeedCacheRestored } from './useFeedCache';
import { FEED_PAGES_KEY } from './useFeedPages';
import { useVideoMetadata } from '../playlists/useVideoMetadata';

interface VideoQuery {
  data: Video | null | undefined;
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
function useFeedVideo(videoId: string): VideoQuery {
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

/**
 * `snapshot` comes from the feed, else from `item`, else from oEmbed. `detailsQuery.data` is the
 * feed's video, or null if only another source has it. It is an error only if every source fails.
 */
export function useVideo(
  videoId: string,
  item: PlaylistItem | undefined,
): { snapshot: VideoSnapshot; detailsQuery: VideoQuery } {
  const feedQuery = useFeedVideo(videoId);
  // A copy of `item.durationSec` in another playlist would be kept past its expiry.
  const savedSnapshot = item?.title ? { ...item, id: videoId, durationSec: null } : undefined;
  const needsMetadata = feedQuery.isError && !savedSnapshot;
  const metadataQuery = useVideoMetadata(videoId, { enabled: needsMetadata });
  const linkSnapshot = { ...buildLinkSnapshot({ videoId, startSec: null }), ...metadataQuery.data };

  return {
    snapshot: feedQuery.data ?? savedSnapshot ?? linkSnapshot,
    detailsQuery: {
      data: feedQuery.isError ? null : feedQuery.data,
      isError: needsMetadata && !metadataQuery.isPending && !metadataQuery.data,
      refetch: () => Promise.all([feedQuery.refetch(), metadataQuery.refetch()]),
    },
  };
}
