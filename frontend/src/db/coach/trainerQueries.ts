import { and, count, eq, gte } from 'drizzle-orm';

import type { Trainer } from '@/utils/coach/records';
import type { ScheduledClass } from '@/utils/coach/schedule';
import { listCurrentSlots } from '@/utils/coach/slotVersions';
import type { TrainerSummary } from '@/utils/coach/trainerSummary';
import type { Day } from '@/utils/dates';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { classOverrides, taughtClasses, trainers } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listOverrides, listSlots, listTrainers } from './liveRecords';
import { listClassesById } from './scheduleQueries';

export async function findTrainer(reader: Reader, id: string): Promise<Trainer | null> {
  const [trainer] = await listTrainers(reader, eq(trainers.id, id));
  return trainer ?? null;
}

export async function listTrainerSummaries(reader: Reader, today: Day): Promise<TrainerSummary[]> {
  const slots = listCurrentSlots(await listSlots(reader), today);
  const totals = await reader
    .select({ trainerId: trainers.id, taughtCount: count(taughtClasses.trainerId) })
    .from(trainers)
    .leftJoin(taughtClasses, and(eq(taughtClasses.trainerId, trainers.id), isLive(taughtClasses)))
    .groupBy(trainers.id);
  return (await listTrainers(reader)).map((trainer) => ({
    ...trainer,
    slots: slots.filter(({ trainerId }) => trainerId === trainer.id),
    taughtCount: totals.find(({ trainerId }) => trainerId === trainer.id)?.taughtCount ?? 0,
  }));
}

/** Returns the classes from `today` on that the trainer teaches as a substitute. */
export async function listSubstitutions(
  reader: Reader,
  trainerId: string,
  today: Day,
): Promise<ScheduledClass[]> {
  const overrides = await listOverrides(
    reader,
    and(eq(classOverrides.trainerId, trainerId), gte(classOverrides.date, today)),
  );
  const classes = await listClassesById(
    reader,
    overrides.map(({ id }) => id),
  );
  return classes.filter(({ status, hasSubstitute }) => status === 'scheduled' && hasSubstitute);
}

export function saveTrainer(transaction: Transaction, trainer: Trainer): Promise<void> {
  return saveRecords(transaction, ENTITIES.trainer, [trainer]);
}

export function deleteTrainer(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.trainer, eq(trainers.id, id));
}
