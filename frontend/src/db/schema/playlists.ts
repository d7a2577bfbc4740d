import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { GameplanCategory } from '@/constants/playlists';

import { syncColumns } from './syncColumns';

export const playlists = sqliteTable('playlist', {
  ...syncColumns,
  name: text('name').notNull(),
  pinned: integer('pinned', { mode: 'boolean' }).notNull(),
  sortIndex: integer('sort_index').notNull(),
  gameplanCategory: text('gameplan_category').$type<GameplanCategory>(),
  createdAt: text('created_at').notNull(),
  notes: text('notes').notNull().default(''),
});

/** The id is `playlistId:videoId`, so two devices that save one video write the same row. */
export const playlistItems = sqliteTable(
  'playlist_item',
  {
    ...syncColumns,
    playlistId: text('playlist_id').notNull(),
    videoId: text('video_id').notNull(),
    sortIndex: integer('sort_index').notNull(),
    addedAt: text('added_at').notNull(),
    note: text('note').notNull(),
    startSec: integer('start_sec'),
    endSec: integer('end_sec'),
    // Copied from the video, so that the item depends on neither the feed nor its cache.
    title: text('title').notNull(),
    channelName: text('channel_name').notNull(),
    thumbnailUrl: text('thumbnail_url').notNull(),
    durationSec: integer('duration_sec'),
  },
  (table) => [
    index('playlist_item_order').on(table.playlistId, table.deleted, table.sortIndex, table.id),
    index('playlist_item_video_id').on(table.videoId),
    index('playlist_item_dirty').on(table.dirty, table.id),
  ],
);
