import type { Video } from '@/types/api';

import { matchesSearch, sanitizeText } from '../text';

// The server's limit for `q`.
const MAX_QUERY_LENGTH = 200;

export interface FeedFilter {
  searchQuery: string;
  /** Null selects every channel, and an empty list selects none. */
  channelIds: string[] | null;
}

export const EMPTY_FILTER: FeedFilter = { searchQuery: '', channelIds: null };

/** Returns `searchText` in a form that the server accepts. */
export function buildSearchQuery(searchText: string): string {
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
  return videos.filter(
    ({ channelId, title, channelName }) =>
      (channelIds === null || channelIds.includes(channelId)) &&
      (searchQuery === '' || matchesSearch(`${title} ${channelName}`, searchQuery)),
  );
}
