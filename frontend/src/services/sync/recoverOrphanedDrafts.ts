import type { Reader } from '@/db/database';
import { findEntry } from '@/db/journalQueries';
import { listEntryDrafts, saveEntryDraft } from '@/store/entryDraftStore';

/** Turns the draft of an entry that another device deleted into a new one, which the Journal offers. */
export async function recoverOrphanedDrafts(reader: Reader): Promise<void> {
  for (const draft of listEntryDrafts().filter(({ isNew }) => !isNew)) {
    if (!(await findEntry(reader, draft.entryId))) saveEntryDraft({ ...draft, isNew: true });
  }
}
