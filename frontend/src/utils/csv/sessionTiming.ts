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
import { readDurationMin } from './durationCell';
import { NOON_MINUTES, parseUtcOffset, splitTimeCell, type TimeCell } from './timeCell';

interface SessionStart {
  day: Day;
  time: ClockTime;
  /** `±HH:mm`. Null selects the device's time zone. */
  utcOffset: string | null;
}

export interface SessionTiming extends SessionStart {
  hasTime: boolean;
  durationMin: number | null;
  /** The cells whose content the other fields do not hold, such as the time "Evening". */
  unusedCells: Cell[];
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
  // A duration needs its unit here, because a bare number could be an hour of the day.
  if (timeCell.remainder !== '' && !/^[\d.,]+ ?[hm]/.test(timeCell.remainder)) {
    throw new CsvRowError(`${quoteCell(cell.text)} has no time like 18:30 or 6:30 PM`);
  }
  return { ...timeCell, cell, day: dateCell && resolveDay(dateCell, cell.text, context) };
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

/** An end of "1:00" is in the afternoon if only that follows the start, as in "11:30-1:00". */
function getEndMin(start: TimeCell, end: TimeCell | null): number | null {
  const endMin = end?.startMin ?? start.endMin;
  const isAmbiguous = end?.isStartAmbiguous ?? start.isEndAmbiguous;
  if (start.startMin === null || endMin === null || !isAmbiguous) return endMin;
  return endMin < start.startMin && start.startMin < endMin + NOON_MINUTES
    ? endMin + NOON_MINUTES
    : endMin;
}

/** Moves the start to the afternoon if a separate AM/PM column says "PM". */
function applyMeridiem(start: DateTimeCell, meridiemCell: Cell | undefined): DateTimeCell {
  if (start.startMin === null || !/^p/i.test(meridiemCell?.text ?? '')) return start;
  return {
    ...start,
    startMin: (start.startMin % NOON_MINUTES) + NOON_MINUTES,
    isStartAmbiguous: false,
  };
}

/** A start of "6:30" is in the evening if the end is, as in "6:30-8:00 PM". */
function getStartMin(
  { startMin, isStartAmbiguous }: TimeCell,
  endMin: number | null,
): number | null {
  if (startMin === null || endMin === null) return startMin;
  return isStartAmbiguous && startMin + NOON_MINUTES < endMin ? startMin + NOON_MINUTES : startMin;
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

  const unusedCells: Cell[] = [];
  function readTimeColumn(role: 'startTime' | 'endTime'): DateTimeCell | null {
    const cell = findCell(cells, role);
    if (cell && /\d/.test(cell.text)) return readDateTimeCell(cell, context);
    if (cell) unusedCells.push(cell);
    return null;
  }

  const meridiemCell = findCell(cells, 'meridiem');
  const writtenStart = readTimeColumn('startTime') ?? date;
  const start = applyMeridiem(writtenStart, meridiemCell);
  const end = readTimeColumn('endTime');
  const endMin = getEndMin(start, end);
  const startMin = getStartMin(start, endMin);
  const elapsedMin =
    startMin === null || endMin === null
      ? null
      : calculateElapsedMin(endMin - startMin, start.day, end?.day);

  const inlineDuration = start.remainder || date.remainder;
  const durationCells = filterCells(cells, 'duration');
  if (inlineDuration) durationCells.push({ ...start.cell, text: inlineDuration });
  const durationMin = readDurationMin(durationCells, context) ?? elapsedMin;

  const hasEnd = endMin !== null || (end !== null && end.day !== date.day);
  const isEndUsed = elapsedMin !== null && elapsedMin === durationMin;
  if (hasEnd && !isEndUsed) unusedCells.push((end ?? start).cell);
  if (date.startMin !== null && date.startMin !== writtenStart.startMin)
    unusedCells.push(date.cell);
  // A spreadsheet writes a time without a day as a time in 1899.
  if (start.day && start.day >= EARLIEST_DAY && start.day !== date.day)
    unusedCells.push(start.cell);
  const isMeridiemUsed = startMin !== null && /^[ap][.m]*$/i.test(meridiemCell?.text ?? '');
  if (meridiemCell && !isMeridiemUsed) unusedCells.push(meridiemCell);

  const utcOffset = readUtcOffset(start, findCell(cells, 'utcOffset'));
  return {
    ...buildSessionStart(date.day, formatMinuteOfDay(startMin ?? NOON_MINUTES), utcOffset),
    hasTime: startMin !== null,
    durationMin,
    unusedCells,
  };
}
