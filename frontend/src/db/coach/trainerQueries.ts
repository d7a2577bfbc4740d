import { and, count, eq } from 'drizzle-orm';

import type { Trainer } from '@/utils/coach/records';
import type { TrainerSummary } from '@/utils/coach/trainerSummary';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { taughtClasses, trainers } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listSlots, listTrainers } from './liveRecords';

export async function findTrainer(reader: Reader, id: string): Promise<Trainer | null> {
  const [trainer] = await listTrainers(reader, eq(trainers.id, id));
  return trainer ?? null;
}

export async function listTrainerSummaries(reader: Reader): Promise<TrainerSummary[]> {
  const slots = await listSlots(reader);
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

export function saveTrainer(transaction: Transaction, trainer: Trainer): Promise<void> {
  return saveRecords(transaction, ENTITIES.trainer, [trainer]);
}

export function deleteTrainer(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.trainer, eq(trainers.id, id));
}
