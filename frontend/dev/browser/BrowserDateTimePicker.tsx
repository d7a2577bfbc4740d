import { COLORS } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/types/dateTimePicker';
import { getLocalDay, getLocalTime } from '@/utils/dates';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

const INPUT_STYLE = {
  minHeight: 48,
  padding: '0 14px',
  border: `2px solid ${COLORS.brandBorder}`,
  borderRadius: 14,
  background: COLORS.card,
  color: COLORS.foreground,
  colorScheme: 'dark',
};

export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = { date: getLocalDay(value), time: getLocalTime(value) };

  function handleChange(text: string): void {
    if (text === '') return;
    onChange(parseISO(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`));
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={parts[mode]}
      max={maximumDate ? getLocalDay(maximumDate) : '9999-12-31'}
      style={INPUT_STYLE}
      onChange={({ target }) => handleChange(target.value)}
    />
  );
}
