import { and, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { splitSearchWords } from '@/utils/text';

import type { SyncedTable } from './schema/syncColumns';

/** Excludes soft-deleted rows. */
export function isLive(table: SyncedTable): SQL {
  return sql`${table.deleted} = 0`;
}

/** Matches every word of `query` in a normalised column. `instr` keeps `%` and `_` literal. */
export function containsEveryWord(searchColumn: SQLiteColumn, query: string): SQL | undefined {
  return and(...splitSearchWords(query).map((word) => sql`instr(${searchColumn}, ${word}) > 0`));
}
