import { uniqBy } from 'es-toolkit/array/uniqBy';

import { FEED_PAGE_SIZE } from '@/constants/feed';
import type { FeedPage, Video } from '@/types/api';

/** A `reconnected` list keeps the cached videos that it showed offline, and so its scroll offset. */
export type ConnectionState = 'online' | 'offline' | 'reconnected';

/** Returns the videos to list. `pages` and `cachedVideos` have the same filter and are newest first. */
export function mergeFeedVideos(
  pages: FeedPage[] | undefined,
  cachedVideos: Video[],
  connectionState: ConnectionState,
): Video[] {
  if (!pages) {
    return connectionState === 'online' ? cachedVideos.slice(0, FEED_PAGE_SIZE) : cachedVideos;
  }

  const loadedVideos = pages.flatMap(({ items }) => items);
  const lastVideo = loadedVideos.at(-1);
  const hasNextPage = Boolean(pages.at(-1)?.nextCursor);
  if (connectionState === 'online' || !hasNextPage || !lastVideo) return loadedVideos;

  // Without the offline banner, a gap in the list would not be indicated.
  const hasGap = !cachedVideos.some(({ id }) => id === lastVideo.id);
  if (connectionState === 'reconnected' && hasGap) return loadedVideos;

  const olderVideos = cachedVideos.filter(
    ({ publishedAt }) => Date.parse(publishedAt) <= Date.parse(lastVideo.publishedAt),
  );
  return uniqBy([...loadedVideos, ...olderVideos], ({ id }) => id);
}
