import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button } from './Button';
import { FieldError } from './Field';

interface SubmitButtonProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  isSaving: boolean;
  hasSaveFailed?: boolean;
  onPress(): void;
}

/** A form's save button. It says why saving failed, since the invalid field may be off screen. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  label,
  isSaving,
  hasSaveFailed,
  onPress,
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { errors } = useFormState({ control });
  return (
    <>
      {Object.keys(errors).length > 0 && <FieldError message="Fix the marked fields to save." />}
      {hasSaveFailed && <FieldError message="Not saved yet. What you entered is still here." />}
      <Button label={label} isLoading={isSaving} onPress={onPress} />
    </>
  );
}
