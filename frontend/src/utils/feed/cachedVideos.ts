import type { FeedPage, Video } from '@/types/api';

import { type FeedFilter, filterVideos } from './feedFilter';

export const CACHED_VIDEO_COUNT = 200;

// Full descriptions would exceed Android's limit of 2 MB for one AsyncStorage value.
const MAX_CACHED_DESCRIPTION_LENGTH = 300;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export interface ReceivedPage {
  page: FeedPage;
  filter: FeedFilter;
  /** The last video of the preceding page. Undefined for a first page. */
  previousVideo?: Video;
}

function truncateDescription(video: Video): Video {
  if (video.description.length <= MAX_CACHED_DESCRIPTION_LENGTH) return video;
  const prefix = video.description.slice(0, MAX_CACHED_DESCRIPTION_LENGTH);
  return { ...video, description: `${prefix.replace(TRAILING_HIGH_SURROGATE, '')}…` };
}

function getPublishedMs({ publishedAt }: Video): number {
  return Date.parse(publishedAt);
}

/** Returns the cached videos that `page` would list if they were still in the feed. */
function listRemovedVideos(
  cachedVideos: Video[],
  { page, filter, previousVideo }: ReceivedPage,
): Video[] {
  const lastVideo = page.items.at(-1);
  // Both bounds are exclusive, because a video with an equal time can be on the adjacent page.
  const maxMs = previousVideo ? getPublishedMs(previousVideo) : Infinity;
  const minMs = page.nextCursor && lastVideo ? getPublishedMs(lastVideo) : -Infinity;
  const listedIds = new Set(page.items.map(({ id }) => id));
  const unlistedVideos = cachedVideos.filter((video) => {
    const publishedMs = getPublishedMs(video);
    return publishedMs < maxMs && publishedMs > minMs && !listedIds.has(video.id);
  });
  return filterVideos(unlistedVideos, filter);
}

/** Returns the newest videos after the additions, edits and removals that `receivedPage` shows. */
export function applyPageToCache(cachedVideos: Video[], receivedPage: ReceivedPage): Video[] {
  const videosById = new Map(cachedVideos.map((video) => [video.id, video]));
  for (const { id } of listRemovedVideos(cachedVideos, receivedPage)) videosById.delete(id);
  for (const video of receivedPage.page.items) videosById.set(video.id, truncateDescription(video));
  return [...videosById.values()]
    .sort((a, b) => getPublishedMs(b) - getPublishedMs(a))
    .slice(0, CACHED_VIDEO_COUNT);
}
