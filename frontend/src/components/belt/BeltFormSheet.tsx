import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { Transaction } from '@/db/database';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';

import { FormSheet } from '../ui/FormSheet';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';

interface BeltFormSheetProps<Values extends FieldValues, Output> extends SheetVisibilityProps {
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
  const { noun, saveValues, onDelete, children, ...sheetProps } = props;
  const saveMutation = useDatabaseMutation(saveValues, {
    onSuccess() {
      playHaptic('success');
      props.onClose();
      // The row can be out of view, because the timeline is ordered by date.
      showToast(`${upperFirst(noun)} saved`);
    },
  });

  return (
    <FormSheet
      {...sheetProps}
      submitLabel={`Save ${noun}`}
      mutation={saveMutation}
      onSubmit={props.form.handleSubmit((values) => saveMutation.mutate(values))}
    >
      {children}
      {onDelete && <TextButton label={`Delete ${noun}`} color="destructive" onPress={onDelete} />}
    </FormSheet>
  );
}
