import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Banner } from './Banner';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { SubmitButton } from './SubmitButton';

export interface SheetSubmitProps extends SheetVisibilityProps {
  submitLabel: string;
  /** The write that submitting starts. */
  mutation?: { isPending: boolean; isError: boolean; reset(): void };
  onHidden?(): void;
}

interface FormSheetProps<Values extends FieldValues, Output> extends SheetSubmitProps {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit(): void;
  children: ReactNode;
}

/** A sheet that does not close on a changed `form` until the user saves or discards the changes. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  mutation,
  onSubmit,
  onClose,
  onHidden,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const [isCloseRequested, setIsCloseRequested] = useState(false);

  function handleHidden(): void {
    form.reset();
    mutation?.reset();
    setIsCloseRequested(false);
    onHidden?.();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty ? () => setIsCloseRequested(true) : onClose}
      onHidden={handleHidden}
      footer={
        <>
          {isDirty && isCloseRequested && (
            <Banner
              icon="alert-circle"
              message="You haven’t saved this."
              action={{ label: 'Discard', onPress: onClose }}
            />
          )}
          <SubmitButton
            control={form.control}
            label={submitLabel}
            isSaving={mutation?.isPending ?? false}
            hasSaveFailed={mutation?.isError}
            onPress={onSubmit}
          />
        </>
      }
    />
  );
}
