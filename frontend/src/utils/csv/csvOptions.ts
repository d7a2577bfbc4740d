import type { Category, SessionType } from '@/constants/journal';

import type { Day } from '../dates';
import type { ColumnRole } from './columns';

export const DEFAULT_CATEGORY: Category = 'other';
export const DEFAULT_SESSION_TYPE: SessionType = 'class';

export type DateOrder = 'day_first' | 'month_first' | 'year_first';
export type DurationUnit = 'hours' | 'minutes' | 'seconds';
export type Meridiem = 'am' | 'pm';

/** The user's corrections and answers. An answer applies only to values that are ambiguous. */
export interface CsvOptions {
  /** Replaces the inferred role, by column index. */
  columnRoles?: Record<number, ColumnRole>;
  /** Replaces `Sport.isIncluded`, by `Sport.name`. */
  sports?: Record<string, boolean>;
  /** By written hour, 1–11. See `getMeridiem` for the default. */
  meridiems?: Record<number, Meridiem>;
  /** What the 2 of "Armbar x2" counts in a column of techniques. `drilled`, unless given. */
  techniqueCounts?: 'landed' | 'conceded' | 'drilled';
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

/** An ambiguity that `options[option]` resolves. */
export type CsvQuestion =
  | { option: 'missingDate' }
  | { option: 'dateOrder'; cellText: string; readings: DateReading[] }
  | { option: 'meridiems'; writtenMins: number[] }
  | { option: 'durationUnit'; cellText: string }
  | { option: 'techniqueCounts'; cellText: string }
  | { option: 'defaultDurationMin' }
  | { option: 'defaultCategory' };

/** What the conversion of one row needs to know about the whole file. */
export interface RowContext {
  options: CsvOptions;
  /** The orders that the date column as a whole allows. */
  dateOrders: DateOrder[];
  /** The orders that the date and promotion date columns together allow. */
  promotionDateOrders: DateOrder[];
  /** A start such as 18:30 or 07:00 shows that the file uses the 24-hour clock. */
  uses24HourClock: boolean;
  /** The file is the app's own export, whose rows are restored as written. */
  isExport: boolean;
  /** Every date is at midnight, which is how spreadsheets and databases write "no time". */
  hasOnlyMidnightTimes: boolean;
  /** The unit that the values suggest for a duration column whose header names none. */
  inferredUnit: DurationUnit | null;
  /** Called for each row that depends on an option, whether or not it is given. */
  onQuestion(question: CsvQuestion): void;
  /** Replaces `onQuestion` for the date of a promotion. */
  onPromotionQuestion(question: CsvQuestion): void;
}
