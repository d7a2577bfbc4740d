import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { WEEKDAYS } from '@/constants/coach';
import type { SlotFormControl } from '@/hooks/coach/useSlotForm';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatWeekday, getWeekdayOffset } from '@/utils/coach/classTimes';

import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';

interface WeekdaysFieldProps {
  control: SlotFormControl;
  /** A new class can take several weekdays. */
  isNew: boolean;
}

export function WeekdaysField({ control, isNew }: WeekdaysFieldProps): ReactElement {
  const weekStartsOn = useWeekStartsOn();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'weekdays' });
  const orderedWeekdays = [...WEEKDAYS].sort(
    (first, second) =>
      getWeekdayOffset(first, weekStartsOn) - getWeekdayOffset(second, weekStartsOn),
  );

  function selectWeekday(weekday: number): void {
    if (!isNew) onChange([weekday]);
    else if (value.includes(weekday)) onChange(value.filter((other) => other !== weekday));
    else onChange([...value, weekday]);
  }

  return (
    <Field label="Every week on" error={error?.message}>
      <View
        role={isNew ? 'group' : 'radiogroup'}
        aria-label="Weekdays"
        className="flex-row flex-wrap gap-1.5"
      >
        {orderedWeekdays.map((weekday) => (
          <Chip
            key={weekday}
            role={isNew ? 'checkbox' : 'radio'}
            label={formatWeekday(weekday, 'weekdayShort')}
            accessibleLabel={formatWeekday(weekday, 'weekdayLong')}
            isSelected={value.includes(weekday)}
            isDense
            className="grow"
            onPress={() => selectWeekday(weekday)}
          />
        ))}
      </View>
    </Field>
  );
}
