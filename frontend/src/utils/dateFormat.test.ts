import { getCalendars } from 'expo-localization';

import { TIME_ZONES } from '@test/timeZones';

import {
  formatAge,
  formatClockTime,
  formatDay,
  formatDayRange,
  formatRelativeDay,
  resetClockFormatter,
} from './dateFormat';

const TODAY = '2027-01-08';

beforeEach(resetClockFormatter);

it('reads the clock setting once for many times', () => {
  getCalendars.mockClear();

  ['07:00', '18:30'].forEach(formatClockTime);

  expect(getCalendars).toHaveBeenCalledTimes(1);
});

it.each(TIME_ZONES)('formats a day without shifting it in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDay('2027-01-04', 'weekdayDayMonthLong')).toBe('Monday, January 4');
});

it.each([
  [true, /^18:30$/],
  [false, /^6:30\sPM$/],
])('follows the device setting uses24hourClock = %s', (uses24hourClock, expectedPattern) => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock }]);

  expect(formatClockTime('18:30')).toMatch(expectedPattern);
});

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-02', 'Jan 2'],
  ['2026-12-30', 'Dec 30, 2026'],
])('formats %s relative to today as "%s"', (day, expectedText) => {
  expect(formatRelativeDay(day, TODAY)).toBe(expectedText);
});

it('names the year once in a range within an earlier year', () => {
  const range = { startDay: '2026-08-03', endDay: '2026-08-09' };

  expect(formatDayRange(range, TODAY)).toBe('Aug 3 – Aug 9, 2026');
});

it.each([
  ['2027-01-08T12:05:00Z', 'just now'],
  ['2027-01-08T11:58:00Z', '2 min ago'],
  ['2027-01-08T09:00:00Z', '3 h ago'],
  ['2027-01-07T11:00:00Z', '1 day ago'],
  ['2026-12-20T12:00:00Z', '2 weeks ago'],
  ['2026-08-01T12:00:00Z', '5 months ago'],
  ['2024-05-01T12:00:00Z', '2 years ago'],
])('formats the age of %s as "%s"', (timestamp, expectedText) => {
  expect(formatAge(timestamp, new Date('2027-01-08T12:00:00Z'))).toBe(expectedText);
});
