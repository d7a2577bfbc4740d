import { deleteImportedRecords, getUndoCounts, type UndoCounts } from '@/db/csv/importQueries';
import { promotions } from '@/db/schema/belt';
import { journalEntries } from '@/db/schema/journal';
import { entryDraftStore } from '@/store/draftStore';
import { saveLastImport, useLastImportStore } from '@/store/lastImportStore';
import { showToast } from '@/store/toastStore';
import { formatCount } from '@/utils/numberFormat';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';

interface UndoableImport {
  fileName: string;
  counts: UndoCounts;
  isUndoing: boolean;
  undoImport(): void;
}

/** Returns the most recent import, or null if none of its records is left to remove. */
export function useUndoImport(onUndone?: () => void): UndoableImport | null {
  const { lastImport } = useLastImportStore();
  const drafts = entryDraftStore.useDrafts((allDrafts) => allDrafts);
  const request = lastImport && {
    idPrefix: lastImport.idPrefix,
    draftIds: Object.keys(drafts).filter((draftKey) => draftKey.startsWith(lastImport.idPrefix)),
  };
  const { data: counts } = useDatabaseQuery({
    queryKey: ['undoCounts', request],
    tables: [journalEntries, promotions],
    queryFn: async (reader) => request && getUndoCounts(reader, request),
  });
  const undoMutation = useDatabaseMutation(deleteImportedRecords, {
    onSuccess({ editedEntryCount }) {
      saveLastImport(null);
      showToast(
        editedEntryCount === 0
          ? 'Import undone'
          : `Import undone. Kept ${formatCount(editedEntryCount, 'edited session')}.`,
      );
      onUndone?.();
    },
  });

  if (!request || !counts || counts.entryCount + counts.promotionCount === 0) return null;
  return {
    fileName: lastImport.fileName,
    counts,
    isUndoing: undoMutation.isPending,
    undoImport: () => undoMutation.mutate(request),
  };
}
