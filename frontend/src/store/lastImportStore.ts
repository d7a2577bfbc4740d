import { createPersistedStore } from './persistedStore';

export interface LastImport {
  /** The start of the id of every entry that the import added. */
  idPrefix: string;
  fileName: string;
}

/** The most recent import, which can be undone until the next one. */
export const useLastImportStore = createPersistedStore<{ lastImport: LastImport | null }>(
  'lastImport',
  { lastImport: null },
);

export function saveLastImport(lastImport: LastImport | null): void {
  useLastImportStore.setState({ lastImport });
}
