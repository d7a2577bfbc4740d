import type { Video } from '@/types/api';

import { createVideoMatcher } from './searchMatcher';
import { buildSearchQueries } from './searchQueries';
import { sanitizeText } from '../text';

const MAX_QUERY_LENGTH = 200;

export interface FeedFilter {
  searchQuery: string;
  /** Null selects every channel, and an empty list selects none. */
  channelIds: string[] | null;
}

export const EMPTY_FILTER: FeedFilter = { searchQuery: '', channelIds: null };

/** Returns the part of `searchText` that is searched. */
export function sanitizeSearchText(searchText: string): string {
  return sanitizeText(searchText.slice(0, MAX_QUERY_LENGTH)).trim();
}

export function getFilterKey({ searchQuery, channelIds }: FeedFilter): string {
  return JSON.stringify([searchQuery, channelIds]);
}

export function isUnfiltered({ searchQuery, channelIds }: FeedFilter): boolean {
  return searchQuery === '' && channelIds === null;
}

export function selectsNoChannel({ channelIds }: FeedFilter): boolean {
  return channelIds?.length === 0;
}

/** Applies `filter` on the device, with the same rules as the server. */
export function filterVideos(videos: Video[], { searchQuery, channelIds }: FeedFilter): Video[] {
  const matchesVideo = createVideoMatcher(buildSearchQueries(searchQuery));
  return videos.filter(
    (video) => (channelIds === null || channelIds.includes(video.channelId)) && matchesVideo(video),
  );
}
