import { and, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { normalizeText, splitSearchWords } from '@/utils/text';

import type { SyncedTable } from './schema/syncColumns';

const WORD_BOUNDARY = '[^a-z0-9]';

/** Excludes soft-deleted rows. */
export function isLive(table: SyncedTable): SQL {
  return sql`${table.deleted} = 0`;
}

/** Matches `phrase` at the start of a word of a normalised column: "mount" is not in "amount". */
export function containsPhrase(
  searchColumn: SQLiteColumn,
  phrase: string,
  { isWholeWord = false } = {},
): SQL {
  const text = normalizeText(phrase);
  const prefix = /^[a-z0-9]/.test(text) ? WORD_BOUNDARY : '';
  const pattern = `*${prefix}${text.replace(/[*?[]/g, '[$&]')}${isWholeWord ? WORD_BOUNDARY : ''}*`;
  // `instr` is much faster than GLOB, which therefore starts at the first occurrence.
  const position = sql`instr(${searchColumn}, ${text})`;
  return sql`(${position} > 0 and substr(' ' || ${searchColumn} || ' ', ${position}) glob ${pattern})`;
}

/** Matches every word of `query` in a normalised column. `instr` keeps `%` and `_` literal. */
export function containsEveryWord(searchColumn: SQLiteColumn, query: string): SQL | undefined {
  return and(...splitSearchWords(query).map((word) => sql`instr(${searchColumn}, ${word}) > 0`));
}
