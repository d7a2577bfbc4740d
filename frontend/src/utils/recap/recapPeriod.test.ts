import {
  addRecapPeriods,
  getRecapRange,
  parseRecapPeriod,
  serializeRecapPeriod,
} from './recapPeriod';

const TODAY = '2027-01-08';

it.each([
  ['2024-02', '2024-02-01', '2024-02-29'],
  ['2026', '2026-01-01', '2026-12-31'],
  ['2026-13', '2027-01-01', '2027-01-31'],
  [undefined, '2027-01-01', '2027-01-31'],
])('parses the period %s as %s to %s', (text, startDay, endDay) => {
  expect(getRecapRange(parseRecapPeriod(text, TODAY))).toEqual({ startDay, endDay });
});

it.each([
  ['2027-01', '2026-12'],
  ['2027', '2026'],
])('subtracts one period from %s to give %s', (text, expectedText) => {
  expect(serializeRecapPeriod(addRecapPeriods(parseRecapPeriod(text, TODAY), -1, TODAY))).toBe(
    expectedText,
  );
});

it('limits the month of the next year to the current month', () => {
  expect(addRecapPeriods({ unit: 'year', month: '2026-12' }, 1, TODAY).month).toBe('2027-01');
});
