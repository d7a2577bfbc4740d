import { and, eq, getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Reader, Transaction } from '../database';
import { getDataColumns } from '../recordColumns';
import type { RecordVersion } from './fieldVersions';
import { tombstones } from '../schema/sync';
import type { SyncedTable } from '../schema/syncColumns';

type RowIds = { id: string }[];

export interface StoredVersion extends RecordVersion {
  dirty: boolean;
}

/** Unlike `inArray`, binds one parameter for any number of values. */
export function isAnyOf(column: SQLiteColumn, values: string[]): SQL {
  return sql`(${column} in (select value from json_each(${JSON.stringify(values)})))`;
}

export function matchesIds(table: { id: SQLiteColumn }, rows: RowIds): SQL {
  const ids = rows.map(({ id }) => id);
  return isAnyOf(table.id, ids);
}

/** Returns the stored `updatedAt` of each of `rows` that exists, by id. */
export async function getUpdatedAtById(
  reader: Reader,
  table: SyncedTable,
  rows: RowIds,
): Promise<Map<string, string>> {
  const storedRows = await reader
    .select({ id: sql<string>`${table.id}`, updatedAt: sql<string>`${table.updatedAt}` })
    .from(table)
    .where(matchesIds(table, rows));
  return new Map(storedRows.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Returns each of `rows` that exists, soft-deleted or not, by id. */
export async function getStoredVersions(
  reader: Reader,
  table: SyncedTable,
  rows: RowIds,
): Promise<Map<string, StoredVersion>> {
  const versions = await reader
    .select({
      id: sql<string>`${table.id}`,
      updatedAt: sql<string>`${table.updatedAt}`,
      fieldUpdatedAt: sql`${table.fieldUpdatedAt}`.mapWith(JSON.parse),
      deleted: sql`${table.deleted}`.mapWith(Boolean),
      dirty: sql`${table.dirty}`.mapWith(Boolean),
      data: getDataColumns(table),
    })
    .from(table)
    .where(matchesIds(table, rows));
  return new Map(versions.map((version) => [version.id, version]));
}

export async function setDirtyFlag(
  transaction: Transaction,
  table: SyncedTable,
  rows: RowIds,
  dirty: boolean,
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.update(table).set({ dirty }).where(matchesIds(table, rows));
}

/** Returns the time of the server's tombstone for each of `rows` that has had one, by id. */
export async function getDeletedAtById(
  reader: Reader,
  table: SyncedTable,
  rows: RowIds,
): Promise<Map<string, string>> {
  const storedRows = await reader
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.tableName, getTableName(table)), matchesIds(tombstones, rows)));
  return new Map(storedRows.map(({ id, updatedAt }) => [id, updatedAt]));
}

export async function saveTombstones(
  transaction: Transaction,
  table: SyncedTable,
  deletions: { id: string; updatedAt: string }[],
): Promise<void> {
  if (deletions.length === 0) return;
  const tableName = getTableName(table);
  await transaction
    .insert(tombstones)
    .values(deletions.map(({ id, updatedAt }) => ({ tableName, id, updatedAt })))
    .onConflictDoUpdate({
      target: [tombstones.tableName, tombstones.id],
      set: { updatedAt: sql`excluded.updated_at` },
    });
}
