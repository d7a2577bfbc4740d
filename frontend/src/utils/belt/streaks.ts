import { type Day, type DayRange, getWeekStart, type WeekdayIndex } from '../dates';
import type { WeekTotal } from '../stats/totals';
import { fillEmptyWeeks } from '../stats/weeks';

export interface WeekStreaks {
  currentWeekCount: number;
  bestWeekCount: number;
}

/**
 * Counts consecutive weeks with a session. `weekTotals` is sorted oldest first. An empty week
 * neither ends nor extends a streak if it contains `today` or a day of one of `breakRanges`.
 */
export function calculateWeekStreaks(
  weekTotals: WeekTotal[],
  breakRanges: DayRange[],
  today: Day,
  weekStartsOn: WeekdayIndex,
): WeekStreaks {
  const firstDay = weekTotals.find(({ weekStart }) => weekStart <= today)?.weekStart ?? today;
  const weeks = fillEmptyWeeks(weekTotals, { startDay: firstDay, endDay: today }, weekStartsOn);
  const exemptRanges = [...breakRanges, { startDay: today, endDay: today }].map((range) => ({
    ...range,
    startDay: getWeekStart(range.startDay, weekStartsOn),
  }));
  const isExempt = (weekStart: Day): boolean =>
    exemptRanges.some(({ startDay, endDay }) => startDay <= weekStart && weekStart <= endDay);

  let currentWeekCount = 0;
  let bestWeekCount = 0;
  for (const { weekStart, sessionCount } of weeks) {
    if (sessionCount > 0) currentWeekCount += 1;
    else if (!isExempt(weekStart)) currentWeekCount = 0;
    bestWeekCount = Math.max(bestWeekCount, currentWeekCount);
  }
  return { currentWeekCount, bestWeekCount };
}
