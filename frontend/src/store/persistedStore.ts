import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { showErrorToast } from './toastStore';

const KEY_PREFIX = 'store:';

let preloadedValues = new Map<string, string | null>();
const rehydrateCallbacks: (() => void)[] = [];

// Reads are synchronous, so a store that a lazily loaded route creates is hydrated at once.
const storage: StateStorage = {
  getItem: (key) => preloadedValues.get(key) ?? null,
  setItem(key, value) {
    AsyncStorage.setItem(key, value).catch(() =>
      showErrorToast('Couldn’t save to this phone. Check that it has free space.'),
    );
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** Creates a store of JSON-serialisable state that survives a restart. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: KEY_PREFIX + name,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => Object.assign({}, initialState, storedState),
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
