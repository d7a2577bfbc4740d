import AsyncStorage from '@react-native-async-storage/async-storage';
import { getTableName } from 'drizzle-orm';
import { create } from 'zustand';

import type { Database } from '@/db/database';
import { getPreferences, importPreferences } from '@/db/preferenceQueries';
import { preferences } from '@/db/schema/preferences';
import type { WeekdayIndex } from '@/utils/dates';
import { logError } from '@/utils/errorLog';
import { pickChanges } from '@/utils/objects';
import { parsePreferences } from '@/utils/preferences';

const LEGACY_STORAGE_KEY = 'store:preferences';

/** A synchronous copy of the `preference` table. Write with `savePreferences`. */
export const usePreferencesStore = create(() => parsePreferences({}));

export function useWeekStartsOn(): WeekdayIndex {
  return usePreferencesStore((state) => state.weekStartsOn);
}

/** Release 1.0.0 also stored untouched defaults, which must not reach the account. */
async function migrateLegacyPreferences(database: Database): Promise<void> {
  const json = await AsyncStorage.getItem(LEGACY_STORAGE_KEY);
  if (json === null) return;
  const storedValues = parsePreferences(JSON.parse(json).state);
  const changes = pickChanges({ before: parsePreferences({}), after: storedValues });
  await database.runTransaction((transaction) => importPreferences(transaction, changes));
  await AsyncStorage.removeItem(LEGACY_STORAGE_KEY);
}

async function loadPreferences(database: Database): Promise<void> {
  usePreferencesStore.setState(await getPreferences(database));
}

/** Fills the store and keeps it current. Startup awaits this before the first screen. */
export async function connectPreferencesStore(database: Database): Promise<void> {
  await migrateLegacyPreferences(database).catch((error: unknown) =>
    logError('migrateLegacyPreferences', error),
  );
  await loadPreferences(database);
  database.subscribeToCommits((tableNames) => {
    if (!tableNames.has(getTableName(preferences))) return;
    loadPreferences(database).catch((error: unknown) => logError('loadPreferences', error));
  });
}
