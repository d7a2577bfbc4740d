import { TIME_ZONES } from '@test/timeZones';

import { calculateWeekStreaks, fillEmptyWeeks } from './weeks';

const MONDAY = 1;
const TODAY = '2027-01-08';

const buildWeekTotal = (weekStart) => ({ weekStart, sessionCount: 1, totalMin: 60 });
const calculateStreaks = (weekStarts) =>
  calculateWeekStreaks(weekStarts.map(buildWeekTotal), TODAY, MONDAY);

it.each(TIME_ZONES)('fills the empty weeks across a DST change in %s', (timeZone) => {
  setTimeZone(timeZone);
  const range = { startDay: '2027-03-10', endDay: '2027-04-05' };

  expect(fillEmptyWeeks([buildWeekTotal('2027-03-22')], range, MONDAY)).toMatchObject([
    { weekStart: '2027-03-08', sessionCount: 0 },
    { weekStart: '2027-03-15', sessionCount: 0 },
    { weekStart: '2027-03-22', sessionCount: 1 },
    { weekStart: '2027-03-29', sessionCount: 0 },
    { weekStart: '2027-04-05', sessionCount: 0 },
  ]);
});

it('extends the streak with the current week', () => {
  expect(calculateStreaks(['2026-12-28', '2027-01-04']).currentWeekCount).toBe(2);
});

it('keeps the streak while the unfinished week is empty', () => {
  expect(calculateStreaks(['2026-12-21', '2026-12-28']).currentWeekCount).toBe(2);
});

it('ends the streak after a finished empty week', () => {
  expect(calculateStreaks(['2026-12-14', '2026-12-21'])).toEqual({
    currentWeekCount: 0,
    bestWeekCount: 2,
  });
});

it('has no streak when the only session is next week', () => {
  expect(calculateStreaks(['2027-01-11'])).toEqual({ currentWeekCount: 0, bestWeekCount: 0 });
});
