import { millisecondsInDay } from 'date-fns/constants';
import { range as listIntegers } from 'es-toolkit/math/range';

import { type Day, type DayRange, DAYS_PER_WEEK, getWeekStart, type WeekdayIndex } from '../dates';
import { getMonthStart, listMonths } from './months';
import type { DayTotal } from './totals';

const LONG_DAY_MINUTES = 120;
const MIN_COLUMN_COUNT = 5;
const COLUMNS_PER_MONTH_LABEL = 3;

/** `outside` is a cell that only completes the grid. */
export type HeatLevel = 'outside' | 'none' | 'short' | 'long';

interface HeatMapGrid {
  /** The first day of the first column, which can precede the range. */
  startDay: Day;
  columnCount: number;
  cells: { column: number; row: number; level: HeatLevel; trainingDay: Day | undefined }[];
  /** The first day of each month that has room for a label. */
  monthLabels: { day: Day; column: number }[];
}

function getHeatLevel(total: DayTotal | undefined): HeatLevel {
  if (!total) return 'none';
  return total.totalMinutes < LONG_DAY_MINUTES ? 'short' : 'long';
}

/** Lays out the days of `range` with one column per week and one row per weekday. */
export function buildHeatMapGrid(
  range: DayRange,
  dayTotals: DayTotal[],
  weekStartsOn: WeekdayIndex,
): HeatMapGrid {
  const startDay = getWeekStart(range.startDay, weekStartsOn);
  // `Date.parse` reads a date-only string as UTC, in which all days have the same length.
  const getDayIndex = (day: Day): number =>
    (Date.parse(day) - Date.parse(startDay)) / millisecondsInDay;
  const getColumn = (index: number): number => Math.max(0, Math.floor(index / DAYS_PER_WEEK));
  const totalsByIndex = new Map(dayTotals.map((total) => [getDayIndex(total.day), total]));
  const monthStarts = listMonths(range)
    .map(getMonthStart)
    .map((day) => ({ day, column: getColumn(getDayIndex(day)) }));
  const firstMonthColumnCount = monthStarts[1]?.column ?? Infinity;
  const startIndex = getDayIndex(range.startDay);
  const endIndex = getDayIndex(range.endDay);
  const columnCount = Math.max(MIN_COLUMN_COUNT, getColumn(endIndex) + 1);

  return {
    startDay,
    columnCount,
    cells: listIntegers(columnCount * DAYS_PER_WEEK).map((index) => ({
      column: getColumn(index),
      row: index % DAYS_PER_WEEK,
      level:
        index < startIndex || index > endIndex ? 'outside' : getHeatLevel(totalsByIndex.get(index)),
      trainingDay: totalsByIndex.get(index)?.day,
    })),
    monthLabels: monthStarts.slice(firstMonthColumnCount < COLUMNS_PER_MONTH_LABEL ? 1 : 0),
  };
}
