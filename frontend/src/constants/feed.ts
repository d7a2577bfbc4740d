import type { Section } from '@/types/api';

export const SECTIONS = ['bjj', 'mobility'] as const satisfies Section[];

export const FEED_VIEWS = ['discover', 'following'] as const;
export type FeedView = (typeof FEED_VIEWS)[number];

export const FEED_VIEW_LABELS: Record<FeedView, string> = {
  discover: 'Discover',
  following: 'Following',
};

export const FEED_PAGE_SIZE = 20;

export const INVALID_LINK_MESSAGE =
  'That isn’t a link to a YouTube video. On the video, tap Share, then Copy link.';
