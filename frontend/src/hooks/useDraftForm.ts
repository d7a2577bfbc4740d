import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import type { Transaction } from '@/db/database';
import { playHaptic } from '@/services/haptics';
import type { Draft, DraftStore } from '@/store/draftStore';
import { showUndoToast } from '@/store/toastStore';
import { pickChanges } from '@/utils/objects';

import { useCloseScreen } from './useCloseScreen';
import { useDatabaseMutation } from './useDatabase';
import type { FormSource } from './useFormSource';

interface DraftFormOptions<Values extends FieldValues, Output> {
  draftStore: DraftStore;
  source: FormSource<NoInfer<Values & DefaultValues<Values>>>;
  resolver: Resolver<Values, unknown, Output>;
  /** Sync can change the record while the form is open, so write only the edited fields. */
  saveValues(transaction: Transaction, values: Output): Promise<void>;
  /** Replaces the closing of the screen after a save. */
  closeForm?(): void;
  onSaved?(values: Output): void;
}

export interface DraftForm<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  restoredDraft: Draft | undefined;
  isSaving: boolean;
  /** The failure of the last save, until the next edit. */
  saveError: Error | null;
  /** Saves the draft even if no value has changed. */
  saveDraft(): void;
  /** Saves the draft, or removes it if no value has changed. */
  updateDraft(): void;
  /** Resets the form and offers Undo. */
  discardDraft(): void;
  submitForm(): void;
}

/** Ignores a field of `draft` that `initialValues` lacks or holds with another type. */
export function applyDraft<Values extends FieldValues>(
  initialValues: Values,
  draft: Draft = {},
): Values {
  const validFields = pickBy(draft, (value, name) => {
    const initialValue: unknown = initialValues[name];
    if (Array.isArray(initialValue)) return Array.isArray(value);
    if (initialValue === undefined) return false;
    return value === null || initialValue === null || typeof value === typeof initialValue;
  });
  return { ...initialValues, ...validFields };
}

/** Holds a form, keeps every change in a draft until it is saved, and then closes the screen. */
export function useDraftForm<Values extends FieldValues, Output>({
  draftStore,
  source: { draftKey, initialValues, isNew },
  resolver,
  saveValues,
  closeForm,
  onSaved,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const closeScreen = useCloseScreen();
  const [restoredDraft, setRestoredDraft] = useState(() => draftStore.getDrafts()[draftKey]);
  const form = useForm<Values, unknown, Output>({
    resolver,
    defaultValues: applyDraft(initialValues, restoredDraft),
  });

  const saveMutation = useDatabaseMutation(saveValues, {
    onSuccess(_result, values) {
      draftStore.discardDraft(draftKey);
      playHaptic('success');
      (closeForm ?? closeScreen)();
      onSaved?.(values);
    },
    // The form shows `saveError` beside its button instead of a toast.
    onError: undefined,
  });

  function saveDraft(): void {
    const values = form.getValues();
    // A new record's `initialValues` depend on the current date, so its draft keeps every value.
    draftStore.saveDraft(
      draftKey,
      isNew ? values : pickChanges<Values>({ before: initialValues, after: values }),
    );
  }

  function updateDraft(): void {
    const isUnchanged = isEqual(form.getValues(), initialValues);
    if (isUnchanged || saveMutation.isSuccess) draftStore.discardDraft(draftKey);
    else saveDraft();
  }

  const handleChange = useEffectEvent(() => {
    if (saveMutation.isError) saveMutation.reset();
    updateDraft();
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [form],
  );

  function restoreDraft(draft: Draft): void {
    // An unmounted form no longer calls `handleChange`.
    draftStore.saveDraft(draftKey, draft);
    form.reset(applyDraft(initialValues, draft));
    setRestoredDraft(draft);
  }

  function discardDraft(): void {
    const draft = draftStore.getDrafts()[draftKey];
    form.reset(initialValues);
    draftStore.discardDraft(draftKey);
    setRestoredDraft(undefined);
    if (draft) showUndoToast('Draft discarded', () => restoreDraft(draft));
  }

  return {
    form,
    restoredDraft,
    isSaving: saveMutation.isPending,
    saveError: saveMutation.error,
    saveDraft,
    updateDraft,
    discardDraft,
    submitForm: form.handleSubmit((values) => saveMutation.mutate(values)),
  };
}
