import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { saveEntries, saveEntryChanges } from '@/db/journal/journalQueries';
import { playHaptic } from '@/services/haptics';
import { discardEntryDraft } from '@/store/entryDraftStore';
import { showToast } from '@/store/toastStore';
import {
  convertFormValuesToEntry,
  entryFormSchema,
  type EntryFormValues,
  type ValidEntryFormValues,
} from '@/utils/journal/entryForm';

import { useEntryDraft } from './useEntryDraft';
import type { EntryFormSource } from './useEntryFormSource';
import { type ImagePicker, useImagePicker } from './useImagePicker';
import { useDatabaseMutation } from '../useDatabase';

export type EntryFormControl = Control<EntryFormValues, unknown, ValidEntryFormValues>;

interface EntryForm {
  control: EntryFormControl;
  imagePicker: ImagePicker;
  isDraftRestored: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  discardDraft(): void;
  submitEntry(): void;
}

export function useEntryForm(source: EntryFormSource, onSaved: () => void): EntryForm {
  const { entryId, savedEntry, initialValues, draftValues } = source;
  const form = useForm<EntryFormValues, unknown, ValidEntryFormValues>({
    resolver: zodResolver(entryFormSchema),
    defaultValues: draftValues ?? initialValues,
  });

  const saveMutation = useDatabaseMutation(
    (transaction, values: ValidEntryFormValues) => {
      const entry = convertFormValuesToEntry(entryId, values, savedEntry?.startedAt);
      return savedEntry
        ? saveEntryChanges(transaction, { before: savedEntry, after: entry })
        : saveEntries(transaction, [entry]);
    },
    {
      onSuccess() {
        discardEntryDraft(entryId);
        playHaptic('success');
        showToast('Session saved');
        onSaved();
      },
    },
  );
  const draft = useEntryDraft(form, source, saveMutation.isSuccess);
  const imagePicker = useImagePicker({
    // Android can end the process while the picker is open. Startup adds the photo to this draft.
    onOpen: draft.saveDraft,
    onPicked: (imageKey) => form.setValue('imageKey', imageKey),
    onClose: draft.updateDraft,
  });

  return {
    control: form.control,
    imagePicker,
    isDraftRestored: draft.isDraftRestored,
    isSaving: saveMutation.isPending,
    hasSaveFailed: saveMutation.isError,
    discardDraft: draft.discardDraft,
    submitEntry: form.handleSubmit((values) => saveMutation.mutate(values)),
  };
}
