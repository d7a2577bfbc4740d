import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Category, Medal, SessionType } from '@/constants/journal';
import type { EntryRound, EntryTechnique } from '@/utils/journal/journalEntry';

import { syncColumns } from './syncColumns';

export const journalEntries = sqliteTable(
  'journal_entry',
  {
    ...syncColumns,
    /** Local time with its UTC offset, so that travel never moves a session to another day. */
    startedAt: text('started_at').notNull(),
    sessionType: text('session_type').$type<SessionType>().notNull(),
    category: text('category').$type<Category>().notNull(),
    durationMin: integer('duration_min').notNull(),
    /** One or more names, separated by commas. */
    partner: text('partner'),
    imageKey: text('image_key'),
    techniques: text('techniques', { mode: 'json' }).$type<EntryTechnique[]>().notNull(),
    notes: text('notes').notNull(),
    rounds: text('rounds', { mode: 'json' }).$type<EntryRound[]>().notNull().default([]),
    eventName: text('event_name'),
    medal: text('medal').$type<Medal>(),
    // Derived on this device. SQLite folds the case of ASCII only.
    roundCount: integer('round_count').notNull().default(0),
    searchText: text('search_text').notNull(),
  },
  (table) => [
    // Orders the list and covers the stats queries, so that they never read notes.
    index('journal_entry_timeline').on(
      table.deleted,
      table.startedAt,
      table.id,
      table.category,
      table.durationMin,
      table.sessionType,
      table.roundCount,
    ),
    // Covers a search, so that it scans consecutive pages and reads only the matching table rows.
    // It repeats every timeline column, or SQLite would estimate it smaller and prefer it.
    index('journal_entry_search').on(
      table.deleted,
      table.startedAt,
      table.id,
      table.category,
      table.durationMin,
      table.sessionType,
      table.roundCount,
      table.searchText,
    ),
    index('journal_entry_by_category').on(table.category, table.deleted, table.startedAt, table.id),
    index('journal_entry_image_key').on(table.imageKey),
    index('journal_entry_dirty').on(table.dirty, table.id),
  ],
);
