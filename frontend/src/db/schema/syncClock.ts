import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row, with the greatest `updatedAt` that this device has written or received. */
export const syncClock = sqliteTable('sync_clock', {
  id: integer('id').primaryKey(),
  maxUpdatedAt: text('max_updated_at').notNull(),
});
