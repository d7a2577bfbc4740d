import { desc, eq } from 'drizzle-orm';

import type { TimerPreset } from '@/constants/timer';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { timerPresets } from '../schema/timer';
import { deleteRecords, saveRecords } from '../syncedRecords';

/** Returns the user's presets, the most recently saved first. */
export function listPresets(reader: Reader): Promise<TimerPreset[]> {
  const { id, name, rounds, workSec, restSec, warnSec, updatedAt } = timerPresets;
  return reader
    .select({ id, name, rounds, workSec, restSec, warnSec })
    .from(timerPresets)
    .where(isLive(timerPresets))
    .orderBy(desc(updatedAt), name);
}

export function savePreset(transaction: Transaction, preset: TimerPreset): Promise<void> {
  return saveRecords(transaction, ENTITIES.timer_preset, [preset]);
}

export function deletePreset(transaction: Transaction, presetId: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.timer_preset, eq(timerPresets.id, presetId));
}
