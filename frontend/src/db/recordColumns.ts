import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { omit } from 'es-toolkit/object/omit';

import type { SyncedTable } from './schema/syncColumns';

/** Sync metadata, and the columns that are derived on this device. */
const LOCAL_PROPERTIES = [
  'updatedAt',
  'fieldUpdatedAt',
  'deleted',
  'dirty',
  'roundCount',
  'searchText',
] as const;

/** Returns the selection that reads a row of `table` as its `EntityRecord`. */
export function getRecordColumns<Table extends SyncedTable>(
  table: Table,
): Omit<Table['_']['columns'], (typeof LOCAL_PROPERTIES)[number]> {
  return omit(getTableColumns(table), LOCAL_PROPERTIES);
}

/** Returns the columns that make up a record's `data` in the sync protocol, keyed by property. */
export function getDataColumns(table: SyncedTable): Record<string, SQLiteColumn> {
  return omit(getRecordColumns(table), ['id']);
}
