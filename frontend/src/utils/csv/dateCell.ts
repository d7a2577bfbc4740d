import type { Day as WeekdayIndex, Month as MonthIndex } from 'date-fns';
import { isExists } from 'date-fns/isExists';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ptBR } from 'date-fns/locale/pt-BR';

import { EARLIEST_DAY } from '@/constants/limits';

import { type Day, getLocalDay } from '../dates';
import { normalizeCell } from './cellText';
import { CsvRowError, quoteCell } from './csvErrors';
import type { DateOrder, RowContext } from './csvOptions';

interface DateCell {
  /** The day, month and year, in the order in which they are written. */
  parts: [string, string, string];
  /** Null if the cell alone does not show the order, as with 03/04/2026. */
  order: DateOrder | null;
  /** The normalised text after the date, such as a time. */
  remainder: string;
}

const MONTH_INDEXES: MonthIndex[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const WEEKDAY_INDEXES: WeekdayIndex[] = [0, 1, 2, 3, 4, 5, 6];
const NAME_FORMATS = [enUS, de, es, fr, ptBR].flatMap(({ localize }) =>
  (['wide', 'abbreviated', 'short'] as const).map((width) => ({ localize, width })),
);
const MONTH_INDEX_BY_NAME = new Map(
  NAME_FORMATS.flatMap(({ localize, width }) =>
    MONTH_INDEXES.map((index) => [normalizeName(localize.month(index, { width })), index] as const),
  ),
);
const WEEKDAY_NAMES = NAME_FORMATS.flatMap(({ localize, width }) =>
  WEEKDAY_INDEXES.map((index) => normalizeName(localize.day(index, { width }))),
);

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
const NUMERIC_DATE_PATTERN = buildDatePattern(`\\D*${NUMBER}`, NUMBER, YEAR);

function normalizeName(name: string): string {
  return normalizeCell(name).replace('.', '');
}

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

function buildDay(parts: DateCell['parts'], order: DateOrder): Day | null {
  const indexes = PART_INDEXES[order];
  const year = parseYear(parts[indexes.year]);
  const monthText = parts[indexes.month];
  const monthIndex = MONTH_INDEX_BY_NAME.get(monthText) ?? Number(monthText) - 1;
  const day = Number(parts[indexes.day]);
  return isExists(year, monthIndex, day) ? getLocalDay(new Date(year, monthIndex, day)) : null;
}

/** Returns the orders that fit every numeric date in `texts`, or all orders if none does. */
export function inferDateOrders(texts: string[]): DateOrder[] {
  const dates = [...new Set(texts)].flatMap((text): DateCell['parts'][] => {
    const [, first, second, third] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
    return first && second && third ? [[first, second, third]] : [];
  });
  const countValues = (index: 0 | 2): number => new Set(dates.map((parts) => parts[index])).size;
  const orders: DateOrder[] = ['day_first', 'month_first'];
  // The first part of 26-03-14 can be the year if it has fewer distinct values than the last.
  if (dates.every((parts) => parts.join('').length === 6) && countValues(0) < countValues(2)) {
    orders.push('year_first');
  }
  const validDates = dates.filter((parts) => orders.some((order) => buildDay(parts, order)));
  const validOrders = orders.filter((order) => validDates.every((parts) => buildDay(parts, order)));
  return validOrders.length > 0 ? validOrders : orders;
}

function describeInvalidDate(cellText: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(cellText)) {
    return 'is a number. Format the column as dates in your spreadsheet';
  }
  return splitDateCell(`${cellText} 2000`)
    ? 'has no year. Choose a date format with the year in your spreadsheet'
    : 'isn’t a date with a day, month and year';
}

/** Returns the day with which `cellText` starts, or throws a `CsvRowError`. */
export function readDay(cellText: string, context: RowContext): Day {
  const createError = (reason: string): Error =>
    new CsvRowError(`${quoteCell(cellText)} ${reason}`);
  const dateCell = splitDateCell(cellText);
  if (!dateCell) throw createError(describeInvalidDate(cellText));
  const readings = (dateCell.order ? [dateCell.order] : context.dateOrders).flatMap((order) => {
    const day = buildDay(dateCell.parts, order);
    return day ? { order, day } : [];
  });
  const [firstReading] = readings;
  if (!firstReading) throw createError('isn’t a date in the calendar');
  if (readings.every(({ day }) => day === firstReading.day)) return firstReading.day;

  context.onQuestion({ option: 'dateOrder', cellText, readings });
  const chosenReading = readings.find(({ order }) => order === context.options.dateOrder);
  if (!chosenReading) throw createError('could have the day or the month first');
  return chosenReading.day;
}
