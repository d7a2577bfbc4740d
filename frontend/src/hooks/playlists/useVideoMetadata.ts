import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/servicesContext';
import type { VideoMetadata } from '@/utils/playlists/playlist';

import { FEED_QUERY_DEFAULTS } from '../feed/feedQueryDefaults';

/** Queries oEmbed. The data is null for a video that cannot be embedded. */
export function useVideoMetadata(
  videoId: string,
  { enabled = true } = {},
): UseQueryResult<VideoMetadata | null> {
  const { oEmbedApi } = useServices();
  return useQuery({
    ...FEED_QUERY_DEFAULTS,
    queryKey: ['videoMetadata', videoId],
    queryFn: () => oEmbedApi.findMetadata(videoId),
    enabled,
  });
}
