import { deleteEntry, saveEntries } from '@/db/journalQueries';
import { discardEntryDraft } from '@/store/entryDraftStore';
import { showErrorToast, showToast } from '@/store/toastStore';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import { useDatabase, useDatabaseMutation } from '../useDatabase';

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteEntry(onDeleted: () => void): (entry: JournalEntry) => void {
  const database = useDatabase();

  // Writes the held copy back, because sync may already have removed the deleted row.
  function restoreEntry(entry: JournalEntry): void {
    database
      .runTransaction((transaction) => saveEntries(transaction, [entry]))
      .catch(() =>
        showErrorToast('Couldn’t restore the session', {
          label: 'Retry',
          onPress: () => restoreEntry(entry),
        }),
      );
  }

  return useDatabaseMutation(
    (transaction, entry: JournalEntry) => deleteEntry(transaction, entry.id),
    {
      onSuccess(_result, entry) {
        discardEntryDraft(entry.id);
        showToast('Session deleted', { label: 'Undo', onPress: () => restoreEntry(entry) });
        onDeleted();
      },
    },
  ).mutate;
}
