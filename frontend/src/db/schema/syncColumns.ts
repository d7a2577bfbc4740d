import { integer, type SQLiteColumn, type SQLiteTable, text } from 'drizzle-orm/sqlite-core';

/** The timestamp of a value that any edit replaces. */
export const EPOCH = '1970-01-01T00:00:00.000Z';

/** The columns that every synced table starts with. Write them only through `db/syncedRecords`. */
export const syncColumns = {
  id: text('id').primaryKey(),
  /** UTC, as `Date.toISOString` writes it, so that values compare correctly as text. */
  updatedAt: text('updated_at').notNull(),
  /** When each field that is older than `updatedAt` last changed, by property or `deleted`. */
  fieldUpdatedAt: text('field_updated_at', { mode: 'json' })
    .$type<Record<string, string>>()
    .notNull()
    .default({}),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  /** The row has a change that the server has not acknowledged. */
  dirty: integer('dirty', { mode: 'boolean' }).notNull(),
};

export type SyncedTable = SQLiteTable & Record<keyof typeof syncColumns, SQLiteColumn>;
