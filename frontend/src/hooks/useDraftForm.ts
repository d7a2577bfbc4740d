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
import {
  discardCoachDraft,
  type DraftChanges,
  findCoachDraft,
  saveCoachDraft,
} from '@/store/coachDraftStore';
import { showToast } from '@/store/toastStore';

import type { FormSource } from './coach/useFormSource';
import { useCloseScreen } from './useCloseScreen';
import { useDatabaseMutation } from './useDatabase';

interface DraftFormOptions<Values extends FieldValues, Output> {
  source: FormSource<NoInfer<Values & DefaultValues<Values>>>;
  resolver: Resolver<Values, unknown, Output>;
  /** Sync can change the record while the form is open, so write only the edited fields. */
  saveValues(transaction: Transaction, values: Output): Promise<void>;
  onSaved?(values: Output): void;
}

export interface DraftForm<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  isDraftRestored: boolean;
  isSaving: boolean;
  /** The failure of the last save, until the next edit. */
  saveError: Error | null;
  discardDraft(): void;
  submitForm(): void;
}

/** Holds a form, keeps every change in a draft until it is saved, and then closes the screen. */
export function useDraftForm<Values extends FieldValues, Output>({
  source: { draftKey, initialValues },
  resolver,
  saveValues,
  onSaved,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const closeScreen = useCloseScreen();
  const [restoredChanges, setRestoredChanges] = useState(() => findCoachDraft(draftKey));
  const form = useForm<Values, unknown, Output>({
    resolver,
    defaultValues: { ...initialValues, ...restoredChanges },
  });

  const saveMutation = useDatabaseMutation(saveValues, {
    onSuccess(_result, values) {
      discardCoachDraft(draftKey);
      playHaptic('success');
      closeScreen();
      onSaved?.(values);
    },
    // The form shows `saveError` beside its button instead of a toast.
    onError: undefined,
  });

  const updateDraft = useEffectEvent(() => {
    if (saveMutation.isError) saveMutation.reset();
    const changedEntries = Object.entries(form.getValues()).filter(
      ([name, value]) => !isEqual(value, initialValues[name]),
    );
    if (changedEntries.length === 0 || saveMutation.isSuccess) discardCoachDraft(draftKey);
    else saveCoachDraft(draftKey, Object.fromEntries(changedEntries));
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => updateDraft() }),
    [form],
  );

  function restoreDraft(changes: DraftChanges): void {
    // The form may have closed since, and then no longer reports changes.
    saveCoachDraft(draftKey, changes);
    form.reset({ ...initialValues, ...changes });
    setRestoredChanges(changes);
  }

  function discardDraft(): void {
    const changes = findCoachDraft(draftKey);
    form.reset(initialValues);
    discardCoachDraft(draftKey);
    setRestoredChanges(undefined);
    if (changes) {
      showToast('Draft discarded', { label: 'Undo', onPress: () => restoreDraft(changes) });
    }
  }

  return {
    form,
    isDraftRestored: restoredChanges !== undefined,
    isSaving: saveMutation.isPending,
    saveError: saveMutation.error,
    discardDraft,
    submitForm: form.handleSubmit((values) => saveMutation.mutate(values)),
  };
}
