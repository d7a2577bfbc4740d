import { TIME_ZONES } from '@test/timeZones';

import { buildOffsetTimestamp, countDays, getLocalDay, getWeekStart, addDaysToDay } from './dates';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2027-03-13', '2027-03-15'],
    ['2027-03-27', '2027-03-29'],
    ['2026-10-31', '2026-11-02'],
    ['2018-11-03', '2018-11-05'],
  ])('shifts %s by two days across a DST change', (day, expectedDay) => {
    expect(addDaysToDay(day, 2)).toBe(expectedDay);
  });

  it('counts both ends of a range that contains a DST change', () => {
    expect(countDays({ startDay: '2027-03-01', endDay: '2027-04-30' })).toBe(61);
  });

  it('puts a Sunday at the end of a week that starts on Monday', () => {
    expect(getWeekStart('2027-03-14', 1)).toBe('2027-03-08');
  });

  it('puts a Sunday at the start of a week that starts on Sunday', () => {
    expect(getWeekStart('2027-03-14', 0)).toBe('2027-03-14');
  });
});

it.each([
  ['America/Los_Angeles', '2027-01-03'],
  ['Asia/Tokyo', '2027-01-04'],
])('takes the local day of an instant in %s', (timeZone, expectedDay) => {
  setTimeZone(timeZone);

  expect(getLocalDay(new Date('2027-01-03T22:00:00Z'))).toBe(expectedDay);
});

it.each([
  ['UTC', '2027-01-04', '+00:00'],
  ['Asia/Kolkata', '2027-01-04', '+05:30'],
  ['America/Los_Angeles', '2027-01-04', '-08:00'],
  ['America/Los_Angeles', '2027-07-05', '-07:00'],
])('writes the UTC offset of %s on %s', (timeZone, day, expectedOffset) => {
  setTimeZone(timeZone);

  expect(buildOffsetTimestamp(day, '07:00')).toBe(`${day}T07:00:00${expectedOffset}`);
});

it('keeps a time that a DST change skips', () => {
  setTimeZone('America/Los_Angeles');

  expect(buildOffsetTimestamp('2027-03-14', '02:30')).toMatch(/^2027-03-14T02:30:00/);
});
