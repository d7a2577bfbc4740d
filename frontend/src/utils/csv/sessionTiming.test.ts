import { buildCsv } from '@test/builders/csv';

import { parseJournalCsv } from './parseJournalCsv';

const parseRecord = (record, options?) =>
  parseJournalCsv(buildCsv({ Date: '2025-09-23', Category: 'Gi', ...record }), {
    defaultDurationMin: 60,
    ...options,
  });
const parseEntry = (record) => parseRecord(record).entries[0];

beforeEach(() => setTimeZone('America/Los_Angeles'));

it.each([
  ['18:30', '18:30'],
  ['18:30:59', '18:30'],
  ['07:05', '07:05'],
  ['6pm class', '18:00'],
  ['18.30', '18:30'],
  ['1830', '18:30'],
  ['18h30', '18:30'],
  ['6:30\u202fPM', '18:30'],
  ['6:30:00 p.m.', '18:30'],
  ['18:30 Uhr', '18:30'],
  ['18:30 PM', '18:30'],
  ['6pm', '18:00'],
  ['12:15 AM', '00:15'],
  ['12:15 PM', '12:15'],
  ['12/30/1899 18:30:00', '18:30'],
  ['', '12:00'],
  ['-', '12:00'],
])('reads the time "%s" as %s', (time, expectedTime) => {
  expect(parseEntry({ Time: time }).startedAt).toBe(`2025-09-23T${expectedTime}:00-07:00`);
});

it.each([
  ['2025-09-23 18:30', '2025-09-23T18:30:00-07:00'],
  ['Sep 23, 2025 at 6:30 PM', '2025-09-23T18:30:00-07:00'],
  ['2025/09/23 6:30:00 PM PDT', '2025-09-23T18:30:00-07:00'],
  ['September 23, 2025 6:30 PM (GMT+1)', '2025-09-23T18:30:00+01:00'],
  ['2025-12-23T18:30', '2025-12-23T18:30:00-08:00'],
  ['2025-09-23T07:00:00+09:00', '2025-09-23T07:00:00+09:00'],
  ['2025-09-23T09:00-10:00', '2025-09-23T09:00:00-10:00'],
  ['2025-09-23 18:30:00 -0330', '2025-09-23T18:30:00-03:30'],
])('reads the timestamp %s', (date, expectedStartedAt) => {
  expect(parseEntry({ Date: date }).startedAt).toBe(expectedStartedAt);
});

it('moves a time in UTC to the device’s time zone', () => {
  const { startedAt } = parseEntry({ Date: '2025-09-24T01:30:00.000Z' });

  expect(startedAt).toBe('2025-09-23T18:30:00-07:00');
});

it.each(['Date (UTC)', 'date_utc'])('reads a time under the header %s as UTC', (header) => {
  const { entries } = parseJournalCsv(buildCsv({ [header]: '2025-09-24 01:30', Minutes: 60 }));

  expect(entries[0].startedAt).toBe('2025-09-23T18:30:00-07:00');
});

it.each(['9/23/2025 0:00', '2025-09-23T00:00:00Z'])(
  'reads a column of %s as dates only',
  (date) => {
    expect(parseEntry({ Date: date }).startedAt).toBe('2025-09-23T12:00:00-07:00');
  },
);

it.each([
  [{ Start: '18:30', End: '20:00' }, '18:30', 90],
  [{ Start: '18', End: '20' }, '18:00', 120],
  [{ Start: '11:40 PM', End: '12:25 AM' }, '23:40', 45],
  [{ Start: '23:00', End: '24:00' }, '23:00', 60],
  [{ Start: '11:30', End: '1:00' }, '11:30', 90],
  [{ Start: '23:30', End: '1:00' }, '23:30', 90],
  [{ Time: '6:30pm-8:00' }, '18:30', 90],
  [{ Start: '6:30', End: '8:00', 'AM/PM': 'PM' }, '18:30', 90],
  [{ Time: '09:00-10:15' }, '09:00', 75],
  [{ Time: '6:30 – 8pm' }, '18:30', 90],
  [{ Time: '6-7:30pm' }, '18:00', 90],
  [{ Time: '11:30 to 1:00 PM' }, '11:30', 90],
  [{ Date: '2025-09-23 18:30', End: '2025-09-23 19:15' }, '18:30', 45],
])('takes the start and duration from %j', (record, expectedTime, durationMin) => {
  expect(parseEntry(record)).toMatchObject({
    startedAt: `2025-09-23T${expectedTime}:00-07:00`,
    durationMin,
    notes: '',
  });
});

it('prefers the duration to an end time that disagrees', () => {
  const entry = parseEntry({ Start: '18:00:40', End: '18:46:10', Minutes: 45 });

  expect(entry).toMatchObject({ durationMin: 45, notes: '' });
});

it('does not take the Time of a sports watch for the start', () => {
  const entry = parseEntry({
    Date: '2025-09-23 18:30:12',
    Time: '01:12:33',
    'Elapsed Time': '01:20:00',
  });

  expect(entry).toMatchObject({ startedAt: '2025-09-23T18:30:00-07:00', durationMin: 80 });
});

it.each(['Evening', '25:00', 'after 2nd class'])('notes the unreadable time %s', (time) => {
  expect(parseEntry({ Time: time })).toMatchObject({
    startedAt: '2025-09-23T12:00:00-07:00',
    notes: `Time: ${time}`,
  });
});

it.each([
  [{ Date: '2025-09-23 Total' }, 'isn’t the date of one session'],
  [{ Date: '2025-09-22 to 2025-09-28' }, 'isn’t the date of one session'],
  [{ Date: '2025-09-23 18:00', End: '2025-09-24 19:00' }, 'Duration must be 1–600 minutes'],
  [{ 'UTC offset': 'Lisbon' }, '“Lisbon” isn’t an offset'],
])('skips %j with a reason', (record, expectedReason) => {
  expect(parseRecord(record).skippedRows[0].reason).toContain(expectedReason);
});

describe('a time without AM or PM', () => {
  const parseTimes = (times, options?) =>
    parseJournalCsv(
      buildCsv(
        ...times.map((time) => ({ Date: '2025-09-23', Time: time, Style: 'Gi', Minutes: 30 })),
      ),
      options,
    );
  const listTimes = ({ entries }) => entries.map(({ startedAt }) => startedAt.slice(11, 16));

  it('raises a question with one time for each hour', () => {
    expect(parseTimes(['6:30', '1:00', '6:00', '8pm']).questions).toEqual([
      { option: 'meridiems', writtenMinutes: [60, 390], rowCount: 3 },
    ]);
  });

  it('is between 9 AM and 9 PM without an answer', () => {
    expect(listTimes(parseTimes(['1:00', '8', '9:00']))).toEqual(['13:00', '20:00', '09:00']);
  });

  it('follows the answer for its hour', () => {
    const result = parseTimes(['6:30', '7:00'], { meridiems: { 6: 'am' } });

    expect(listTimes(result)).toEqual(['06:30', '19:00']);
  });

  it.each(['18:30', '07:00'])('is as written in a column with %s', (otherTime) => {
    expect(listTimes(parseTimes(['6:30', otherTime]))).toEqual(['06:30', otherTime]);
  });

  it.each(['am', 'pm'])('keeps the length of a range with the answer %s', (meridiem) => {
    const { entries } = parseRecord({ Time: '6:30-8:00' }, { meridiems: { 6: meridiem } });

    expect(entries).toMatchObject([{ durationMin: 90 }]);
  });
});
