import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import { MAX_DURATION_MINUTES } from '@/constants/limits';

import { HOUR_WORDS, MINUTE_WORDS, normalizeCell, SECOND_WORDS } from './cellText';
import type { Cell } from './columns';
import { CsvRowError, quoteCell } from './csvErrors';
import type { DurationUnit, RowContext } from './csvOptions';

const MINUTES_PER_UNIT = { hours: minutesInHour, minutes: 1, seconds: 1 / secondsInMinute };
const MAX_DURATION_HOURS = MAX_DURATION_MINUTES / minutesInHour;
/** Below this, "1:30" can only be hours and minutes. "6:00" may also be one six-minute round. */
const LONG_SESSION_HOURS = 5;
// Under "Time", 4:30 is more likely an afternoon class than four and a half hours.
const EARLIEST_CLASS_HOUR = 3;
// A spreadsheet stores 1:30 as 0.0625 days, and writes that when the cell has lost its format.
const MIN_DECIMAL_HOURS = 0.25;
const MIN_INFERRED_SECONDS = 20 * secondsInMinute;
// Hours with one decimal are up to three minutes off.
const ROUNDING_TOLERANCE_MINUTES = 3;

const DECIMAL = '(\\d+(?:[.,]\\d+)?|[.,]\\d+)';
const NUMBER_PATTERN = new RegExp(`^\\+?${DECIMAL}$`);
const COLON_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?(h|hrs?|hours?)?$/;
const WITH_UNITS_PATTERN = new RegExp(
  `^(?:pt)?(?=[\\d.,])(?:${DECIMAL} ?(?:${HOUR_WORDS})[.,]? ?(?:and )?(?:([0-5]\\d)$)?)?` +
    `(?:${DECIMAL} ?(?:${MINUTE_WORDS}|')[.,]? ?)?(?:${DECIMAL} ?(?:${SECOND_WORDS}))?$`,
);

/** Rewrites "~60" as "60", "1½" as "1.5", and a spreadsheet's "12:45:00 AM" as "0:45:00". */
function normalizeDuration(cellText: string): string {
  return normalizeCell(cellText.replace(/ ?½| 1\/2\b/, '.5'))
    .replace(/^(?:~|about|approx\.?) ?/, '')
    .replace(/^12(:\d\d:\d\d) am$/, '0$1')
    .replace(/^([1-4]:\d\d:\d\d) am$/, '$1');
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function sumMinutes(hours?: string, minutes?: string, seconds?: string): number {
  return (
    convertNumber(hours ?? '0', 'hours') +
    parseDecimal(minutes) +
    parseDecimal(seconds) / secondsInMinute
  );
}

function isDecimalHours(cellText: string): boolean {
  const value = parseDecimal(cellText);
  return value >= MIN_DECIMAL_HOURS && value <= MAX_DURATION_HOURS && !Number.isInteger(value);
}

/** Returns whether `cellText` reads as a duration rather than as a time of day. */
export function isLikelyDuration(cellText: string): boolean {
  const text = normalizeCell(cellText);
  const hourText = /^(\d\d?)(?:[:.]?\d\d|h)/.exec(text)?.[1];
  if (Number(hourText) >= EARLIEST_CLASS_HOUR) return false;
  return [NUMBER_PATTERN, COLON_PATTERN, WITH_UNITS_PATTERN].some((pattern) => pattern.test(text));
}

export function hasDurationUnit(cellText: string): boolean {
  return WITH_UNITS_PATTERN.test(normalizeCell(cellText));
}

/** Numbers such as 3600 are seconds, and 1 or 2 beside 1.5 are hours. */
export function inferDurationUnit(columnTexts: string[]): DurationUnit | null {
  const numberTexts = columnTexts.filter((text) => NUMBER_PATTERN.test(text));
  const areMostAbove = (limit: number): boolean =>
    numberTexts.filter((text) => parseDecimal(text) > limit).length > numberTexts.length / 2;
  if (areMostAbove(MIN_INFERRED_SECONDS) && numberTexts.length > 1) return 'seconds';
  return !areMostAbove(MAX_DURATION_HOURS) && numberTexts.some(isDecimalHours) ? 'hours' : null;
}

function resolveUnit(cellText: string, context: RowContext): DurationUnit {
  context.onQuestion({ option: 'durationUnit', cellText });
  const { durationUnit } = context.options;
  if (!durationUnit) throw new CsvRowError(`${quoteCell(cellText)} could be hours or minutes`);
  return durationUnit;
}

function inferNumberUnit(text: string, context: RowContext): DurationUnit {
  const value = parseDecimal(text);
  if (context.inferredUnit === 'seconds') return 'seconds';
  if (value === 0 || value > MAX_DURATION_HOURS) return 'minutes';
  if (value < MIN_DECIMAL_HOURS) {
    throw new CsvRowError(`${quoteCell(text)} could be hours or days. Write it in minutes`);
  }
  if (isDecimalHours(text) && value < LONG_SESSION_HOURS) return 'hours';
  return context.inferredUnit ?? resolveUnit(text, context);
}

function convertNumber(text: string, unit: DurationUnit): number {
  if (unit === 'hours' && /^\d[.,](?:15|30|45)$/.test(text)) {
    throw new CsvRowError(
      `${quoteCell(text)} could be decimal hours or hours and minutes. Write it like 1h 30m`,
    );
  }
  if (unit === 'minutes' && isDecimalHours(text)) {
    throw new CsvRowError(`${quoteCell(text)} looks like hours, but its column is in minutes`);
  }
  return parseDecimal(text) * MINUTES_PER_UNIT[unit];
}

/** Returns the unrounded minutes of "90", "1.5", "1:30" or "1h 30m". */
function parseDuration({ column, text: cellText }: Cell, context: RowContext): number {
  const text = normalizeDuration(cellText);
  if (NUMBER_PATTERN.test(text)) {
    return convertNumber(text, column.unit ?? inferNumberUnit(text, context));
  }

  const [colonText, first, second, third, hourSuffix] = COLON_PATTERN.exec(text) ?? [];
  if (colonText !== undefined) {
    const startsWithHours =
      Boolean(third ?? hourSuffix) ||
      column.unit === 'hours' ||
      Number(first) < LONG_SESSION_HOURS ||
      (Number(first) <= MAX_DURATION_HOURS && resolveUnit(cellText, context) === 'hours');
    return startsWithHours ? sumMinutes(first, second, third) : sumMinutes('0', first, second);
  }

  const [unitsText, hours, bareMinutes, minutes, seconds] = WITH_UNITS_PATTERN.exec(text) ?? [];
  if (unitsText === undefined) {
    throw new CsvRowError(`${quoteCell(cellText)} isn’t a duration like 90, 1:30 or 1h 30m`);
  }
  return sumMinutes(hours, bareMinutes ?? minutes, seconds);
}

/** Returns the minutes that the duration cells of a row give together, or null without any. */
export function readDurationMin(cells: Cell[], context: RowContext): number | null {
  const isInHours = (cell: Cell): boolean => cell.column.unit === 'hours';
  const parseCell = (cell: Cell): number => Math.round(parseDuration(cell, context));
  const hourValuesMin = cells.filter(isInHours).map(parseCell);
  const exactValuesMin = cells.filter((cell) => !isInHours(cell)).map(parseCell);
  const [firstMin, ...otherValuesMin] = [...exactValuesMin, ...hourValuesMin];

  if (firstMin === undefined) return null;
  if (otherValuesMin.every((value) => Math.abs(value - firstMin) <= ROUNDING_TOLERANCE_MINUTES)) {
    return firstMin;
  }
  // Hours 1 and Minutes 30 are two parts of one duration.
  const [hourPartMin] = hourValuesMin;
  const isSplit = cells.length === 2 && exactValuesMin.length === 1 && firstMin < minutesInHour;
  if (isSplit && hourPartMin !== undefined && hourPartMin % minutesInHour === 0) {
    return hourPartMin + firstMin;
  }
  const quotedCells = cells.map(({ text }) => quoteCell(text));
  throw new CsvRowError(`The durations ${quotedCells.join(' and ')} disagree`);
}
