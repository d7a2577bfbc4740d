import { inArray, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { findCatalogueTechnique } from '@/utils/techniques/names';

import { containsEveryWord, isLive } from '../conditions';
import type { Reader } from '../database';
import type { lessonPlans, taughtClasses } from '../schema/coach';

/**
 * Matches every word of `searchQuery`. A query that names a technique, such as "RNC", also matches
 * its catalogue name anywhere, and each of its spellings and aliases in `focusColumn`.
 */
export async function buildSearchCondition(
  reader: Reader,
  table: typeof lessonPlans | typeof taughtClasses,
  focusColumn: SQLiteColumn,
  searchQuery: string,
): Promise<SQL | undefined> {
  const containsQuery = containsEveryWord(table.searchText, searchQuery);
  const technique = findCatalogueTechnique(searchQuery);
  if (!technique) return containsQuery;

  const focusRows = await reader
    .select({ focus: sql<string>`coalesce(${focusColumn}, '')` })
    .from(table)
    .where(isLive(table))
    .groupBy(focusColumn);
  const spellings = focusRows
    .map(({ focus }) => focus)
    .filter((focus) => findCatalogueTechnique(focus) === technique);
  return or(
    inArray(focusColumn, spellings),
    containsQuery,
    containsEveryWord(table.searchText, technique.name),
  );
}
