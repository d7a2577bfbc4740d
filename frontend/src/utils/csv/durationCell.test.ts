import { buildCsv } from '@test/builders/csv';

import { parseJournalCsv } from './parseJournalCsv';

const parseRecords = (records, options?) =>
  parseJournalCsv(
    buildCsv(...records.map((record) => ({ Date: '2025-09-23', Category: 'Gi', ...record }))),
    options,
  );
const parseColumn = (header, texts, options?) =>
  parseRecords(
    texts.map((text) => ({ [header]: text })),
    options,
  );
const listDurations = ({ entries }) => entries.map(({ durationMin }) => durationMin);

it.each([
  '90',
  '90.0',
  '90 mins',
  '90’',
  '1.5',
  '1,5 h',
  '1h 30m',
  '1h30',
  '1 hour and 30 minutes',
  '1:30',
  '01:30:00',
  '90:00',
  '1:29:45',
  'PT1H30M',
  '~90',
  '1½',
  '1 1/2 hours',
  '90 minutos',
  '1,5 Std.',
])('reads %s as 90 minutes', (text) => {
  expect(listDurations(parseColumn('Duration', [text]))).toEqual([90]);
});

it.each([
  ['Hours', ['2', '0.75', '1.33'], [120, 45, 80]],
  ['Minutes', ['2', '62.5'], [2, 63]],
  ['Duration (s)', ['300'], [5]],
  ['Duration', ['1:30:00 AM', '12:45:00 AM'], [90, 45]],
  ['Elapsed Time', ['3600', '5400', '600'], [60, 90, 10]],
  ['Time', ['01:30:00', '45 min', '2h', '60'], [90, 45, 120, 60]],
])('reads the column %s with %j', (header, texts, expectedDurations) => {
  expect(listDurations(parseColumn(header, texts))).toEqual(expectedDurations);
});

it.each(['18:30', '4:30', '1:00', '1:30 PM', '0630', '18h30'])(
  'does not take the time %s for a duration',
  (text) => {
    expect(parseColumn('Time', [text]).questions).toContainEqual({
      option: 'defaultDurationMin',
      rowCount: 1,
    });
  },
);

it('reads 1:30 under Time as a duration if columnRoles says so', () => {
  const result = parseColumn('Time', ['1:30'], { columnRoles: { 2: 'duration' } });

  expect(listDurations(result)).toEqual([90]);
});

it.each(['2', '7.5', '6:00'])('asks whether %s is in hours or minutes', (cellText) => {
  const result = parseColumn('Duration', ['60', '45', cellText]);

  expect(listDurations(result)).toEqual([60, 45]);
  expect(result.questions).toEqual([{ option: 'durationUnit', cellText, rowCount: 1 }]);
});

it.each([
  ['hours', [120, 45]],
  ['minutes', [2, 45]],
])('applies the answer %s to ambiguous values only', (durationUnit, expectedDurations) => {
  const result = parseColumn('Duration', ['2', '45'], { durationUnit });

  expect(listDurations(result)).toEqual(expectedDurations);
});

it('asks for a default when rows have no duration', () => {
  const result = parseColumn('Minutes', ['45', '', 'n/a']);

  expect(listDurations(result)).toEqual([45]);
  expect(result.questions).toEqual([{ option: 'defaultDurationMin', rowCount: 2 }]);
});

it('applies the default to rows without a duration only', () => {
  const result = parseColumn('Minutes', ['45', ''], { defaultDurationMin: 75 });

  expect(listDurations(result)).toEqual([45, 75]);
});

it.each([
  ['add up', { Hours: 1, Minutes: 20 }],
  ['repeat each other', { Hours: 1.3, Minutes: 80 }],
])('reads hours and minutes that %s', (_description, record) => {
  expect(listDurations(parseRecords([record]))).toEqual([80]);
});

it.each([
  [{ Hours: 2, Minutes: 90 }, '“2” and “90” disagree'],
  [{ Hours: '1.30' }, 'could be decimal hours or hours and minutes'],
  [{ Duration: '1.30h' }, 'could be decimal hours or hours and minutes'],
  [{ Minutes: '1.5' }, 'looks like hours'],
  [{ Duration: '0.0625' }, 'could be hours or days'],
  [{ Duration: '60-90' }, 'isn’t a duration'],
  [{ Duration: '-60' }, 'isn’t a duration'],
  [{ Duration: '#VALUE!' }, 'isn’t a duration'],
])('skips %j with a reason', (record, expectedReason) => {
  expect(parseRecords([record]).skippedRows[0].reason).toContain(expectedReason);
});
