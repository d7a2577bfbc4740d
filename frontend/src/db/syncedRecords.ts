import { and, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { splitIntoChunks } from '@/utils/arrays';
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
}

export interface SyncMetadata {
  updatedAt: string;
  deleted: boolean;
  dirty: boolean;
}

function sanitizeJsonValue(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? sanitizeText(value) : value;
}

/** Inserts or replaces complete rows. Local changes go through `saveRecords` instead. */
export async function upsertRows<EntityRecord extends { id: string }>(
  transaction: Transaction,
  entity: SyncedEntity<EntityRecord>,
  rows: (NoInfer<EntityRecord> & SyncMetadata)[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(entity.table));
  const names = columns.map(([, { name }]) => `"${name}"`);
  const values = columns.map(([property]) => `value ->> '${property}'`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    // One JSON parameter binds much faster than one parameter per value.
    const json = JSON.stringify(
      chunk.map((row) => ({ ...row, ...entity.deriveColumns?.(row) })),
      sanitizeJsonValue,
    );
    // Without "where true", SQLite parses "on conflict" as a join constraint.
    await transaction.run(sql`
      insert into ${entity.table} (${sql.raw(names.join())})
      select ${sql.raw(values.join())} from json_each(${json}) where true
      on conflict (id) do update set ${sql.raw(assignments.join())}`);
  }
}

/** Creates or replaces `records` as a local change that the next sync uploads. */
export async function saveRecords<EntityRecord extends { id: string }>(
  transaction: Transaction,
  entity: SyncedEntity<EntityRecord>,
  records: NoInfer<EntityRecord>[],
): Promise<void> {
  const updatedAt = await generateUpdatedAt(transaction);
  const rows = records.map((record) => ({ ...record, updatedAt, deleted: false, dirty: true }));
  await upsertRows(transaction, entity, rows);
}

/** Soft-deletes the rows that match `condition`. Sync removes them once the server knows. */
export async function deleteRecords(
  transaction: Transaction,
  { table }: { table: SyncedTable },
  condition: SQL,
): Promise<void> {
  const updatedAt = await generateUpdatedAt(transaction);
  await transaction
    .update(table)
    .set({ updatedAt, deleted: true, dirty: true })
    .where(and(condition, isLive(table)));
}
