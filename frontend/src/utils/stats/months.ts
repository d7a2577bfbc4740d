import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDay, type Day, type DayRange, getLocalDay } from '../dates';

/** A calendar month, `yyyy-MM`. Months compare correctly as text. */
export type Month = string;

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function getMonthStart(month: Month): Day {
  return `${month}-01`;
}

export function addMonthsToMonth(month: Month, monthCount: number): Month {
  return getMonth(getLocalDay(addMonths(parseISO(month), monthCount)));
}

export function getMonthRange(month: Month): DayRange {
  const nextMonthStart = getMonthStart(addMonthsToMonth(month, 1));
  return { startDay: getMonthStart(month), endDay: addDaysToDay(nextMonthStart, -1) };
}

/** Returns the months that overlap the range, oldest first. */
export function listMonths({ startDay, endDay }: DayRange): Month[] {
  const months: Month[] = [];
  for (let month = getMonth(startDay); month <= endDay; month = addMonthsToMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

/** Returns the first day of the `monthCount` months that end with the month of `endDay`. */
export function getStartOfLastMonths(endDay: Day, monthCount: number): Day {
  return getMonthStart(addMonthsToMonth(getMonth(endDay), 1 - monthCount));
}
