import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RejectedRecord, SyncRecord } from '@/types/api';
import type { TransferStatus } from '@/types/sync';

/** At most one row: the account that this device's data belongs to. It outlasts a sign-out. */
export const syncState = sqliteTable('sync_state', {
  userId: text('user_id').primaryKey(),
  email: text('email').notNull(),
  isSignedIn: integer('is_signed_in', { mode: 'boolean' }).notNull(),
  cursor: integer('cursor').notNull(),
  /** For display only. */
  lastSyncAt: text('last_sync_at'),
});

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
