import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { parseISO } from 'date-fns/parseISO';

import {
  addDaysToDay,
  type Day,
  type DayRange,
  DAYS_PER_WEEK,
  getLocalDay,
  getWeekStart,
  type WeekdayIndex,
} from '../dates';
import type { WeekTotal } from './totals';

/** Returns a total for every week that overlaps `range`, with zeros for weeks without sessions. */
export function fillEmptyWeeks(
  weekTotals: WeekTotal[],
  range: DayRange,
  weekStartsOn: WeekdayIndex,
): WeekTotal[] {
  const totalsByWeekStart = new Map(weekTotals.map((total) => [total.weekStart, total]));
  const interval = { start: parseISO(range.startDay), end: parseISO(range.endDay) };
  return eachWeekOfInterval(interval, { weekStartsOn })
    .map(getLocalDay)
    .map(
      (weekStart) =>
        totalsByWeekStart.get(weekStart) ?? { weekStart, sessionCount: 0, totalMinutes: 0 },
    );
}

/** Returns the first day of the `weekCount` weeks that end with the week of `endDay`. */
export function getStartOfLastWeeks(
  endDay: Day,
  weekCount: number,
  weekStartsOn: WeekdayIndex,
): Day {
  return addDaysToDay(getWeekStart(endDay, weekStartsOn), (1 - weekCount) * DAYS_PER_WEEK);
}
