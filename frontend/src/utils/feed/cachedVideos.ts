import type { Video } from '@/types/api';

// Full descriptions would exceed Android's limit of 2 MB for one AsyncStorage value.
const MAX_CACHED_DESCRIPTION_LENGTH = 300;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export function truncateDescription(video: Video): Video {
  if (video.description.length <= MAX_CACHED_DESCRIPTION_LENGTH) return video;
  const prefix = video.description.slice(0, MAX_CACHED_DESCRIPTION_LENGTH);
  return { ...video, description: `${prefix.replace(TRAILING_HIGH_SURROGATE, '')}…` };
}

/** Returns whether the feed has changed since `cachedVideos` was downloaded. */
export function isCacheOutdated(cachedVideos: Video[], firstPageVideos: Video[]): boolean {
  return firstPageVideos.some(({ id }, index) => id !== cachedVideos[index]?.id);
}
