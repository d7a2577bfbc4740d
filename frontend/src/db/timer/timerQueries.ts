import { and, eq } from 'drizzle-orm';

import type { TimerPreset } from '@/constants/timer';
import { compareNames } from '@/utils/text';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { taughtClasses } from '../schema/coach';
import { journalEntries } from '../schema/journal';
import type { SyncedTable } from '../schema/syncColumns';
import { timerPresets } from '../schema/timer';
import { deleteRecords, saveRecords } from '../syncedRecords';

export interface MissingRunRecords {
  isEntryMissing: boolean;
  isTaughtClassMissing: boolean;
}

/** Returns the user's presets in natural order of their names. */
export async function listPresets(reader: Reader): Promise<TimerPreset[]> {
  const { id, name, rounds, workSec, restSec, warnSec } = timerPresets;
  const presets = await reader
    .select({ id, name, rounds, workSec, restSec, warnSec })
    .from(timerPresets)
    .where(isLive(timerPresets));
  return presets.sort((first, second) => compareNames(first.name, second.name));
}

export function savePreset(transaction: Transaction, preset: TimerPreset): Promise<void> {
  return saveRecords(transaction, ENTITIES.timer_preset, [preset]);
}

export function deletePreset(transaction: Transaction, presetId: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.timer_preset, eq(timerPresets.id, presetId));
}

async function isRowMissing(reader: Reader, table: SyncedTable, id: string): Promise<boolean> {
  const rows = await reader
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.id, id), isLive(table)));
  return rows.length === 0;
}

/** A run with a null `classId` needs no taught class. */
export async function findMissingRunRecords(
  reader: Reader,
  entryId: string,
  classId: string | null,
): Promise<MissingRunRecords> {
  return {
    isEntryMissing: await isRowMissing(reader, journalEntries, entryId),
    isTaughtClassMissing: classId !== null && (await isRowMissing(reader, taughtClasses, classId)),
  };
}
