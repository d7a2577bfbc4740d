import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { formatDay, formatShortDay } from '../dateFormat';
import {
  countDays,
  type Day,
  type DayRange,
  DAYS_PER_WEEK,
  getLocalDay,
  addDaysToDay,
} from '../dates';

export const STATS_PERIODS = ['4_weeks', '3_months', '12_months', 'all_time'] as const;
export type StatsPeriod = (typeof STATS_PERIODS)[number];
export type PeriodRanges = Record<StatsPeriod, DayRange>;

export const STATS_PERIOD_LABELS: Record<StatsPeriod, string> = {
  '4_weeks': '4 weeks',
  '3_months': '3 months',
  '12_months': '12 months',
  all_time: 'All time',
};

function getMonthRangeStart(endDay: Day, monthCount: number): Day {
  return addDaysToDay(getLocalDay(subMonths(parseISO(endDay), monthCount)), 1);
}

function getRangeStart(period: StatsPeriod, endDay: Day, firstEntryDay: Day): Day {
  switch (period) {
    case '4_weeks':
      return addDaysToDay(endDay, 1 - 4 * DAYS_PER_WEEK);
    case '3_months':
      return getMonthRangeStart(endDay, 3);
    case '12_months':
      return getMonthRangeStart(endDay, 12);
    case 'all_time':
      return firstEntryDay < endDay ? firstEntryDay : endDay;
  }
}

/** The range ends on `today`, or one day later if `journalSpan` ends after `today`. */
export function resolveStatsRange(
  period: StatsPeriod,
  today: Day,
  journalSpan: DayRange,
): DayRange {
  const endDay = journalSpan.endDay > today ? addDaysToDay(today, 1) : today;
  return { startDay: getRangeStart(period, endDay, journalSpan.startDay), endDay };
}

/** A range that starts before `journalSpan` would understate the sessions per week. */
export function getDefaultPeriod(today: Day, journalSpan: DayRange): StatsPeriod {
  return journalSpan.startDay <= getMonthRangeStart(today, 3) ? '3_months' : 'all_time';
}

/** Returns `all_time` if `text` is not a period. */
export function parseStatsPeriod(text: string | undefined): StatsPeriod {
  return STATS_PERIODS.find((period) => period === text) ?? 'all_time';
}

/** Returns the range of equal length that ends on the day before `range` starts. */
export function getPreviousRange(range: DayRange): DayRange {
  return {
    startDay: addDaysToDay(range.startDay, -countDays(range)),
    endDay: addDaysToDay(range.startDay, -1),
  };
}

/** Returns the days that are in both `first` and `second`, which must overlap. */
export function intersectRanges(first: DayRange, second: DayRange): DayRange {
  return {
    startDay: first.startDay > second.startDay ? first.startDay : second.startDay,
    endDay: first.endDay < second.endDay ? first.endDay : second.endDay,
  };
}

/** "4 Jan – 10 Jan 2027". Unlike `formatDayRange`, it always gives the year of `endDay`. */
export function formatRangeWithYear({ startDay, endDay }: DayRange): string {
  const endText = formatDay(endDay, 'dayMonthYear');
  return startDay === endDay ? endText : `${formatShortDay(startDay, endDay)} – ${endText}`;
}
