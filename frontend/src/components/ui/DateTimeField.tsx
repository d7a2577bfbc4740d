import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useToday } from '@/hooks/useToday';
import { useServices } from '@/services/servicesContext';
import type { DateTimePickerProps } from '@/services/types/dateTimePicker';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatClockTime, formatDay, formatShortDay } from '@/utils/dateFormat';
import { type ClockTime, type Day, getLocalDay, getLocalTime } from '@/utils/dates';

import { Field } from './Field';
import { PickerButton } from './PickerButton';

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeFieldProps {
  label?: string;
  error?: string;
  /** Its `label` replaces "Date" for screen readers, in a form with several dates. */
  day?: { value: Day | null; onChange(day: Day): void; maximum?: Day; label?: string };
  time?: { value: ClockTime; onChange(time: ClockTime): void };
}

function formatSelectedDay(day: Day | null, today: Day): string {
  if (day === null) return 'Choose a date';
  const weekday = day === today ? 'Today' : formatDay(day, 'weekdayShort');
  return `${weekday}, ${formatShortDay(day, today)}`;
}

/** Buttons for a day, a time or both, which open the platform's picker. */
export function DateTimeField({ label, error, day, time }: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  const pickerProps = {
    value: parseISO(`${day?.value ?? today}T${time?.value ?? '12:00'}`),
    weekStartsOn,
    onClose: () => setOpenMode(null),
  };

  return (
    <Field label={label} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {day && (
          <PickerButton
            label={day.label ?? 'Date'}
            icon="calendar-outline"
            valueText={formatSelectedDay(day.value, today)}
            onPress={() => togglePicker('date')}
          />
        )}
        {time && (
          <PickerButton
            label="Time"
            icon="time-outline"
            valueText={formatClockTime(time.value)}
            onPress={() => togglePicker('time')}
          />
        )}
      </View>
      {day && openMode === 'date' && (
        <DateTimePicker
          {...pickerProps}
          mode="date"
          maximumDate={day.maximum ? endOfDay(parseISO(day.maximum)) : undefined}
          onChange={(date) => day.onChange(getLocalDay(date))}
        />
      )}
      {time && openMode === 'time' && (
        <DateTimePicker
          {...pickerProps}
          mode="time"
          onChange={(date) => time.onChange(getLocalTime(date))}
        />
      )}
    </Field>
  );
}
