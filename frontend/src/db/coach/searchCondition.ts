import { and, inArray, or, type SQL, sql } from 'drizzle-orm';

import { filterByTechnique } from '@/utils/coach/coverage';
import { findQueryMentions } from '@/utils/techniques/mentions';
import { matchesSearch, splitSearchWords } from '@/utils/text';

import { containsEveryWord, containsPhrase, isLive } from '../conditions';
import type { Reader } from '../database';
import { listTrainers } from './liveRecords';
import { listCustomTechniqueNames } from '../journal/journalIndex';
import { lessonPlans, taughtClasses } from '../schema/coach';

type LessonTable = typeof lessonPlans | typeof taughtClasses;

/** Matches the rows of `table` whose lesson names `technique` in its title or focus. */
export async function buildTechniqueCondition(
  reader: Reader,
  table: LessonTable,
  technique: string,
): Promise<SQL> {
  const [titleColumn, focusColumn] =
    'focus' in table ? [table.title, table.focus] : [table.lessonTitle, table.lessonFocus];
  const title = sql<string>`coalesce(${titleColumn}, '')`;
  const focus = sql<string>`coalesce(${focusColumn}, '')`;
  const headings = await reader
    .select({ title, focus })
    .from(table)
    .where(isLive(table))
    .groupBy(focusColumn, titleColumn);
  const customNames = await listCustomTechniqueNames(reader);
  const json = JSON.stringify(filterByTechnique(headings, technique, customNames));
  return sql`(${title}, ${focus}) in (select value ->> 'title', value ->> 'focus' from json_each(${json}))`;
}

/**
 * Matches every technique that `searchQuery` names, and each of its other words by `matchWord`.
 * A technique matches a lesson that covers it, or text with the typed or the catalogue name.
 */
async function buildSearchCondition(
  reader: Reader,
  table: LessonTable,
  searchQuery: string,
  matchWord: (word: string) => SQL | undefined,
): Promise<SQL | undefined> {
  const conditions: (SQL | undefined)[] = [];
  let textIndex = 0;
  for (const { name, startIndex, endIndex } of findQueryMentions(searchQuery)) {
    conditions.push(
      ...splitSearchWords(searchQuery.slice(textIndex, startIndex)).map(matchWord),
      or(
        await buildTechniqueCondition(reader, table, name),
        containsPhrase(table.searchText, searchQuery.slice(startIndex, endIndex)),
        containsPhrase(table.searchText, name),
      ),
    );
    textIndex = endIndex;
  }
  return and(...conditions, ...splitSearchWords(searchQuery.slice(textIndex)).map(matchWord));
}

export function buildPlanSearchCondition(
  reader: Reader,
  searchQuery: string,
): Promise<SQL | undefined> {
  return buildSearchCondition(reader, lessonPlans, searchQuery, (word) =>
    containsEveryWord(lessonPlans.searchText, word),
  );
}

/** A word also matches the current name of a trainer, which can differ from the recorded one. */
export async function buildHistorySearchCondition(
  reader: Reader,
  searchQuery: string,
): Promise<SQL | undefined> {
  const trainers = searchQuery ? await listTrainers(reader) : [];
  return buildSearchCondition(reader, taughtClasses, searchQuery, (word) => {
    const trainerIds = trainers.filter(({ name }) => matchesSearch(name, word)).map(({ id }) => id);
    return or(
      containsEveryWord(taughtClasses.searchText, word),
      inArray(taughtClasses.trainerId, trainerIds),
    );
  });
}
