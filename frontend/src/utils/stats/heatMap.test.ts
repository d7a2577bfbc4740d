import { TIME_ZONES } from '@test/timeZones';

import { buildHeatMapGrid } from './heatMap';

const SUNDAY = 0;
const MONDAY = 1;
const RANGE = { startDay: '2027-03-10', endDay: '2027-04-05' };

function findCell({ totalMinutes = 60, weekStartsOn = MONDAY } = {}) {
  const dayTotals = [{ day: '2027-04-04', sessionCount: 1, totalMinutes }];
  return buildHeatMapGrid(RANGE, dayTotals, weekStartsOn).cells.find((cell) => cell.trainingDay);
}

it('has one cell for each day of the range', () => {
  const { cells } = buildHeatMapGrid(RANGE, [], MONDAY);

  expect(cells.filter(({ level }) => level !== 'outside')).toHaveLength(27);
});

it.each(TIME_ZONES)('positions a Sunday after a DST change in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(findCell()).toMatchObject({ column: 3, row: 6 });
});

it('starts each column on weekStartsOn', () => {
  expect(findCell({ weekStartsOn: SUNDAY })).toMatchObject({ column: 4, row: 0 });
});

it.each([
  [119, 'short'],
  [120, 'long'],
])('gives %i minutes the level %s', (totalMinutes, expectedLevel) => {
  expect(findCell({ totalMinutes }).level).toBe(expectedLevel);
});

it('labels the column in which each month starts', () => {
  expect(buildHeatMapGrid(RANGE, [], MONDAY).monthLabels).toEqual([
    { day: '2027-03-01', column: 0 },
    { day: '2027-04-01', column: 3 },
  ]);
});

it('omits a first label that would overlap the second', () => {
  const { monthLabels } = buildHeatMapGrid({ ...RANGE, startDay: '2027-03-25' }, [], MONDAY);

  expect(monthLabels).toEqual([{ day: '2027-04-01', column: 1 }]);
});
