import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { Transaction } from '@/db/database';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';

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
    },
  });

  function discardChanges(): void {
    onClose();
    if (isDirty) showToast(`Unsaved ${noun} discarded`, { label: 'Undo', onPress: onReopen });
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
