import { getNextMilestoneHours } from './milestones';

it.each([
  [0, 10],
  [10, 25],
  [462, 500],
  [750, 1000],
  [2500, 3000],
])('sets the milestone after %i hours to %i', (totalHours, expectedHours) => {
  expect(getNextMilestoneHours(totalHours)).toBe(expectedHours);
});
