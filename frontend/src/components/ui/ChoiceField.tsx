import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { ChoiceChips } from './ChoiceChips';
import { Field } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof ChoiceChips>,
  'label' | 'options' | 'layout'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Labelled choice chips bound to a form field, with its validation error below. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={props.label} error={error?.message}>
      <ChoiceChips {...props} value={value} onChange={onChange} />
    </Field>
  );
}
