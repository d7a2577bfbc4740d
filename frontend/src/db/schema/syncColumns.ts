import { integer, type SQLiteColumn, type SQLiteTable, text } from 'drizzle-orm/sqlite-core';

/** The columns that every synced table starts with. Write them only through `db/syncedRecords`. */
export const syncColumns = {
  id: text('id').primaryKey(),
  /** UTC, as `Date.toISOString` writes it, so that values compare correctly as text. */
  updatedAt: text('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  /** The row has a change that the server has not acknowledged. */
  dirty: integer('dirty', { mode: 'boolean' }).notNull(),
};

export type SyncedTable = SQLiteTable & Record<keyof typeof syncColumns, SQLiteColumn>;

/** The columns of `Table` that a feature writes: all except sync metadata and `Derived`. */
export type RecordOf<Table extends SyncedTable, Derived extends string = never> = Omit<
  Table['$inferSelect'],
  'updatedAt' | 'deleted' | 'dirty' | Derived
>;
