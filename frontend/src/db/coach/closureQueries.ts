import { eq } from 'drizzle-orm';

import type { GymClosure } from '@/utils/coach/records';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { gymClosures } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listClosures } from './liveRecords';

export async function findClosureById(reader: Reader, id: string): Promise<GymClosure | null> {
  const [closure] = await listClosures(reader, eq(gymClosures.id, id));
  return closure ?? null;
}

export function saveClosure(transaction: Transaction, closure: GymClosure): Promise<void> {
  return saveRecords(transaction, ENTITIES.gym_closure, [closure]);
}

export function deleteClosure(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.gym_closure, eq(gymClosures.id, id));
}
