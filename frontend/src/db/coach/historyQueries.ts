import { and, count, desc, eq, inArray, ne, or, type SQL, sql } from 'drizzle-orm';

import { COACH_PAGE_SIZE } from '@/constants/coach';
import { type FocusCoverage, mergeFocusTotals } from '@/utils/coach/coverage';
import { daySchema } from '@/utils/coach/formSchemas';
import { parseClassId, type TaughtClass } from '@/utils/coach/records';
import { canMarkTaught, type ScheduledClass } from '@/utils/coach/schedule';
import type { Day } from '@/utils/dates';
import { findCatalogueTechnique } from '@/utils/techniques';

import { containsEveryWord, isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { taughtClasses } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listScheduledClasses } from './scheduleQueries';

export interface HistoryFilter {
  searchQuery?: string;
  trainerId?: string | null;
  focusSpellings?: string[];
}

function matchesFilter(filter: HistoryFilter): SQL | undefined {
  const { searchQuery = '', trainerId, focusSpellings } = filter;
  // A search for an alias, such as "RNC", also finds the technique's name.
  const technique = findCatalogueTechnique(searchQuery);
  return and(
    isLive(taughtClasses),
    trainerId ? eq(taughtClasses.trainerId, trainerId) : undefined,
    focusSpellings && inArray(taughtClasses.lessonFocus, focusSpellings),
    or(
      containsEveryWord(taughtClasses.searchText, searchQuery),
      technique && containsEveryWord(taughtClasses.searchText, technique.name),
    ),
  );
}

/** Returns taught classes, newest first. */
export async function getHistoryPage(
  reader: Reader,
  filter: HistoryFilter,
  offset = 0,
): Promise<TaughtClass[]> {
  return reader
    .select()
    .from(taughtClasses)
    .where(matchesFilter(filter))
    .orderBy(desc(taughtClasses.date), desc(taughtClasses.startTime), desc(taughtClasses.id))
    .limit(COACH_PAGE_SIZE)
    .offset(offset);
}

/** Returns each focus of the classes that match `filter`, the most recently taught first. */
export async function listFocusCoverage(
  reader: Reader,
  filter: HistoryFilter,
): Promise<FocusCoverage[]> {
  const totals = await reader
    .select({
      focus: sql<string>`${taughtClasses.lessonFocus}`,
      taughtCount: count(),
      lastTaughtDate: taughtClasses.date,
      lastTrainerName: taughtClasses.trainerName,
    })
    .from(taughtClasses)
    .where(and(matchesFilter(filter), ne(taughtClasses.lessonFocus, '')))
    .groupBy(taughtClasses.lessonFocus)
    // With one max() in a query, SQLite reads the ungrouped columns from the row that has it.
    .orderBy(sql`max(${taughtClasses.date} || ${taughtClasses.startTime}) desc`);
  return mergeFocusTotals(totals);
}

/** Returns the class if it has been taught or can be marked taught. `classId` may be malformed. */
export async function findRecordableClass(
  reader: Reader,
  classId: string,
  today: Day,
): Promise<ScheduledClass | null> {
  const { date } = parseClassId(classId);
  if (!daySchema.safeParse(date).success) return null;
  const classes = await listScheduledClasses(reader, [date]);
  const match = classes.find(({ id }) => id === classId);
  return match && (match.status === 'taught' || canMarkTaught(match, today)) ? match : null;
}

export function saveTaughtClass(transaction: Transaction, record: TaughtClass): Promise<void> {
  return saveRecords(transaction, ENTITIES.taught_class, [record]);
}

export function deleteTaughtClass(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.taught_class, eq(taughtClasses.id, id));
}
