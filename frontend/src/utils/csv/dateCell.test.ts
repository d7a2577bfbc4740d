import { buildCsv } from '@test/builders/csv';

import { parseJournalCsv } from './parseJournalCsv';

const parseDates = (dates, options?) =>
  parseJournalCsv(
    buildCsv(...dates.map((date) => ({ date, category: 'Gi', minutes: 60 }))),
    options,
  );
const listDays = (dates, options?) =>
  parseDates(dates, options).entries.map(({ startedAt }) => startedAt.slice(0, 10));

it.each([
  '2025-09-23',
  '2025/9/23',
  '2025. 09. 23.',
  '20250923',
  '23.09.2025',
  '23/9/25',
  '9/23/2025',
  '09-23-25',
  '23-Sep-25',
  '23 Sept 2025',
  '23rd of September 2025',
  'Sep. 23, 2025',
  '2025-Sep-23',
  'Tuesday, September 23, 2025',
  'Tue 23/09/2025',
  '2025-09-23 (Tue)',
  '2025年9月23日',
  'terça-feira, 23 de setembro de 2025',
  'Di., 23.09.2025',
  'mar. 23/09/2025',
  'mar 23 sept. 2025',
  '２０２５－０９－２３',
])('reads %s', (date) => {
  expect(listDays([date])).toEqual(['2025-09-23']);
});

it.each([
  ['Mar 4, 2025', '2025-03-04'],
  ['4. März 2025', '2025-03-04'],
  ['12 févr. 2025', '2025-02-12'],
  ['15-ene-25', '2025-01-15'],
  ['2/out/2025', '2025-10-02'],
])('reads the month name in %s', (date, expectedDay) => {
  expect(listDays([date])).toEqual([expectedDay]);
});

it('reads a two-digit year of the last century', () => {
  expect(listDays(['23/09/98'])).toEqual(['1998-09-23']);
});

it.each([
  ['25/06/2025', '2025-06-01'],
  ['06/25/2025', '2025-01-06'],
])('infers the order of the whole column from %s', (decisiveDate, expectedDay) => {
  expect(listDays(['01/06/2025', decisiveDate])[0]).toBe(expectedDay);
});

it('infers the order despite a mistyped date', () => {
  expect(listDays(['01/06/2025', '25/06/2025', '31/06/2025'])).toEqual([
    '2025-06-01',
    '2025-06-25',
  ]);
});

it('raises a question when both orders fit', () => {
  const { entries, questions } = parseDates(['01/06/2025', '02/06/2025']);

  expect(entries).toEqual([]);
  expect(questions).toMatchObject([
    {
      option: 'dateOrder',
      cellText: '01/06/2025',
      readings: [
        { order: 'day_first', day: '2025-06-01' },
        { order: 'month_first', day: '2025-01-06' },
      ],
    },
  ]);
});

it.each([
  ['day_first', '2025-06-01'],
  ['month_first', '2025-01-06'],
])('follows the answer %s', (dateOrder, expectedDay) => {
  expect(listDays(['01/06/2025'], { dateOrder })).toEqual([expectedDay]);
});

it('does not ask when both orders give the same day', () => {
  expect(listDays(['06/06/2025'])).toEqual(['2025-06-06']);
});

it('asks about the ambiguous dates of a column that mixes both orders', () => {
  const result = parseDates(['25/06/2025', '06/26/2025', '07/01/2025']);

  expect(result.entries).toHaveLength(2);
  expect(result.questions).toMatchObject([{ option: 'dateOrder', cellText: '07/01/2025' }]);
});

it('offers year first when the first of three two-digit parts has few distinct values', () => {
  const [{ readings }] = parseDates(['25-06-14', '25-06-17']).questions;

  expect(readings).toContainEqual({ order: 'year_first', day: '2025-06-14' });
});

it.each([
  ['', 'The date is missing'],
  ['2025-02-29', 'isn’t a date in the calendar'],
  ['3 Marathon 2025', 'isn’t a date with a day, month and year'],
  ['23-Sep', 'has no year'],
  ['Sep 23, 18:30', 'isn’t a date with a day, month and year'],
  ['Sep 23 10 AM', 'isn’t a date with a day, month and year'],
  ['23/09/202', 'isn’t a date with a day, month and year'],
  ['45923', 'Format the column as dates'],
])('skips the date "%s" with a reason', (date, expectedReason) => {
  expect(parseDates([date]).skippedRows[0].reason).toContain(expectedReason);
});

it.each([
  { Day: 4, Month: 3, Year: 2025 },
  { Day: '4.0', Month: '3.0', Year: '2025.0' },
  { Year: 25, Month: 3, Day: '04' },
  { Day: 'Tue', Date: '4th', Month: 'March', Year: 2025 },
  { Date: '4 Mar', Year: 2025 },
  { Date: '2025-03-04', Month: 'March', Year: 2025 },
])('reads a date that is split into %j', (record) => {
  const { entries } = parseJournalCsv(buildCsv({ ...record, Minutes: 60 }));

  expect(entries[0].startedAt).toMatch(/^2025-03-04T12:00/);
});
