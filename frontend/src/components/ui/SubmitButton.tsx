import { type ReactElement, use, useEffect, useEffectEvent } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button } from './Button';
import { FieldError } from './Field';
import { ScrollToErrorContext } from './fieldContexts';

interface SubmitButtonProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  isSaving: boolean;
  hasSaveFailed?: boolean;
  onPress(): void;
}

/** A form's save button. It shows the save error and scrolls the form to the first error. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  label,
  isSaving,
  hasSaveFailed,
  onPress,
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { errors, submitCount } = useFormState({ control });
  const scrollToFirstError = use(ScrollToErrorContext);
  const handleSubmitted = useEffectEvent(() => scrollToFirstError?.());

  useEffect(() => {
    if (submitCount > 0) handleSubmitted();
  }, [submitCount]);

  return (
    <>
      {Object.keys(errors).length > 0 && <FieldError message="Fix the marked fields to save." />}
      {hasSaveFailed && <FieldError message="Not saved yet. What you entered is still here." />}
      <Button label={label} isLoading={isSaving} onPress={onPress} />
    </>
  );
}
