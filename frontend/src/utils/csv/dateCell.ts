import { isExists } from 'date-fns/isExists';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { EARLIEST_DAY } from '@/constants/limits';

import { type Day, getLocalDay } from '../dates';
import { MONTH_INDEX_BY_NAME, WEEKDAY_NAMES } from './calendarNames';
import { normalizeCell } from './cellText';
import { CsvRowError, quoteCell } from './csvErrors';
import type { DateOrder, DateReading, RowContext } from './csvOptions';

/** A cell that starts with a date. */
export interface DateCell {
  /** The day, month and year, in the order in which they are written. */
  parts: [string, string, string];
  /** Null if the cell alone does not show the order, as with 03/04/2026. */
  order: DateOrder | null;
  /** The normalised text after the date, such as a time. */
  remainder: string;
}

const ENGLISH_WEEKDAY_PATTERN =
  /\(?\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b[.,)]* ?/;
// "Mar" is Tuesday in French and Spanish, so it is a weekday only before a day and a month.
const LEADING_WEEKDAY_PATTERN = new RegExp(
  `^(?:${WEEKDAY_NAMES.join('|')})[.,]* (?=\\d+[-/.]\\d+[-/.]|\\d+[-/. ]+(?:de )?[a-z]{3})`,
);
const MONTH_NAME = `(${[...MONTH_INDEX_BY_NAME.keys()].join('|')})`;
const NUMBER = '(\\d{1,2})(?:st|nd|rd|th)?';
// The lookahead keeps the hour in "Mar 2, 18:30" or "Mar 2, 10 am" from becoming the year.
const YEAR = "(\\d{4}(?!\\d)|'?\\d{2}(?![:.]?\\d| ?[aphm]))";
const SEPARATOR = '(?: ?[-/.,] ?| of | de | )';

function buildDatePattern(...parts: string[]): RegExp {
  return new RegExp(`^${parts.join(SEPARATOR)}`);
}

const DATE_FORMATS: { order: DateOrder | null; pattern: RegExp }[] = [
  { order: 'year_first', pattern: buildDatePattern('(\\d{4})', NUMBER, `${NUMBER}(?![\\d:])`) },
  { order: null, pattern: buildDatePattern(NUMBER, NUMBER, YEAR) },
  { order: 'month_first', pattern: buildDatePattern(MONTH_NAME, NUMBER, YEAR) },
  { order: 'day_first', pattern: buildDatePattern(NUMBER, MONTH_NAME, YEAR) },
  { order: 'year_first', pattern: buildDatePattern('(\\d{4})', MONTH_NAME, `${NUMBER}(?![\\d:])`) },
  { order: 'year_first', pattern: /^(\d{4})年(\d\d?)月(\d\d?)日/ },
  { order: 'year_first', pattern: /^((?:19|20)\d\d)(\d\d)(\d\d)(?!\d)/ },
];

const PART_INDEXES = {
  day_first: { day: 0, month: 1, year: 2 },
  month_first: { month: 0, day: 1, year: 2 },
  year_first: { year: 0, month: 1, day: 2 },
} as const;

export function splitDateCell(cellText: string): DateCell | null {
  const text = normalizeCell(cellText)
    .replace(ENGLISH_WEEKDAY_PATTERN, '')
    .replace(LEADING_WEEKDAY_PATTERN, '');
  for (const { order, pattern } of DATE_FORMATS) {
    const [dateText, first = '', second = '', third = ''] = pattern.exec(text) ?? [];
    if (dateText === undefined) continue;
    const remainder = text.slice(dateText.length).replace(/^[ ,.@/-]*(?:at )?/, '');
    return { parts: [first, second, third], order, remainder: remainder.trim() };
  }
  return null;
}

function parseYear(text: string): number {
  if (text.length === 4) return Number(text);
  const digits = text.slice(-2);
  return Number(`19${digits}` >= EARLIEST_DAY.slice(0, 4) ? `19${digits}` : `20${digits}`);
}

/** Joins a date that is split over columns. `dayText` may include the month, as "3 Feb" does. */
export function joinDateParts(dayText: string, monthText: string, yearText: string): string {
  if (dayText === '' || yearText === '' || splitDateCell(dayText)) return dayText;
  const [day = '', month, year = ''] = [dayText, monthText, yearText].map((text) =>
    normalizeCell(text).replace(/\.0*$/, ''),
  );
  if (!/^(?:\d\d){1,2}$/.test(year)) return dayText;
  const isDayOfMonth = /^\d\d?(?:st|nd|rd|th)?$/.test(day);
  return isDayOfMonth ? `${parseYear(year)}-${month}-${day}` : `${day} ${parseYear(year)}`;
}

function parseMonthIndex(text: string): number {
  return MONTH_INDEX_BY_NAME.get(text) ?? Number(text) - 1;
}

function buildDay({ parts }: DateCell, order: DateOrder): Day | null {
  const indexes = PART_INDEXES[order];
  const year = parseYear(parts[indexes.year]);
  const monthIndex = parseMonthIndex(parts[indexes.month]);
  const dayOfMonth = Number(parts[indexes.day]);
  return isExists(year, monthIndex, dayOfMonth)
    ? getLocalDay(new Date(year, monthIndex, dayOfMonth))
    : null;
}

/** Returns the orders that fit every numeric date of a column, or all if the dates disagree. */
export function inferDateOrders(dateCells: DateCell[]): DateOrder[] {
  const cells = uniqBy(
    dateCells.filter(({ order }) => order === null),
    ({ parts }) => parts.join(),
  );
  const countValues = (index: 0 | 2): number =>
    new Set(cells.map((cell) => cell.parts[index])).size;
  // 26-03-14 may start with its year if that part varies less than the last one.
  const orders: DateOrder[] =
    cells.every(({ parts }) => parts.join('').length === 6) && countValues(0) < countValues(2)
      ? ['day_first', 'month_first', 'year_first']
      : ['day_first', 'month_first'];

  const validCells = cells.filter((cell) => orders.some((order) => buildDay(cell, order)));
  const fittingOrders = orders.filter((order) => validCells.every((cell) => buildDay(cell, order)));
  return fittingOrders.length > 0 ? fittingOrders : orders;
}

function describeInvalidDate(cellText: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(cellText)) {
    return 'is a number. Format the column as dates in your spreadsheet';
  }
  const lacksOnlyYear = splitDateCell(`${cellText} 2000`) !== null;
  return lacksOnlyYear
    ? 'has no year. Choose a date format with the year in your spreadsheet'
    : 'isn’t a date with a day, month and year';
}

export function createDateError(cellText: string): CsvRowError {
  return new CsvRowError(`${quoteCell(cellText)} ${describeInvalidDate(cellText)}`);
}

/** Returns the day of `dateCell`, or throws a `CsvRowError` that quotes `cellText`. */
export function resolveDay(dateCell: DateCell, cellText: string, context: RowContext): Day {
  const readings = (dateCell.order ? [dateCell.order] : context.dateOrders)
    .map((order) => ({ order, day: buildDay(dateCell, order) }))
    .filter((reading): reading is DateReading => reading.day !== null);
  const [firstReading] = readings;
  if (!firstReading) throw new CsvRowError(`${quoteCell(cellText)} isn’t a date in the calendar`);
  if (readings.every(({ day }) => day === firstReading.day)) return firstReading.day;

  context.onQuestion({ option: 'dateOrder', cellText, readings });
  const chosenReading = readings.find(({ order }) => order === context.options.dateOrder);
  if (!chosenReading) {
    throw new CsvRowError(`${quoteCell(cellText)} could have the day or the month first`);
  }
  return chosenReading.day;
}
