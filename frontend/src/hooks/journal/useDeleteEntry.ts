import { deleteEntry, findEntry, saveEntries } from '@/db/journal/journalQueries';
import { type Draft, entryDraftStore } from '@/store/draftStore';
import { showErrorToast, showUndoToast } from '@/store/toastStore';
import { formatDay } from '@/utils/dateFormat';
import { getTimestampDay } from '@/utils/dates';
import { logError } from '@/utils/errorLog';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import { useDatabase, useDatabaseMutation } from '../useDatabase';

/** Returns a function that deletes an entry with its draft, and offers Undo. */
export function useDeleteEntry(onDeleted: () => void): (entryId: string) => void {
  const database = useDatabase();

  // Writes the held copy back, because sync may already have removed the deleted row.
  async function restoreEntry(entry: JournalEntry, draft: Draft | undefined): Promise<void> {
    try {
      await database.runTransaction((transaction) => saveEntries(transaction, [entry]));
      if (draft) entryDraftStore.saveDraft(entry.id, draft);
    } catch (error) {
      logError('restoreEntry', error);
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
        const draft = entryDraftStore.getDrafts()[entryId];
        entryDraftStore.discardDraft(entryId);
        if (deletedEntry) {
          const dayText = formatDay(getTimestampDay(deletedEntry.startedAt), 'dayMonth');
          showUndoToast(`${dayText} session deleted`, () => restoreEntry(deletedEntry, draft));
        }
        onDeleted();
      },
    },
  ).mutate;
}
