import { and, count, desc, eq, inArray, isNull, notInArray, or, type SQL, sql } from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import { buildCoverage, sortByRelevance, type TechniqueCoverage } from '@/utils/coach/coverage';
import { parseClassId, type TaughtClass } from '@/utils/coach/records';
import { canMarkTaught, type ScheduledClass } from '@/utils/coach/schedule';
import { formatTrainerLabel } from '@/utils/coach/trainerSummary';
import type { Day } from '@/utils/dates';
import { daySchema } from '@/utils/fieldSchemas';
import { compareNames } from '@/utils/text';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { listCustomTechniqueNames } from '../journal/journalIndex';
import { getRecordColumns } from '../recordColumns';
import { taughtClasses, trainers } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listTaughtClasses, listTrainers } from './liveRecords';
import { listClassesById } from './scheduleQueries';
import { buildHistorySearchCondition, buildTechniqueCondition } from './searchCondition';

export interface HistoryTrainer {
  /** Null for a deleted trainer, whom taught classes keep only by name. */
  id: string | null;
  name: string;
  /** Distinguishes trainers with the same name. */
  label: string;
}

export interface HistoryFilter {
  searchQuery?: string;
  trainer?: HistoryTrainer;
  technique?: string;
}

const currentTrainerName = sql<string | null>`coalesce(
  (select name from ${trainers} where id = ${taughtClasses.trainerId} and deleted = 0),
  ${taughtClasses.trainerName})`;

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
  { searchQuery = '', trainer, technique }: HistoryFilter,
): Promise<SQL | undefined> {
  return and(
    isLive(taughtClasses),
    trainer && matchesTrainer(reader, trainer),
    technique ? await buildTechniqueCondition(reader, taughtClasses, technique) : undefined,
    await buildHistorySearchCondition(reader, searchQuery),
  );
}

/** Returns the current trainers, then the deleted trainers that taught classes still name. */
export async function listHistoryTrainers(reader: Reader): Promise<HistoryTrainer[]> {
  const liveTrainers = await listTrainers(reader);
  const recordedTrainers = await reader
    .select({ id: taughtClasses.trainerId, name: taughtClasses.trainerName })
    .from(taughtClasses)
    // Grouping by the columns of `taught_class_trainer_id` reads only that index.
    .groupBy(taughtClasses.trainerId, taughtClasses.deleted, taughtClasses.trainerName)
    .having(sql`min(${taughtClasses.deleted}) = 0`);
  const formerNames = recordedTrainers.flatMap(({ id, name }) =>
    name === null || liveTrainers.some((trainer) => trainer.id === id) ? [] : name,
  );
  return [
    ...liveTrainers.map((trainer) => ({
      ...trainer,
      label: formatTrainerLabel(trainer, liveTrainers),
    })),
    ...[...new Set(formerNames)]
      .sort(compareNames)
      .map((name) => ({ id: null, name, label: `${name} (former)` })),
  ];
}

/** Returns taught classes, newest first. */
export async function getHistoryPage(
  reader: Reader,
  filter: HistoryFilter,
  offset = 0,
): Promise<TaughtClass[]> {
  return reader
    .select({ ...getRecordColumns(taughtClasses), trainerName: currentTrainerName })
    .from(taughtClasses)
    .where(await buildFilterCondition(reader, filter))
    .orderBy(desc(taughtClasses.date), desc(taughtClasses.startTime), desc(taughtClasses.id))
    .limit(PAGE_SIZE)
    .offset(offset);
}

/** Returns each technique of the classes that match `filter`: the searched one, then the most recent. */
export async function listCoverage(
  reader: Reader,
  filter: HistoryFilter,
): Promise<TechniqueCoverage[]> {
  const totals = await reader
    .select({
      title: taughtClasses.lessonTitle,
      focus: taughtClasses.lessonFocus,
      taughtCount: count(),
      lastTaughtDate: taughtClasses.date,
      lastTrainerName: currentTrainerName,
    })
    .from(taughtClasses)
    .where(await buildFilterCondition(reader, filter))
    .groupBy(taughtClasses.lessonFocus, taughtClasses.lessonTitle)
    // With one max() in a query, SQLite reads the ungrouped columns from the row that has it.
    .orderBy(sql`max(${taughtClasses.date} || ${taughtClasses.startTime}) desc`);
  const rows = buildCoverage(totals, await listCustomTechniqueNames(reader));
  return sortByRelevance(rows, filter.technique ?? filter.searchQuery ?? '');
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
  const [match] = await listClassesById(reader, [classId]);
  return match && (match.status === 'taught' || canMarkTaught(match, today)) ? match : null;
}

export function saveTaughtClass(transaction: Transaction, record: TaughtClass): Promise<void> {
  return saveRecords(transaction, ENTITIES.taught_class, [record]);
}

/** Records each of `classIds` as scheduled, unless it is taught or cancelled. Returns the recorded ids. */
export async function markClassesTaught(
  transaction: Transaction,
  classIds: string[],
): Promise<string[]> {
  const classes = (await listClassesById(transaction, classIds)).filter(
    ({ status }) => status === 'scheduled',
  );
  await saveRecords(transaction, ENTITIES.taught_class, classes);
  return classes.map(({ id }) => id);
}

export function deleteTaughtClasses(transaction: Transaction, ids: string[]): Promise<void> {
  return deleteRecords(transaction, ENTITIES.taught_class, inArray(taughtClasses.id, ids));
}
