import type { ColumnRole } from '@/constants/csv';
import type { Category, SessionType } from '@/constants/journal';

import type { Day } from '../dates';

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
  /** The meaning of the 2 in "Armbar x2" in a `techniques` column. Defaults to `drilled`. */
  techniqueCounts?: 'landed' | 'conceded' | 'drilled';
  /** Applies to a row that has a session and no date. Defaults to `skip`. */
  missingDate?: 'same_as_above' | 'skip';
  dateOrder?: DateOrder;
  durationUnit?: DurationUnit;
  /** Null skips the rows that have no duration. */
  defaultDurationMin?: number | null;
  /** Defaults to `DEFAULT_CATEGORY`. */
  defaultCategory?: Category;
}

/** An ambiguity that `options[option]` resolves. */
export type CsvQuestion =
  | { option: 'missingDate' }
  | { option: 'dateOrder'; cellText: string; readings: { order: DateOrder; day: Day }[] }
  | { option: 'meridiems'; writtenMinutes: number[] }
  | { option: 'durationUnit'; cellText: string }
  | { option: 'techniqueCounts'; cellText: string }
  | { option: 'defaultDurationMin' }
  | { option: 'defaultCategory' };

/** The options and the file-level formats with which each row is converted. */
export interface RowContext {
  options: CsvOptions;
  /** The orders that fit every numeric date of the column. */
  dateOrders: DateOrder[];
  /** True if a start such as 18:30 or 07:00 occurs, so that 6:30 is unambiguous. */
  uses24HourClock: boolean;
  /** True if every time in the date column is 00:00, which then means "no time". */
  hasOnlyMidnightTimes: boolean;
  /** True for the output of `formatJournalCsv`, whose rows are restored as written. */
  isExport: boolean;
  /** Called for each row that depends on `options[question.option]`, even if that is set. */
  onQuestion(question: CsvQuestion): void;
}
