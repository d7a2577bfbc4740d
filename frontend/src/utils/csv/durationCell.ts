import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sum } from 'es-toolkit/math/sum';

import { MAX_DURATION_MINUTES } from '@/constants/limits';

import { HOUR_WORDS, MINUTE_WORDS, normalizeCell, SECOND_WORDS } from './cellText';
import type { Cell } from './columns';
import { CsvRowError, quoteCell } from './csvErrors';
import type { DurationUnit, RowContext } from './csvOptions';

const MINUTES_PER_UNIT = { hours: minutesInHour, minutes: 1, seconds: 1 / secondsInMinute };
const MAX_DURATION_HOURS = MAX_DURATION_MINUTES / minutesInHour;
// From this value on, the first number of "6:00" or "7.5" can also be the minutes of a round.
const LONG_SESSION_HOURS = 5;
// A smaller bare number can be a spreadsheet's fraction of a day: 0.0625 is 1:30.
const MIN_DECIMAL_HOURS = 0.25;
const MIN_INFERRED_SECONDS = 20 * secondsInMinute;
// The maximum rounding error of hours with one decimal.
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
    .replace(/^(?:12|([1-4]))(:\d\d:\d\d) am$/, '0$1$2');
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function sumMinutes(hours = '0', minutes = '0', seconds = '0'): number {
  return convertNumber(hours, 'hours') + parseDecimal(minutes) + convertNumber(seconds, 'seconds');
}

function isDecimalHours(cellText: string): boolean {
  const value = parseDecimal(cellText);
  return value >= MIN_DECIMAL_HOURS && value <= MAX_DURATION_HOURS && !Number.isInteger(value);
}

/** Returns whether the normalised `text` is a duration such as "1h 30m". */
export function hasDurationUnit(text: string): boolean {
  return WITH_UNITS_PATTERN.test(text);
}

/** Returns `seconds` if most bare numbers in `texts` exceed `MIN_INFERRED_SECONDS`. */
export function inferDurationUnit(texts: string[]): DurationUnit | undefined {
  const values = texts.filter((text) => NUMBER_PATTERN.test(text)).map(parseDecimal);
  const largeCount = values.filter((value) => value > MIN_INFERRED_SECONDS).length;
  return largeCount > values.length / 2 ? 'seconds' : undefined;
}

function resolveUnit(cellText: string, context: RowContext): DurationUnit {
  context.onQuestion({ option: 'durationUnit', cellText });
  const { durationUnit } = context.options;
  if (!durationUnit) throw new CsvRowError(`${quoteCell(cellText)} could be hours or minutes`);
  return durationUnit;
}

function inferNumberUnit(text: string, context: RowContext): DurationUnit {
  const value = parseDecimal(text);
  if (value === 0 || value > MAX_DURATION_HOURS) return 'minutes';
  if (value < MIN_DECIMAL_HOURS) {
    throw new CsvRowError(`${quoteCell(text)} could be hours or days. Write it in minutes`);
  }
  return isDecimalHours(text) && value < LONG_SESSION_HOURS ? 'hours' : resolveUnit(text, context);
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

/** Returns the minutes in the duration `cells` of one row, or null if `cells` is empty. */
export function readDurationMin(cells: Cell[], context: RowContext): number | null {
  // Hours sort last, because they are the least precise.
  const sortedCells = sortBy(cells, [({ column }) => column.unit === 'hours']);
  const [durationMin, ...otherDurationsMin] = sortedCells.map((cell) =>
    parseDuration(cell, context),
  );
  if (durationMin === undefined) return null;
  if (
    otherDurationsMin.every((value) => Math.abs(value - durationMin) <= ROUNDING_TOLERANCE_MINUTES)
  ) {
    return Math.round(durationMin);
  }
  // Hours 1 and Minutes 30 are two parts of one duration.
  const hasWholeHours =
    sortedCells[1]?.column.unit === 'hours' && sum(otherDurationsMin) % minutesInHour === 0;
  if (hasWholeHours && durationMin < minutesInHour)
    return Math.round(sum(otherDurationsMin) + durationMin);
  const quotedCells = cells.map(({ text }) => quoteCell(text)).join(' and ');
  throw new CsvRowError(`The durations ${quotedCells} disagree. Ignore one of their columns`);
}
