import { TIME_ZONES } from '@test/timeZones';

import { fillEmptyWeeks, getStartOfLastWeeks } from './weeks';

const MONDAY = 1;

const buildWeekTotal = (weekStart) => ({ weekStart, sessionCount: 1, totalMinutes: 60 });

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

it('starts the last two weeks on the previous week’s first day', () => {
  expect(getStartOfLastWeeks('2027-01-08', 2, MONDAY)).toBe('2026-12-28');
});
