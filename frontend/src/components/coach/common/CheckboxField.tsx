import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';

interface CheckboxFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
  title: string;
  subtitle?: string;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: CheckboxFieldProps<Values, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Card className="px-4 py-2">
      <CheckRow {...props} role="checkbox" isChecked={value} onPress={() => onChange(!value)} />
    </Card>
  );
}
