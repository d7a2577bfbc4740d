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

export interface WeekStreaks {
  currentWeekCount: number;
  bestWeekCount: number;
}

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
        totalsByWeekStart.get(weekStart) ?? { weekStart, sessionCount: 0, totalMin: 0 },
    );
}

/**
 * Counts consecutive weeks with a session. `weekTotals` is sorted oldest first. The week of `today`
 * is unfinished, so it can extend the current streak but does not break it.
 */
export function calculateWeekStreaks(
  weekTotals: WeekTotal[],
  today: Day,
  weekStartsOn: WeekdayIndex,
): WeekStreaks {
  const startDay = weekTotals.find(({ weekStart }) => weekStart <= today)?.weekStart ?? today;
  const weeks = fillEmptyWeeks(weekTotals, { startDay, endDay: today }, weekStartsOn);
  if (weeks.at(-1)?.sessionCount === 0) weeks.pop();

  let currentWeekCount = 0;
  let bestWeekCount = 0;
  for (const { sessionCount } of weeks) {
    currentWeekCount = sessionCount > 0 ? currentWeekCount + 1 : 0;
    bestWeekCount = Math.max(bestWeekCount, currentWeekCount);
  }
  return { currentWeekCount, bestWeekCount };
}

/** Returns the first day of the `weekCount` weeks that end with the week of `endDay`. */
export function getStartOfLastWeeks(
  endDay: Day,
  weekCount: number,
  weekStartsOn: WeekdayIndex,
): Day {
  return addDaysToDay(getWeekStart(endDay, weekStartsOn), (1 - weekCount) * DAYS_PER_WEEK);
}
