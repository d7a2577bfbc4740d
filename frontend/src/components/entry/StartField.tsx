import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import { useToday } from '@/hooks/useToday';
import { getLatestEntryDay } from '@/utils/journal/entryForm';

import { DateTimeField } from '../ui/DateTimeField';

export function StartField({ control }: { control: EntryFormControl }): ReactElement {
  const today = useToday();
  const day = useController({ control, name: 'day' });
  const time = useController({ control, name: 'time' });
  return (
    <DateTimeField
      day={{
        value: day.field.value,
        onChange: day.field.onChange,
        maximum: getLatestEntryDay(today),
      }}
      time={{ value: time.field.value, onChange: time.field.onChange }}
      error={day.fieldState.error?.message}
    />
  );
}
