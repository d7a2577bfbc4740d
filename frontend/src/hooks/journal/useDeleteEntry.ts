import { deleteEntry, findEntry, saveEntries } from '@/db/journal/journalQueries';
import {
  discardEntryDraft,
  type EntryDraft,
  findEntryDraft,
  saveEntryDraft,
} from '@/store/entryDraftStore';
import { showErrorToast, showToast } from '@/store/toastStore';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import { useDatabase, useDatabaseMutation } from '../useDatabase';

/** Returns a function that deletes an entry with its draft, and offers Undo. */
export function useDeleteEntry(onDeleted: () => void): (entryId: string) => void {
  const database = useDatabase();

  // Writes the held copy back, because sync may already have removed the deleted row.
  async function restoreEntry(entry: JournalEntry, draft: EntryDraft | undefined): Promise<void> {
    try {
      await database.runTransaction((transaction) => saveEntries(transaction, [entry]));
      if (draft) saveEntryDraft(draft);
    } catch {
      showErrorToast('Couldn’t restore the session', {
        label: 'Retry',
        onPress: () => restoreEntry(entry, draft),
      });
    }
  }

  return useDatabaseMutation(
    async (transaction, entryId: string) => {
      const entry = await findEntry(transaction, entryId);
      await deleteEntry(transaction, entryId);
      return entry;
    },
    {
      onSuccess(deletedEntry, entryId) {
        const draft = findEntryDraft(entryId);
        discardEntryDraft(entryId);
        if (deletedEntry) {
          showToast('Session deleted', {
            label: 'Undo',
            onPress: () => restoreEntry(deletedEntry, draft),
          });
        }
        onDeleted();
      },
    },
  ).mutate;
}
