import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RejectedRecord, SyncRecord } from '@/types/api';
import type { TransferStatus } from '@/types/sync';

/** At most one row: the account that this device's data belongs to. A sign-out keeps it. */
export const syncState = sqliteTable('sync_state', {
  userId: text('user_id').primaryKey(),
  email: text('email').notNull(),
  isSignedIn: integer('is_signed_in', { mode: 'boolean' }).notNull(),
  cursor: integer('cursor').notNull(),
  /** For display only. */
  lastSyncAt: text('last_sync_at'),
  /** The server holds records after `cursor`. */
  hasMore: integer('has_more', { mode: 'boolean' }).notNull().default(false),
  /** When the device's data joined this account. Null once the first sync has finished. */
  mergeStartedAt: text('merge_started_at'),
  isAccountDeleted: integer('is_account_deleted', { mode: 'boolean' }).notNull().default(false),
});

/** The deletions that the server has stored. A record that is created again must be later. */
export const tombstones = sqliteTable(
  'tombstone',
  {
    tableName: text('table_name').notNull(),
    id: text('id').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.id] })],
);

/** The versions that the server refused. An edit changes `updatedAt`, so the row is sent again. */
export const syncRejections = sqliteTable(
  'sync_rejection',
  {
    entity: text('entity').notNull(),
    id: text('id').notNull(),
    updatedAt: text('updated_at').notNull(),
    code: text('code').$type<RejectedRecord['code']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

/** Received records that need a later version of the app. The cursor has already passed them. */
export const deferredRecords = sqliteTable('deferred_record', {
  key: text('key').primaryKey(),
  record: text('record', { mode: 'json' }).$type<SyncRecord>().notNull(),
});

/** The last attempt for each photo. A live entry's photo without a row here is queued. */
export const imageTransfers = sqliteTable('image_transfer', {
  imageKey: text('image_key').primaryKey(),
  status: text('status').$type<TransferStatus>().notNull(),
  attemptCount: integer('attempt_count').notNull(),
  /** Milliseconds since the epoch. Null means no automatic retry. */
  retryAtMs: integer('retry_at_ms'),
});
