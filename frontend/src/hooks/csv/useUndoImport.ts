import { countImportedEntries, deleteImportedEntries } from '@/db/csv/importQueries';
import { journalEntries } from '@/db/schema/journal';
import { entryDraftStore } from '@/store/draftStore';
import { saveLastImport, useLastImportStore } from '@/store/lastImportStore';
import { showToast } from '@/store/toastStore';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';

export interface UndoableImport {
  fileName: string;
  /** The imported entries that are still in the journal. */
  entryCount: number;
  isUndoing: boolean;
  undoImport(): void;
}

/** Returns the most recent import, or null if none of its entries is left to remove. */
export function useUndoImport(onUndone?: () => void): UndoableImport | null {
  const { lastImport } = useLastImportStore();
  const { data: entryCount } = useDatabaseQuery({
    queryKey: ['importedEntryCount', lastImport?.idPrefix],
    tables: [journalEntries],
    queryFn: async (reader) => (lastImport ? countImportedEntries(reader, lastImport.idPrefix) : 0),
  });
  const undoMutation = useDatabaseMutation(deleteImportedEntries, {
    onSuccess(_result, idPrefix) {
      for (const entryId of Object.keys(entryDraftStore.getDrafts())) {
        if (entryId.startsWith(idPrefix)) entryDraftStore.discardDraft(entryId);
      }
      saveLastImport(null);
      showToast('Import undone');
      onUndone?.();
    },
  });

  if (!lastImport || !entryCount) return null;
  return {
    fileName: lastImport.fileName,
    entryCount,
    isUndoing: undoMutation.isPending,
    undoImport: () => undoMutation.mutate(lastImport.idPrefix),
  };
}
