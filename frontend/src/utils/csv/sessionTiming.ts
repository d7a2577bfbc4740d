import { minutesInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import { EARLIEST_DAY } from '@/constants/limits';

import {
  type ClockTime,
  countDays,
  type Day,
  formatMinuteOfDay,
  getLocalDay,
  getLocalTime,
} from '../dates';
import { isPlaceholder, normalizeCell } from './cellText';
import { type Cell, filterCells, findCell } from './columns';
import { CsvRowError, quoteCell } from './csvErrors';
import type { RowContext } from './csvOptions';
import { createDateError, resolveDay, splitDateCell } from './dateCell';
import { hasDurationUnit, readDurationMin } from './durationCell';
import {
  getMeridiem,
  NOON_MINUTES,
  parseUtcOffset,
  splitTimeCell,
  type TimeCell,
} from './timeCell';

interface SessionStart {
  day: Day;
  time: ClockTime;
  /** `±HH:mm`. Null selects the device's time zone. */
  utcOffset: string | null;
}

export interface SessionTiming extends SessionStart {
  /** Every start that the row can mean: none without a time, and two without AM or PM. */
  statedTimes: ClockTime[];
  durationMin: number | null;
  /** The cells whose content the other fields do not hold, such as the time "Evening". */
  unusedCells: Cell[];
}

interface SessionEnd {
  minuteOfDay: number;
  isAmbiguous: boolean;
}

interface DateTimeCell extends TimeCell {
  cell: Cell;
  day: Day | null;
}

/** Reads a cell that holds a date, a time or both, optionally followed by a duration. */
function readDateTimeCell(cell: Cell, context: RowContext): DateTimeCell {
  const dateCell = splitDateCell(cell.text);
  const isDateColumn = cell.column.role === 'date';
  if (isDateColumn && !dateCell) throw createDateError(cell.text);
  const timeText = dateCell?.remainder ?? normalizeCell(cell.text);
  const timeCell = splitTimeCell(isDateColumn && context.hasOnlyMidnightTimes ? '' : timeText);
  if (isDateColumn && (timeText.includes('total') || splitDateCell(timeText.replace(/^to /, '')))) {
    throw new CsvRowError(`${quoteCell(cell.text)} isn’t the date of one session`);
  }
  return { cell, day: dateCell && resolveDay(dateCell, cell.text, context), ...timeCell };
}

/** Reads the offset from the start itself, from a header such as "Start (UTC)" or from `cell`. */
function readUtcOffset(start: DateTimeCell, cell: Cell | undefined): string | null {
  if (start.utcOffset) return start.utcOffset;
  if (start.startMin !== null && /(utc|gmt)\)?$/i.test(start.cell.column.header)) return 'Z';
  if (!cell) return null;
  const utcOffset = parseUtcOffset(normalizeCell(cell.text));
  if (!utcOffset) throw new CsvRowError(`${quoteCell(cell.text)} isn’t an offset like UTC+01:00`);
  return utcOffset;
}

/** Returns the possible starts, the chosen one first. An AM/PM cell or the end can leave one. */
function listStartMins(
  start: TimeCell,
  end: SessionEnd | null,
  meridiemText: string,
  context: RowContext,
): number[] {
  const { startMin, isStartAmbiguous } = start;
  if (startMin === null) return [];
  const afternoonMin = (startMin % NOON_MINUTES) + NOON_MINUTES;
  if (/^p/i.test(meridiemText)) return [afternoonMin];
  if (!isStartAmbiguous || /^a/i.test(meridiemText)) return [startMin];
  if (end && !end.isAmbiguous) return [afternoonMin < end.minuteOfDay ? afternoonMin : startMin];
  if (context.uses24HourClock || context.isExport) return [startMin];

  context.onQuestion({ option: 'meridiems', writtenMins: [startMin] });
  const isAfternoon = getMeridiem(startMin, context.options) === 'pm';
  return isAfternoon ? [afternoonMin, startMin] : [startMin, afternoonMin];
}

/** Reads the end from its own cell, or from a range in the start's. */
function readEnd(start: TimeCell, endCell: TimeCell | null): SessionEnd | null {
  const minuteOfDay = endCell?.startMin ?? start.endMin;
  const isAmbiguous = endCell?.isStartAmbiguous ?? start.isEndAmbiguous;
  return minuteOfDay === null ? null : { minuteOfDay, isAmbiguous };
}

/** An end of "1:00" is in the afternoon if only that follows the start, as in "11:30-1:00". */
function getEndMin(startMin: number, { minuteOfDay, isAmbiguous }: SessionEnd): number {
  const afternoonMin = minuteOfDay + NOON_MINUTES;
  return isAmbiguous && minuteOfDay < startMin && startMin < afternoonMin
    ? afternoonMin
    : minuteOfDay;
}

/** Without both days, an end before the start is on the next day. */
function calculateElapsedMin(clockMin: number, startDay: Day | null, endDay?: Day | null): number {
  if (startDay && endDay) return (countDays({ startDay, endDay }) - 1) * minutesInDay + clockMin;
  return (clockMin + minutesInDay) % minutesInDay;
}

/** A time in UTC moves to the device's time zone, so that an evening class stays on its day. */
function buildSessionStart(day: Day, time: ClockTime, utcOffset: string | null): SessionStart {
  if (utcOffset !== 'Z') return { day, time, utcOffset };
  const date = parseISO(`${day}T${time}Z`);
  return { day: getLocalDay(date), time: getLocalTime(date), utcOffset: null };
}

/** Reads when a session started and how long it was, or throws a `CsvRowError`. */
export function readSessionTiming(rowCells: Cell[], context: RowContext): SessionTiming {
  const cells = rowCells.filter(({ text }) => !isPlaceholder(text));
  const dateCell = findCell(cells, 'date');
  const date = dateCell && readDateTimeCell(dateCell, context);
  if (!date?.day) throw new CsvRowError('The date is missing');

  const readTimeColumn = (role: 'startTime' | 'endTime'): DateTimeCell | null => {
    const cell = findCell(cells, role);
    return cell ? readDateTimeCell(cell, context) : null;
  };
  const startCell = readTimeColumn('startTime');
  const endCell = readTimeColumn('endTime');
  const start = startCell && startCell.startMin !== null ? startCell : date;
  const end = readEnd(start, endCell);
  const meridiemCell = findCell(cells, 'meridiem');
  const startMins = listStartMins(start, end, meridiemCell?.text ?? '', context);
  const [startMin] = startMins;
  const elapsedMin =
    startMin === undefined || !end
      ? null
      : calculateElapsedMin(getEndMin(startMin, end) - startMin, start.day, endCell?.day);

  const timeCells = [date, startCell, endCell].filter((timeCell) => timeCell !== null);
  // A duration needs its unit here, because a bare number could be an hour of the day.
  const inlineDurationCells = timeCells
    .filter(({ remainder }) => hasDurationUnit(remainder))
    .map(({ cell, remainder }) => ({ ...cell, text: remainder }));
  const durationCells = [...filterCells(cells, 'duration'), ...inlineDurationCells];
  const durationMin = readDurationMin(durationCells, context) ?? elapsedMin;

  const unusedCells = timeCells
    .filter(({ remainder }) => remainder !== '' && !hasDurationUnit(remainder))
    .map(({ cell }) => cell);
  if (end && (elapsedMin === null || elapsedMin !== durationMin)) {
    unusedCells.push((endCell ?? start).cell);
  }
  if (date.startMin !== null && date.startMin !== start.startMin) unusedCells.push(date.cell);
  // A spreadsheet writes a time without a day as a time in 1899.
  if (start.day && start.day >= EARLIEST_DAY && start.day !== date.day)
    unusedCells.push(start.cell);
  if (meridiemCell && startMin === undefined) unusedCells.push(meridiemCell);

  const { day } = date;
  const utcOffset = readUtcOffset(start, findCell(cells, 'utcOffset'));
  const buildStart = (minuteOfDay: number): SessionStart =>
    buildSessionStart(day, formatMinuteOfDay(minuteOfDay), utcOffset);
  return {
    statedTimes: startMins.map((minuteOfDay) => buildStart(minuteOfDay).time),
    durationMin,
    unusedCells,
    ...buildStart(startMin ?? NOON_MINUTES),
  };
}
