import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod/mini';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { logError } from '@/utils/errorLog';

import { showErrorToast } from './toastStore';

const KEY_PREFIX = 'store:';

let preloadedValues = new Map<string, string | null>();
const rehydrateCallbacks: (() => void)[] = [];

// Reads are synchronous, so a store that a lazily loaded route creates is hydrated at once.
const storage: StateStorage = {
  getItem: (key) => preloadedValues.get(key) ?? null,
  setItem(key, value) {
    AsyncStorage.setItem(key, value).catch((error: unknown) => {
      logError('AsyncStorage.setItem', error);
      showErrorToast('Couldn’t save to this phone. Check that it has free space.');
    });
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** Converts the state of one version to the next. It may throw on a state that is invalid. */
export type StoreMigration = (storedState: unknown) => unknown;

interface PersistedStoreOptions<State> {
  name: string;
  schema: z.ZodMiniType<State>;
  /** Also replaces a stored state that `schema` rejects. */
  initialState: NoInfer<State>;
  /** `migrations[n]` converts version n to n + 1, so the length is the current version. */
  migrations?: StoreMigration[];
}

/** Creates a store of JSON-serialisable state that survives a restart. */
export function createPersistedStore<State extends object>({
  name,
  schema,
  initialState,
  migrations = [],
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: KEY_PREFIX + name,
      storage: createJSONStorage(() => storage),
      version: migrations.length,
      migrate: (storedState, version) =>
        migrations.slice(version).reduce((state, migrate) => migrate(state), storedState),
      merge: (storedState) =>
        storedState === undefined ? initialState : schema.parse(storedState),
      onRehydrateStorage: () => (_state, error) => {
        if (error) logError(`rehydrate ${name}`, error);
      },
    }),
  );
  rehydrateCallbacks.push(store.persist.rehydrate);
  return store;
}

/** Loads the state of every persisted store. Startup awaits this before the first screen. */
export async function hydratePersistedStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  preloadedValues = new Map(await AsyncStorage.multiGet(keys));
  rehydrateCallbacks.forEach((rehydrate) => rehydrate());
}
