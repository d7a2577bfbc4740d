import { and, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { pick } from 'es-toolkit/object/pick';

import { sanitizeText } from '@/utils/text';

import { isLive } from './conditions';
import type { Transaction } from './database';
import { getDataColumns } from './recordColumns';
import { classOverrides, taughtClasses } from './schema/coach';
import { playlistItems } from './schema/playlists';
import type { SyncedTable } from './schema/syncColumns';
import { techniqueNotes } from './schema/techniques';
import { createVersion, editVersion } from './sync/fieldVersions';
import { getDeletedAtById, getStoredVersions, type StoredVersion } from './sync/rowVersions';

const ROWS_PER_STATEMENT = 500;

/** Two devices can both create a row with the same id in these tables. */
const DERIVED_ID_TABLES: SyncedTable[] = [
  classOverrides,
  taughtClasses,
  playlistItems,
  techniqueNotes,
];

export interface SyncedEntity<EntityRecord extends { id: string } = { id: string }> {
  table: SyncedTable;
  /** The values that this version of the app can show, by property. */
  enumValues?: Record<string, readonly unknown[]>;
  /** Fields that the app updates by itself. A change to only these restores no deleted record. */
  cachedFields?: string[];
  /** Computes the columns that exist only on this device, such as normalised search text. */
  deriveColumns?(record: EntityRecord): Record<string, unknown>;
  /** Runs after each write to the rows `ids`. `liveRecords` holds those that are not deleted. */
  replaceDerivedRows?(
    transaction: Transaction,
    ids: string[],
    liveRecords: EntityRecord[],
  ): Promise<void>;
}

function sanitizeStrings<Data>(data: Data): Data {
  const json = JSON.stringify(data, (_key, value: unknown) =>
    typeof value === 'string' ? sanitizeText(value) : value,
  );
  return JSON.parse(json);
}

/** Returns the value that each field of `table` has in a record that omits it. */
export function getDefaultData(table: SyncedTable): Record<string, unknown> {
  const columns = Object.entries(getDataColumns(table));
  return Object.fromEntries(columns.map(([field, column]) => [field, column.default ?? null]));
}

/** Inserts or replaces complete rows. Local changes go through `saveRecords` instead. */
export async function upsertRows(
  transaction: Transaction,
  entity: SyncedEntity,
  versions: StoredVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const columns = Object.entries(getTableColumns(entity.table));
  const names = columns.map(([, { name }]) => `"${name}"`);
  const values = columns.map(([property]) => `value ->> '${property}'`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  const rows = versions.map(({ data, ...metadata }) => ({ ...data, ...metadata }));

  // One JSON parameter binds much faster than one parameter per value.
  const json = JSON.stringify(rows.map((row) => ({ ...row, ...entity.deriveColumns?.(row) })));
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
    rows.filter(({ deleted }) => !deleted),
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
    .select({ id: sql<string>`id` })
    .from(entity.table)
    .where(condition);
  // A statement that matches no row would still refetch the queries of `entity.table`.
  if (rows.length === 0) return;
  await transaction.delete(entity.table).where(condition);
  await deleteDerivedRows(transaction, entity, rows);
}

/** Creates or updates `records` for the next sync. Only changed fields get a new timestamp. */
export async function saveRecords<EntityRecord extends { id: string }>(
  transaction: Transaction,
  entity: SyncedEntity<EntityRecord>,
  records: NoInfer<EntityRecord>[],
): Promise<void> {
  const defaults = getDefaultData(entity.table);
  const fields = Object.keys(defaults);
  const hasDerivedId = DERIVED_ID_TABLES.includes(entity.table);
  const nowMs = Date.now();

  for (const batch of chunk(records, ROWS_PER_STATEMENT)) {
    const storedVersions = await getStoredVersions(transaction, entity.table, batch);
    const deletedAtById = await getDeletedAtById(transaction, entity.table, batch);
    const versions = sanitizeStrings(batch).flatMap((record) => {
      const stored = storedVersions.get(record.id);
      const deletedAt = deletedAtById.get(record.id);
      const values: Record<string, unknown> = { ...(stored?.data ?? defaults), ...record };
      const data = pick(values, fields);
      const version = stored
        ? editVersion(stored, data, { nowMs, deletedAt, cachedFields: entity.cachedFields })
        : createVersion({ id: record.id, data }, { hasDerivedId, nowMs, deletedAt });
      return version ? { ...version, dirty: true } : [];
    });
    await upsertRows(transaction, entity, versions);
  }
}

/** Like `saveRecords`, for a bulk rename: it restores no record that another device has deleted. */
export function rewriteRecords<EntityRecord extends { id: string }>(
  transaction: Transaction,
  entity: SyncedEntity<EntityRecord>,
  records: NoInfer<EntityRecord>[],
): Promise<void> {
  const cachedFields = Object.keys(getDataColumns(entity.table));
  return saveRecords(transaction, { ...entity, cachedFields }, records);
}

/** Soft-deletes the rows that match `condition`. Their fields keep their timestamps for Undo. */
export async function deleteRecords(
  transaction: Transaction,
  entity: SyncedEntity,
  condition: SQL,
): Promise<void> {
  const { table } = entity;
  const now = new Date(Date.now()).toISOString();
  const fieldTimestamps = Object.keys(getDataColumns(table)).map(
    (field) => sql`${field}, ${table.updatedAt}`,
  );
  // Computed in SQL, because undoing an import deletes thousands of rows.
  const rows = await transaction
    .update(table)
    .set({
      updatedAt: sql`max(${now}, strftime('%Y-%m-%dT%H:%M:%fZ', ${table.updatedAt}, '+0.001 seconds'))`,
      fieldUpdatedAt: sql`json_patch(
        json_object(${sql.join(fieldTimestamps, sql`, `)}),
        json_remove(${table.fieldUpdatedAt}, '$.deleted'))`,
      deleted: true,
      dirty: true,
    })
    .where(and(condition, isLive(table)))
    .returning({ id: sql<string>`id` });
  await deleteDerivedRows(transaction, entity, rows);
}
