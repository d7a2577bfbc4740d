import { buildChallenge } from '@test/builders/challenges';

import { getCountedRange, getLastDay } from './challenge';

describe('getLastDay', () => {
  it('adds days to the start date', () => {
    expect(getLastDay({ startDate: '2027-01-04', days: 7 })).toBe('2027-01-11');
  });

  it('counts calendar days across the end of daylight saving time', () => {
    setTimeZone('America/New_York');

    expect(getLastDay({ startDate: '2027-11-01', days: 14 })).toBe('2027-11-15');
  });
});

describe('getCountedRange', () => {
  it.each([
    ['on the last day', null, '2027-01-11'],
    ['on the local day of abandonment', '2027-01-06T20:00:00.000Z', '2027-01-07'],
    ['no earlier than the start date', '2026-12-01T00:00:00.000Z', '2027-01-04'],
    ['no later than the last day', '2027-02-01T00:00:00.000Z', '2027-01-11'],
  ])('ends %s', (_description, abandonedAt, expectedEndDay) => {
    setTimeZone('Asia/Tokyo');

    expect(getCountedRange(buildChallenge({ abandonedAt })).endDay).toBe(expectedEndDay);
  });
});
