import AsyncStorage from '@react-native-async-storage/async-storage';

import { logError } from '@/utils/errorLog';

// The router reads this before the first render, which is when the persisted stores start to load.
const STORAGE_KEY = 'lastTab';
const NON_INDEX_ROUTE_NAMES = ['mobility', 'journal', 'timer', 'more'];

export function saveLastTab(routeName: string): void {
  AsyncStorage.setItem(STORAGE_KEY, routeName).catch((error: unknown) =>
    logError('saveLastTab', error),
  );
}

/** Resolves to the path of the tab that was last used, or to Train's on a first launch. */
export async function loadLastTabPath(): Promise<string> {
  const routeName = await AsyncStorage.getItem(STORAGE_KEY).catch((error: unknown) =>
    logError('loadLastTabPath', error),
  );
  return routeName && NON_INDEX_ROUTE_NAMES.includes(routeName) ? `/${routeName}` : '/';
}
