import { and, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';

import { sanitizeText } from '@/utils/text';

import { isLive } from './conditions';
import type { Transaction } from './database';
import type { SyncedTable } from './schema/syncColumns';
import { generateUpdatedAt } from './syncClock';

const ROWS_PER_STATEMENT = 500;

export interface SyncedEntity<EntityRecord extends { id: string } = { id: string }> {
  table: SyncedTable;
  /** The values that this version of the app can show, by property. */
  enumValues?: Record<string, readonly unknown[]>;
  /** Computes the columns that exist only on this device, such as normalised search text. */
  deriveColumns?(record: EntityRecord): Record<string, unknown>;
  /** Runs after each write to the rows `ids`. `liveRecords` holds those that are not deleted. */
  replaceDerivedRows?(
    transaction: Transaction,
    ids: string[],
    liveRecords: EntityRecord[],
  ): Promise<void>;
}

export interface SyncMetadata {
  updatedAt: string;
  deleted: boolean;
  dirty: boolean;
}

function sanitizeStrings<Data>(data: Data): Data {
  const json = JSON.stringify(data, (_key, value: unknown) =>
    typeof value === 'string' ? sanitizeText(value) : value,
  );
  return JSON.parse(json);
}

/** Inserts or replaces complete rows. Local changes go through `saveRecords` instead. */
export async function upsertRows<EntityRecord extends { id: string }>(
  transaction: Transaction,
  entity: SyncedEntity<EntityRecord>,
  rows: (NoInfer<EntityRecord> & SyncMetadata)[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(entity.table));
  const names = columns.map(([, { name }]) => `"${name}"`);
  const values = columns.map(([property]) => `value ->> '${property}'`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  // A record from an earlier release lacks the fields that were added since.
  const defaults = Object.fromEntries(
    columns.map(([property, column]) => [property, column.default ?? null]),
  );
  const completeRows = rows.map((row) => ({ ...defaults, ...row }));

  // One JSON parameter binds much faster than one parameter per value.
  const json = JSON.stringify(
    completeRows.map((row) => ({ ...row, ...entity.deriveColumns?.(row) })),
  );
  // Without "materialized", SQLite serialises each element again for every column.
  // Without "where true", SQLite parses "on conflict" as a join constraint.
  await transaction.run(sql`
    insert into ${entity.table} (${sql.raw(names.join())})
    with record as materialized (select value from json_each(${json}))
    select ${sql.raw(values.join())} from record where true
    on conflict (id) do update set ${sql.raw(assignments.join())}`);
  await entity.replaceDerivedRows?.(
    transaction,
    rows.map(({ id }) => id),
    completeRows.filter(({ deleted }) => !deleted),
  );
}

async function deleteDerivedRows(
  transaction: Transaction,
  entity: SyncedEntity,
  rows: { id: string }[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) await entity.replaceDerivedRows?.(transaction, ids, []);
}

/** Removes the rows that match `condition`, or all rows, and leaves no deletion to upload. */
export async function purgeRows(
  transaction: Transaction,
  entity: SyncedEntity,
  condition?: SQL,
): Promise<void> {
  const rows = await transaction
    .delete(entity.table)
    .where(condition)
    .returning({ id: sql<string>`id` });
  await deleteDerivedRows(transaction, entity, rows);
}

/** Creates or replaces `records` as a local change that the next sync uploads. */
export async function saveRecords<EntityRecord extends { id: string }>(
  transaction: Transaction,
  entity: SyncedEntity<EntityRecord>,
  records: NoInfer<EntityRecord>[],
): Promise<void> {
  const updatedAt = await generateUpdatedAt(transaction);
  const metadata = { updatedAt, deleted: false, dirty: true };
  for (const batch of chunk(records, ROWS_PER_STATEMENT)) {
    const rows = sanitizeStrings(batch).map((record) => ({ ...record, ...metadata }));
    await upsertRows(transaction, entity, rows);
  }
}

/** Soft-deletes the rows that match `condition`. Sync removes them once the server knows. */
export async function deleteRecords(
  transaction: Transaction,
  entity: SyncedEntity,
  condition: SQL,
): Promise<void> {
  const updatedAt = await generateUpdatedAt(transaction);
  const rows = await transaction
    .update(entity.table)
    .set({ updatedAt, deleted: true, dirty: true })
    .where(and(condition, isLive(entity.table)))
    .returning({ id: sql<string>`id` });
  await deleteDerivedRows(transaction, entity, rows);
}
