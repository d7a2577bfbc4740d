import { zodResolver } from '@hookform/resolvers/zod';
import type { Control } from 'react-hook-form';

import { saveEntries, saveEntryChanges } from '@/db/journal/journalQueries';
import { entryDraftStore } from '@/store/draftStore';
import { showToast } from '@/store/toastStore';
import {
  convertFormValuesToEntry,
  entryFormSchema,
  type EntryFormValues,
  type ValidEntryFormValues,
} from '@/utils/journal/entryForm';

import type { EntryFormSource } from './useEntryFormSource';
import { type ImagePicker, useImagePicker } from './useImagePicker';
import { type DraftForm, useDraftForm } from '../useDraftForm';

export type EntryFormControl = Control<EntryFormValues, unknown, ValidEntryFormValues>;

interface EntryForm extends DraftForm<EntryFormValues, ValidEntryFormValues> {
  imagePicker: ImagePicker;
}

export function useEntryForm(source: EntryFormSource): EntryForm {
  const { id, savedEntry } = source;
  const draftForm = useDraftForm<EntryFormValues, ValidEntryFormValues>({
    draftStore: entryDraftStore,
    source,
    resolver: zodResolver(entryFormSchema),
    saveValues(transaction, values) {
      const entry = convertFormValuesToEntry(id, values, savedEntry?.startedAt);
      return savedEntry
        ? saveEntryChanges(transaction, { before: savedEntry, after: entry })
        : saveEntries(transaction, [entry]);
    },
    onSaved: () => showToast('Session saved'),
  });
  const imagePicker = useImagePicker({
    // Android can end the process while the picker is open. Startup adds the photo to this draft.
    onOpen: draftForm.saveDraft,
    onPicked: (imageKey) => draftForm.form.setValue('imageKey', imageKey),
    onClose: draftForm.updateDraft,
  });
  return { ...draftForm, imagePicker };
}
