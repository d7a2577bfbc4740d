import { calculateWeekStreaks } from './streaks';

const MONDAY = 1;
const TODAY = '2027-01-08';

function calculateStreaks(weekStarts, breakRanges = []) {
  const weekTotals = weekStarts.map((weekStart) => ({
    weekStart,
    sessionCount: 1,
    totalMinutes: 60,
  }));
  return calculateWeekStreaks(weekTotals, breakRanges, TODAY, MONDAY);
}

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

describe('with the weeks of 14 and 21 December empty', () => {
  it.each([
    ['skips the empty weeks inside a break', '2026-12-14', '2026-12-27', 3],
    ['skips an empty week that a break covers in part', '2026-12-20', '2026-12-21', 3],
    ['counts a week with a session inside a break', '2026-12-01', '2027-01-08', 3],
    ['ends the streak at an empty week after a break', '2026-12-14', '2026-12-20', 2],
  ])('%s', (_title, startDay, endDay, expectedWeekCount) => {
    const streaks = calculateStreaks(
      ['2026-12-07', '2026-12-28', '2027-01-04'],
      [{ startDay, endDay }],
    );

    expect(streaks.currentWeekCount).toBe(expectedWeekCount);
  });
});
