import type { WeekdayIndex } from '@/utils/dates';

/** The picker is open while it is mounted: inline on iOS, as a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  weekStartsOn: WeekdayIndex;
  onChange(value: Date): void;
  onClose(): void;
}
