import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import { saveEntries } from '@/db/journalQueries';
import { playHaptic } from '@/services/haptics';
import { discardEntryDraft, saveEntryDraft } from '@/store/entryDraftStore';
import { showToast } from '@/store/toastStore';
import {
  convertFormValuesToEntry,
  entryFormSchema,
  type EntryFormValues,
  type ValidEntryFormValues,
} from '@/utils/journal/entryForm';

import type { EntryFormSource } from './useEntryFormSource';
import { useDatabaseMutation } from '../useDatabase';

export type EntryFormControl = Control<EntryFormValues, unknown, ValidEntryFormValues>;

interface EntryForm {
  form: UseFormReturn<EntryFormValues, unknown, ValidEntryFormValues>;
  isDraftRestored: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** Saves the draft even if nothing has changed. */
  saveDraft(): void;
  discardDraft(): void;
  submitEntry(): void;
}

/** Holds the entry form and keeps every change in a draft until the entry is saved. */
export function useEntryForm(source: EntryFormSource, onSaved: () => void): EntryForm {
  const { entryId, savedEntry, initialValues, draft } = source;
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== undefined);
  const form = useForm<EntryFormValues, unknown, ValidEntryFormValues>({
    resolver: zodResolver(entryFormSchema),
    defaultValues: draft?.values ?? initialValues,
  });

  const saveMutation = useDatabaseMutation(
    (transaction, values: ValidEntryFormValues) =>
      saveEntries(transaction, [convertFormValuesToEntry(entryId, values, savedEntry?.startedAt)]),
    {
      onSuccess() {
        discardEntryDraft(entryId);
        playHaptic('success');
        showToast('Session saved');
        onSaved();
      },
    },
  );

  function saveDraft(): void {
    saveEntryDraft({ entryId, isNew: savedEntry === null, values: form.getValues() });
  }

  const updateDraft = useEffectEvent(() => {
    const isUnchanged = JSON.stringify(form.getValues()) === JSON.stringify(initialValues);
    if (isUnchanged || saveMutation.isSuccess) discardEntryDraft(entryId);
    else saveDraft();
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => updateDraft() }),
    [form],
  );

  return {
    form,
    isDraftRestored,
    isSaving: saveMutation.isPending,
    hasSaveFailed: saveMutation.isError,
    saveDraft,
    discardDraft() {
      form.reset(initialValues);
      discardEntryDraft(entryId);
      setIsDraftRestored(false);
    },
    submitEntry: form.handleSubmit((values) => saveMutation.mutate(values)),
  };
}
