import { minutesInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { partition } from 'es-toolkit/array/partition';

import type { ColumnRole } from '@/constants/csv';

import {
  type ClockTime,
  countDays,
  type Day,
  formatMinuteOfDay,
  getLocalDay,
  getLocalTime,
} from '../dates';
import { normalizeCell } from './cellText';
import { type Cell, filterCells, getCellText } from './columns';
import { CsvRowError, quoteCell } from './csvErrors';
import type { RowContext } from './csvOptions';
import { readDay, splitDateCell } from './dateCell';
import { hasDurationUnit, readDurationMin } from './durationCell';
import {
  getMeridiem,
  NOON_MINUTES,
  parseTimeCell,
  parseUtcOffset,
  type TimeCell,
} from './timeCell';

interface SessionStart {
  day: Day;
  time: ClockTime;
  /** `±HH:mm`. Null selects the device's time zone. */
  utcOffset: string | null;
}

export interface SessionTiming {
  start: SessionStart;
  /** The readings of the start time: none without a time, and two without AM or PM. */
  statedTimes: ClockTime[];
  durationMin: number | null;
  /** The cells with unparsed text, such as the time "Evening". */
  unusedCells: Cell[];
}

type ParsedCell = TimeCell & { cell: Cell };

/** Returns the offset of `start`, of its column, or in the `utcOffset` cell of `cells`. */
function readUtcOffset(start: ParsedCell | undefined, cells: Cell[]): string | null {
  if (start?.utcOffset) return start.utcOffset;
  if (start?.cell.column.isUtc) return 'Z';
  const text = getCellText(cells, 'utcOffset');
  if (!text) return null;
  const utcOffset = parseUtcOffset(normalizeCell(text));
  if (!utcOffset) throw new CsvRowError(`${quoteCell(text)} isn’t an offset like UTC+01:00`);
  return utcOffset;
}

/** Returns the minutes from `startMinute` to the next of `endMinutes`, which may be after midnight. */
function calculateElapsedMinutes(startMinute: number, endMinutes: number[]): number {
  return Math.min(
    ...endMinutes.map((endMinute) => (endMinute - startMinute + minutesInDay) % minutesInDay),
  );
}

/** Narrows `startMinutes` by `meridiemText` and `endMinutes`. Of two readings, the selected one is first. */
function resolveStartMinutes(
  [writtenMinute, pmMinute]: number[],
  endMinutes: number[],
  meridiemText: string,
  context: RowContext,
): number[] {
  if (writtenMinute === undefined) return [];
  if (/^p/i.test(meridiemText)) return [(writtenMinute % NOON_MINUTES) + NOON_MINUTES];
  if (pmMinute === undefined || /^a/i.test(meridiemText)) return [writtenMinute];
  if (endMinutes.length === 1) {
    return [
      calculateElapsedMinutes(writtenMinute, endMinutes) < NOON_MINUTES ? writtenMinute : pmMinute,
    ];
  }
  if (context.uses24HourClock || context.isExport) return [writtenMinute];

  context.onQuestion({ option: 'meridiems', writtenMinutes: [writtenMinute] });
  const isPm = getMeridiem(writtenMinute, context.options) === 'pm';
  return isPm ? [pmMinute, writtenMinute] : [writtenMinute, pmMinute];
}

/** Converts to the device's time zone if `utcOffset` is `Z`, which can change the day. */
function buildSessionStart(day: Day, minuteOfDay: number, utcOffset: string | null): SessionStart {
  const time = formatMinuteOfDay(minuteOfDay);
  if (utcOffset !== 'Z') return { day, time, utcOffset };
  const date = parseISO(`${day}T${time}Z`);
  return { day: getLocalDay(date), time: getLocalTime(date), utcOffset: null };
}

/** Reads the start and duration from `cells`, or throws a `CsvRowError`. */
export function readSessionTiming(cells: Cell[], context: RowContext): SessionTiming {
  const parseCell = (role: ColumnRole): ParsedCell | undefined =>
    filterCells(cells, role).map((cell) => ({ cell, ...parseTimeCell(cell.text) }))[0];
  const [date, startTime, endTime] = [
    parseCell('date'),
    parseCell('startTime'),
    parseCell('endTime'),
  ];
  if (!date) throw new CsvRowError('The date is missing');
  const day = readDay(date.cell.text, context);
  if (date.remainder.includes('total') || splitDateCell(date.remainder.replace(/^to /, ''))) {
    throw new CsvRowError(`${quoteCell(date.cell.text)} isn’t the date of one session`);
  }

  const startCandidates = context.hasOnlyMidnightTimes ? [startTime] : [startTime, date];
  const start = startCandidates.find((candidate) => candidate?.startMinutes.length);
  const endMinutes = endTime?.startMinutes ?? start?.endMinutes ?? [];
  const meridiemText = getCellText(cells, 'meridiem');
  const startMinutes = resolveStartMinutes(
    start?.startMinutes ?? [],
    endMinutes,
    meridiemText,
    context,
  );
  const [startMinute = NOON_MINUTES] = startMinutes;

  let elapsedMinutes =
    start && endMinutes.length > 0 ? calculateElapsedMinutes(startMinute, endMinutes) : null;
  if (elapsedMinutes !== null && start === date && endTime && splitDateCell(endTime.cell.text)) {
    const dayCount = countDays({ startDay: day, endDay: readDay(endTime.cell.text, context) });
    elapsedMinutes =
      (dayCount - 1) * minutesInDay + ((startMinute + elapsedMinutes) % minutesInDay) - startMinute;
  }

  // A remainder is a duration only with a unit, because a bare number can be an hour of the day.
  const [inlineDurations, unparsedTimes] = partition(
    [date, startTime, endTime].flatMap((parsed) => (parsed?.remainder ? parsed : [])),
    ({ remainder }) => hasDurationUnit(remainder),
  );
  const durationCells = [
    ...filterCells(cells, 'duration', 'categoryDuration'),
    ...inlineDurations.map(({ cell, remainder }) => ({ ...cell, text: remainder })),
  ];
  const utcOffset = readUtcOffset(start, cells);
  return {
    start: buildSessionStart(day, startMinute, utcOffset),
    statedTimes: startMinutes.map((reading) => buildSessionStart(day, reading, utcOffset).time),
    durationMin: readDurationMin(durationCells, context) ?? elapsedMinutes,
    unusedCells: unparsedTimes.map(({ cell }) => cell),
  };
}
