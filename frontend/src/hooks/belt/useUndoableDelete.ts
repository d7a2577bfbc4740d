import { eq } from 'drizzle-orm';

import { deleteRecords, saveRecords, type SyncedEntity } from '@/db/syncedRecords';
import { showUndoToast } from '@/store/toastStore';

import { useDatabaseMutation } from '../useDatabase';

/** Returns a function that deletes `record` and offers Undo in a toast that says `recordName`. */
export function useUndoableDelete<EntityRecord extends { id: string }>(
  entity: SyncedEntity<EntityRecord>,
  record: NoInfer<EntityRecord>,
  { recordName, onDeleted }: { recordName: string; onDeleted(): void },
): () => void {
  const restoreRecord = useDatabaseMutation((transaction) =>
    saveRecords(transaction, entity, [record]),
  ).mutate;
  return useDatabaseMutation(
    (transaction) => deleteRecords(transaction, entity, eq(entity.table.id, record.id)),
    {
      onSuccess() {
        onDeleted();
        showUndoToast(`${recordName} deleted`, restoreRecord);
      },
    },
  ).mutate;
}
