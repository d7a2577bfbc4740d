import type { UseMutationResult } from '@tanstack/react-query';

import { importEntries, type ImportResult } from '@/db/csv/importQueries';
import { playHaptic } from '@/services/haptics';
import { saveLastImport } from '@/store/lastImportStore';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import { useDatabaseMutation } from '../useDatabase';

interface SaveImportCallbacks {
  onImported(addedCount: number): void;
  /** The journal received every entry after the preview, by a sync or a double tap. */
  onNothingNew(): void;
}

export function useSaveImport(
  fileName: string,
  { onImported, onNothingNew }: SaveImportCallbacks,
): UseMutationResult<ImportResult, Error, JournalEntry[]> {
  return useDatabaseMutation(importEntries, {
    onSuccess({ idPrefix, addedCount }) {
      if (addedCount === 0) return onNothingNew();
      saveLastImport({ idPrefix, fileName });
      playHaptic('success');
      onImported(addedCount);
    },
    // The screen shows the failure beside its button, instead of the default toast.
    onError: undefined,
  });
}
