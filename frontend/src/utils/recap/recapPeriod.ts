import { monthsInYear } from 'date-fns/constants';

import { formatDay } from '../dateFormat';
import type { Day, DayRange } from '../dates';
import {
  addMonthsToMonth,
  getMonth,
  getMonthRange,
  getMonthStart,
  type Month,
} from '../stats/months';

const MONTH_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;
const YEAR_PATTERN = /^[12]\d{3}$/;

/** `month` itself, or the calendar year that contains it. */
export interface RecapPeriod {
  unit: 'month' | 'year';
  month: Month;
}

/** Parses `2026-12` or `2026`. Any other `text` selects the month of `today`. */
export function parseRecapPeriod(text: string | undefined, today: Day): RecapPeriod {
  if (text && YEAR_PATTERN.test(text)) return { unit: 'year', month: `${text}-01` };
  return { unit: 'month', month: text && MONTH_PATTERN.test(text) ? text : getMonth(today) };
}

/** The inverse of `parseRecapPeriod`. */
export function serializeRecapPeriod({ unit, month }: RecapPeriod): string {
  return unit === 'month' ? month : month.slice(0, 4);
}

/** "December 2026", "2026". */
export function formatRecapPeriod(period: RecapPeriod): string {
  if (period.unit === 'year') return serializeRecapPeriod(period);
  return formatDay(getMonthStart(period.month), 'monthYear');
}

export function getRecapRange(period: RecapPeriod): DayRange {
  if (period.unit === 'month') return getMonthRange(period.month);
  const year = serializeRecapPeriod(period);
  return { startDay: `${year}-01-01`, endDay: `${year}-12-31` };
}

/** Limits the resulting `month` to that of `today`, so that a change of `unit` stays in the past. */
export function addRecapPeriods(
  { unit, month }: RecapPeriod,
  count: number,
  today: Day,
): RecapPeriod {
  const newMonth = addMonthsToMonth(month, unit === 'month' ? count : count * monthsInYear);
  return { unit, month: newMonth < getMonth(today) ? newMonth : getMonth(today) };
}
