import {
  and,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import { type FocusCoverage, mergeFocusTotals, sortByRelevance } from '@/utils/coach/coverage';
import { parseClassId, type TaughtClass } from '@/utils/coach/records';
import { canMarkTaught, type ScheduledClass } from '@/utils/coach/schedule';
import type { Day } from '@/utils/dates';
import { daySchema } from '@/utils/fieldSchemas';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { taughtClasses, trainers } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listTaughtClasses, listTrainers } from './liveRecords';
import { listScheduledClasses } from './scheduleQueries';
import { buildSearchCondition } from './searchCondition';

export interface HistoryTrainer {
  /** Null for a deleted trainer, whom taught classes keep only by name. */
  id: string | null;
  name: string;
}

export interface HistoryFilter {
  searchQuery?: string;
  trainer?: HistoryTrainer;
  focusSpellings?: string[];
}

function hasNoLiveTrainer(reader: Reader): SQL | undefined {
  const liveIds = reader.select({ id: trainers.id }).from(trainers).where(isLive(trainers));
  return or(isNull(taughtClasses.trainerId), notInArray(taughtClasses.trainerId, liveIds));
}

function matchesTrainer(reader: Reader, { id, name }: HistoryTrainer): SQL | undefined {
  if (id !== null) return eq(taughtClasses.trainerId, id);
  return and(eq(taughtClasses.trainerName, name), hasNoLiveTrainer(reader));
}

async function buildFilterCondition(
  reader: Reader,
  { searchQuery = '', trainer, focusSpellings }: HistoryFilter,
): Promise<SQL | undefined> {
  return and(
    isLive(taughtClasses),
    trainer && matchesTrainer(reader, trainer),
    focusSpellings && inArray(taughtClasses.lessonFocus, focusSpellings),
    await buildSearchCondition(reader, taughtClasses, taughtClasses.lessonFocus, searchQuery),
  );
}

/** Returns the current trainers, then the deleted trainers that taught classes still name. */
export async function listHistoryTrainers(reader: Reader): Promise<HistoryTrainer[]> {
  const deletedTrainers = await reader
    .select({ id: sql<null>`null`, name: sql<string>`${taughtClasses.trainerName}` })
    .from(taughtClasses)
    .where(
      and(isLive(taughtClasses), hasNoLiveTrainer(reader), isNotNull(taughtClasses.trainerName)),
    )
    .groupBy(taughtClasses.trainerName)
    .orderBy(taughtClasses.trainerName);
  return [...(await listTrainers(reader)), ...deletedTrainers];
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
    .where(await buildFilterCondition(reader, filter))
    .orderBy(desc(taughtClasses.date), desc(taughtClasses.startTime), desc(taughtClasses.id))
    .limit(PAGE_SIZE)
    .offset(offset);
}

/** Returns each focus of the classes that match `filter`: the searched one, then the most recent. */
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
    .where(and(await buildFilterCondition(reader, filter), ne(taughtClasses.lessonFocus, '')))
    .groupBy(taughtClasses.lessonFocus)
    // With one max() in a query, SQLite reads the ungrouped columns from the row that has it.
    .orderBy(sql`max(${taughtClasses.date} || ${taughtClasses.startTime}) desc`);
  return sortByRelevance(mergeFocusTotals(totals), filter.searchQuery ?? '');
}

export async function findTaughtClass(reader: Reader, id: string): Promise<TaughtClass | null> {
  const [record] = await listTaughtClasses(reader, eq(taughtClasses.id, id));
  return record ?? null;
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
