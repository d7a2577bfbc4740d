import type { Category } from '@/constants/journal';

import type { Day } from '../dates';

export const DEFAULT_CATEGORY: Category = 'other';

export type DateOrder = 'day_first' | 'month_first' | 'year_first';
export type DurationUnit = 'hours' | 'minutes' | 'seconds';

/** The user's answers. Each applies only where the file itself leaves the value open. */
export interface CsvOptions {
  /** What to do with a session that has no date. It is skipped, unless given. */
  missingDate?: 'same_as_above' | 'skip';
  dateOrder?: DateOrder;
  durationUnit?: DurationUnit;
  /** Null skips the rows that have no duration. */
  defaultDurationMin?: number | null;
  /** `DEFAULT_CATEGORY`, unless given. */
  defaultCategory?: Category;
}

export interface DateReading {
  order: DateOrder;
  day: Day;
}

/** Something that the file leaves open, named after the option that answers it. */
export type CsvQuestion =
  | { option: 'missingDate' }
  | { option: 'dateOrder'; cellText: string; readings: DateReading[] }
  | { option: 'durationUnit'; cellText: string }
  | { option: 'defaultDurationMin' }
  | { option: 'defaultCategory' };

/** What the conversion of one row needs to know about the whole file. */
export interface RowContext {
  options: CsvOptions;
  /** The orders that the date column as a whole allows. */
  dateOrders: DateOrder[];
  /** Every date is at midnight, which is how spreadsheets and databases write "no time". */
  hasOnlyMidnightTimes: boolean;
  /** The unit that the values suggest for a duration column whose header names none. */
  inferredUnit: DurationUnit | null;
  /** Called for each row that depends on an option, whether or not it is given. */
  onQuestion(question: CsvQuestion): void;
}
