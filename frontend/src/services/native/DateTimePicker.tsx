import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { COLORS } from '@/constants/theme';

import type { DateTimePickerProps } from '../types/dateTimePicker';

function IosPicker({ mode, value, maximumDate, onChange }: DateTimePickerProps): ReactElement {
  return (
    <InlinePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      themeVariant="dark"
      accentColor={COLORS.brand}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Uses the imperative API, because the component reopens its dialog on every render. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, value, maximumDate, weekStartsOn, onChange, onClose } = props;

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      firstDayOfWeek: weekStartsOn,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
