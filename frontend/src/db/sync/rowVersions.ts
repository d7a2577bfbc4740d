import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Reader, Transaction } from '../database';
import type { SyncedTable } from '../schema/syncColumns';

type RowIds = { id: string }[];

/** Unlike `inArray`, binds one parameter for any number of values. */
export function isAnyOf(column: SQLiteColumn, values: string[]): SQL {
  return sql`(${column} in (select value from json_each(${JSON.stringify(values)})))`;
}

export function matchesIds(table: SyncedTable, rows: RowIds): SQL {
  const ids = rows.map(({ id }) => id);
  return isAnyOf(table.id, ids);
}

/** Returns the stored `updatedAt` of each of `rows` that exists, by id. */
export async function getRowVersions(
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

export async function setDirtyFlag(
  transaction: Transaction,
  table: SyncedTable,
  rows: RowIds,
  dirty: boolean,
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.update(table).set({ dirty }).where(matchesIds(table, rows));
}
