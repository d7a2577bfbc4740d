import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

/** The status is derived, so that a mistaken +1 can be undone. */
export const challenges = sqliteTable('challenge', {
  ...syncColumns,
  technique: text('technique').notNull(),
  targetCount: integer('target_count').notNull(),
  days: integer('days').notNull(),
  startDate: text('start_date').notNull(),
  /** UTC. */
  abandonedAt: text('abandoned_at'),
  /** The sessions that counted for the challenge that this one restarts. */
  excludedEntryIds: text('excluded_entry_ids', { mode: 'json' })
    .$type<string[]>()
    .notNull()
    .default([]),
});

export const challengeLogs = sqliteTable(
  'challenge_log',
  {
    ...syncColumns,
    challengeId: text('challenge_id').notNull(),
    at: text('at').notNull(),
    delta: integer('delta').$type<1 | -1>().notNull(),
  },
  (table) => [index('challenge_log_challenge_id').on(table.challengeId)],
);
