import { formatCount, formatMinutes, formatSeconds } from './numberFormat';

it.each([
  [0, '0 sessions'],
  [1, '1 session'],
  [1204, '1,204 sessions'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'session')).toBe(expectedText);
});

it.each([
  [45, '45m'],
  [60, '1h 00m'],
  [330, '5h 30m'],
])('formats %i minutes as "%s"', (totalMinutes, expectedText) => {
  expect(formatMinutes(totalMinutes)).toBe(expectedText);
});

it.each([
  [0, '0:00'],
  [544, '9:04'],
  [3723, '1:02:03'],
])('formats %i seconds as "%s"', (totalSec, expectedText) => {
  expect(formatSeconds(totalSec)).toBe(expectedText);
});
