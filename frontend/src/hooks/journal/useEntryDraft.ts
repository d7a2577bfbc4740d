import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { discardEntryDraft, saveEntryDraft } from '@/store/entryDraftStore';
import { showToast } from '@/store/toastStore';
import type { EntryFormValues, ValidEntryFormValues } from '@/utils/journal/entryForm';

import type { EntryFormSource } from './useEntryFormSource';

interface EntryDraftControls {
  isDraftRestored: boolean;
  /** Saves the draft even if nothing has changed. */
  saveDraft(): void;
  /** Saves the draft, or removes it if nothing has changed. */
  updateDraft(): void;
  /** Resets the form and offers Undo. */
  discardDraft(): void;
}

/** Keeps every change to `form` in a draft until `isEntrySaved`. */
export function useEntryDraft(
  form: UseFormReturn<EntryFormValues, unknown, ValidEntryFormValues>,
  { entryId, savedEntry, initialValues, draftValues }: EntryFormSource,
  isEntrySaved: boolean,
): EntryDraftControls {
  const [isDraftRestored, setIsDraftRestored] = useState(draftValues !== undefined);

  function saveDraft(values = form.getValues()): void {
    saveEntryDraft({ entryId, isNew: savedEntry === null, initialValues, values });
  }

  function updateDraft(): void {
    if (isEntrySaved || isEqual(form.getValues(), initialValues)) discardEntryDraft(entryId);
    else saveDraft();
  }

  function restoreDraft(values: EntryFormValues): void {
    // The form may have closed since, and then no longer reports changes.
    saveDraft(values);
    form.reset(values);
    setIsDraftRestored(true);
  }

  function discardDraft(): void {
    const values = form.getValues();
    form.reset(initialValues);
    discardEntryDraft(entryId);
    setIsDraftRestored(false);
    showToast('Draft discarded', { label: 'Undo', onPress: () => restoreDraft(values) });
  }

  const handleChange = useEffectEvent(updateDraft);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [form],
  );

  return { isDraftRestored, saveDraft, updateDraft, discardDraft };
}
