import * as z from 'zod/mini';

import { SECTIONS } from '@/constants/feed';
import type { Channel, FeedPage, Video } from '@/types/api';

export const sectionSchema = z.enum(SECTIONS);

export const videoSchema: z.ZodMiniType<Video> = z.object({
  id: z.string(),
  channelId: z.string(),
  channelName: z.string(),
  title: z.string(),
  description: z.string(),
  thumbnailUrl: z.string(),
  durationSec: z.nullable(z.int()),
  publishedAt: z.iso.datetime({ offset: true }),
  section: sectionSchema,
});

export const feedPageSchema: z.ZodMiniType<FeedPage> = z.object({
  items: z.array(videoSchema),
  nextCursor: z.nullable(z.string()),
});

export const channelListSchema: z.ZodMiniType<Channel[]> = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    section: sectionSchema,
    avatarUrl: z.nullable(z.string()),
    active: z.boolean(),
  }),
);
