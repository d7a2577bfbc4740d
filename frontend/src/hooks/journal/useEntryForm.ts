import { zodResolver } from '@hookform/resolvers/zod';
import type { UseFormReturn } from 'react-hook-form';

import type { Category } from '@/constants/journal';
import { saveEntryChanges } from '@/db/journal/journalQueries';
import { useCreatedEntryStore } from '@/store/createdEntryStore';
import { type DraftStore, entryDraftStore } from '@/store/draftStore';
import { showToast } from '@/store/toastStore';
import {
  clearHiddenFields,
  convertFormValuesToEntry,
  entryFormSchema,
  type EntryFormValues,
  type ValidEntryFormValues,
} from '@/utils/journal/entryForm';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import type { EntryFormSource } from './useEntryFormSource';
import { type ImagePicker, useImagePicker } from './useImagePicker';
import { useReturnToList } from './useReturnToList';
import { type DraftForm, useDraftForm } from '../useDraftForm';

export type EntryFormMethods = UseFormReturn<EntryFormValues, unknown, ValidEntryFormValues>;
export type EntryFormControl = EntryFormMethods['control'];

interface EntryForm extends DraftForm<EntryFormValues, ValidEntryFormValues> {
  imagePicker: ImagePicker;
}

/** Adds `savedValues` to each draft, which completes it if another device deletes the entry. */
function createSavedEntryDraftStore(savedValues: EntryFormValues): DraftStore {
  return {
    ...entryDraftStore,
    saveDraft: (draftKey, draft) => entryDraftStore.saveDraft(draftKey, { ...draft, savedValues }),
  };
}

/** The base of a new entry's changes, in case sync delivers an entry with its prefilled `id`. */
function buildInitialEntry(
  { id, initialValues }: EntryFormSource,
  chosenCategory: Category,
): JournalEntry {
  return convertFormValuesToEntry(id, {
    ...initialValues,
    category: initialValues.category ?? chosenCategory,
    durationMin: Number(initialValues.durationMin),
  });
}

export function useEntryForm(source: EntryFormSource): EntryForm {
  const { id, savedEntry } = source;
  const draftForm = useDraftForm<EntryFormValues, ValidEntryFormValues>({
    draftStore: savedEntry ? createSavedEntryDraftStore(source.initialValues) : entryDraftStore,
    source,
    resolver: zodResolver(entryFormSchema),
    saveValues(transaction, values) {
      const after = convertFormValuesToEntry(id, clearHiddenFields(values), savedEntry?.startedAt);
      const before = savedEntry ?? buildInitialEntry(source, values.category);
      return saveEntryChanges(transaction, { before, after });
    },
    closeForm: useReturnToList(),
    onSaved() {
      if (!savedEntry) useCreatedEntryStore.setState({ entryId: id });
      showToast('Session saved');
    },
  });
  const imagePicker = useImagePicker({
    // Android can end the process while the picker is open. Startup adds the photo to this draft.
    onOpen: draftForm.saveDraft,
    onPicked: (imageKey) => draftForm.form.setValue('imageKey', imageKey),
    onClose: draftForm.updateDraft,
  });
  return { ...draftForm, imagePicker };
}
