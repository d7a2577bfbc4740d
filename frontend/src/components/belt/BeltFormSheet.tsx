import { upperFirst } from 'es-toolkit/string/upperFirst';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { Transaction } from '@/db/database';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { playHaptic } from '@/services/haptics';
import { hideToast, showToast, usePendingToastStore } from '@/store/toastStore';

import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { TextButton } from '../ui/TextButton';

export interface FormSheetControls extends SheetVisibilityProps {
  /** Shows the sheet again with its unsaved values. */
  onReopen(): void;
}

interface BeltFormSheetProps<Values extends FieldValues, Output> extends FormSheetControls {
  title: string;
  /** Completes "Save …" and "Delete …". */
  noun: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveValues(transaction: Transaction, values: Output): Promise<void>;
  onDelete?(): void;
  children: ReactNode;
}

export function BeltFormSheet<Values extends FieldValues, Output>(
  props: BeltFormSheetProps<Values, Output>,
): ReactElement {
  const { title, noun, form, saveValues, isVisible, onClose, onReopen, onDelete, children } = props;
  const { isDirty } = form.formState;
  const saveMutation = useDatabaseMutation(saveValues, {
    onSuccess() {
      playHaptic('success');
      onClose();
      // The row can be out of view, because the timeline is ordered by date.
      showToast(`${upperFirst(noun)} saved`);
    },
  });
  const discardMessage = `Unsaved ${noun} discarded`;

  // Once `form` is unmounted, Undo has no values to restore.
  useEffect(
    () => () => {
      if (usePendingToastStore.getState().pendingToast?.message === discardMessage) hideToast();
    },
    [discardMessage],
  );

  function discardChanges(): void {
    onClose();
    if (isDirty) showToast(discardMessage, { label: 'Undo', onPress: onReopen });
  }

  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={discardChanges}
      footer={
        <SubmitButton
          control={form.control}
          label={`Save ${noun}`}
          isSaving={saveMutation.isPending}
          hasSaveFailed={saveMutation.isError}
          onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
        />
      }
    >
      {children}
      {onDelete && <TextButton label={`Delete ${noun}`} color="destructive" onPress={onDelete} />}
    </Sheet>
  );
}
