import type { UseMutationResult } from '@tanstack/react-query';

import { importRecords, type ImportRequest, type ImportResult } from '@/db/csv/importQueries';
import { playHaptic } from '@/services/haptics';
import { saveLastImport } from '@/store/lastImportStore';

import { useDatabaseMutation } from '../useDatabase';

interface SaveImportCallbacks {
  onImported(result: ImportResult): void;
  /** The journal received every record after the preview, by a sync or a double tap. */
  onNothingNew(): void;
}

export function useSaveImport(
  fileName: string,
  { onImported, onNothingNew }: SaveImportCallbacks,
): UseMutationResult<ImportResult, Error, ImportRequest> {
  return useDatabaseMutation(importRecords, {
    onSuccess(result) {
      if (result.entryCount + result.promotionCount === 0) return onNothingNew();
      saveLastImport({ idPrefix: result.idPrefix, fileName });
      playHaptic('success');
      onImported(result);
    },
    // The screen shows the failure beside its button, instead of the default toast.
    onError: undefined,
  });
}
