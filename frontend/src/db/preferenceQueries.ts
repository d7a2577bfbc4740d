import { parsePreferences, type Preferences } from '@/utils/preferences';

import { isLive } from './conditions';
import type { Reader, Transaction } from './database';
import { ENTITIES } from './entities';
import { preferences } from './schema/preferences';
import { EPOCH } from './schema/syncColumns';
import { saveRecords } from './syncedRecords';

function buildRecords(values: Record<string, number>): { id: string; value: number }[] {
  return Object.entries(values).map(([id, value]) => ({ id, value }));
}

export async function getPreferences(reader: Reader): Promise<Preferences> {
  const rows = await reader.select().from(preferences).where(isLive(preferences));
  return parsePreferences(Object.fromEntries(rows.map(({ id, value }) => [id, value])));
}

export function savePreferences(
  transaction: Transaction,
  changes: Partial<Preferences>,
): Promise<void> {
  return saveRecords(transaction, ENTITIES.preference, buildRecords(changes));
}

/** Stores `values` that were chosen at an unknown time, so that any dated choice replaces them. */
export async function importPreferences(
  transaction: Transaction,
  values: Partial<Preferences>,
): Promise<void> {
  for (const record of buildRecords(values)) {
    await transaction
      .insert(preferences)
      .values({ ...record, updatedAt: EPOCH, deleted: false, dirty: true })
      .onConflictDoNothing();
  }
}
