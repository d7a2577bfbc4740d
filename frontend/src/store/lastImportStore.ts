import * as z from 'zod/mini';

import { createPersistedStore } from './persistedStore';

const lastImportSchema = z.object({
  /** The start of the id of every entry and promotion that the import added. */
  idPrefix: z.string(),
  fileName: z.string(),
});

type LastImport = z.output<typeof lastImportSchema>;

/** The most recent import, which can be undone until the next one. */
export const useLastImportStore = createPersistedStore({
  name: 'lastImport',
  schema: z.object({ lastImport: z.nullable(lastImportSchema) }),
  initialState: { lastImport: null },
});

export function saveLastImport(lastImport: LastImport | null): void {
  useLastImportStore.setState({ lastImport });
}
