import { TIME_ZONES } from '@test/timeZones';

import { getPreviousRange, resolveStatsRange } from './ranges';

const JOURNAL_SPAN = { startDay: '2024-06-10', endDay: '2027-04-01' };

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['4_weeks', '2027-03-09'],
    ['3_months', '2027-01-06'],
    ['12_months', '2026-04-06'],
    ['all_time', '2024-06-10'],
  ])('starts %s on %s', (period, startDay) => {
    expect(resolveStatsRange(period, '2027-04-05', JOURNAL_SPAN)).toEqual({
      startDay,
      endDay: '2027-04-05',
    });
  });

  it('gives the previous range the same length', () => {
    expect(getPreviousRange({ startDay: '2027-03-09', endDay: '2027-04-05' })).toEqual({
      startDay: '2027-02-09',
      endDay: '2027-03-08',
    });
  });
});

it('ends tomorrow when an entry is dated then', () => {
  expect(resolveStatsRange('4_weeks', '2027-03-31', JOURNAL_SPAN).endDay).toBe('2027-04-01');
});

it('starts after the last day of a month that lacks the same date', () => {
  expect(resolveStatsRange('3_months', '2027-05-31', JOURNAL_SPAN).startDay).toBe('2027-03-01');
});
