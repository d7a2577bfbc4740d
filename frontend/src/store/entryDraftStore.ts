import type { EntryFormValues } from '@/utils/journal/entryForm';

import { createPersistedStore } from './persistedStore';

export interface EntryDraft {
  entryId: string;
  /** The entry has never been saved. */
  isNew: boolean;
  /** What the form held before it was edited. */
  initialValues: EntryFormValues;
  values: EntryFormValues;
}

/** Unsaved entry forms, the most recently edited first. */
export const useEntryDraftStore = createPersistedStore<{ drafts: EntryDraft[] }>('entryDrafts', {
  drafts: [],
});

export function listEntryDrafts(): EntryDraft[] {
  return useEntryDraftStore.getState().drafts;
}

export function findEntryDraft(entryId: string): EntryDraft | undefined {
  return listEntryDrafts().find((draft) => draft.entryId === entryId);
}

function listOtherDrafts(entryId: string): EntryDraft[] {
  return listEntryDrafts().filter((draft) => draft.entryId !== entryId);
}

export function saveEntryDraft(draft: EntryDraft): void {
  useEntryDraftStore.setState({ drafts: [draft, ...listOtherDrafts(draft.entryId)] });
}

export function discardEntryDraft(entryId: string): void {
  useEntryDraftStore.setState({ drafts: listOtherDrafts(entryId) });
}
