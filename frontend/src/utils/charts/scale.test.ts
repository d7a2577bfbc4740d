import { listScaleTicks } from './scale';

it.each([
  [0, 0, 1, [0, 1]],
  [0, 3, 1, [0, 1, 2, 3]],
  [0, 5, 1, [0, 2, 4, 6]],
  [0, 37, 1, [0, 10, 20, 30, 40]],
  [-7, 2, 1, [-10, -5, 0, 5]],
  [-1.2, 0.6, 0.01, [-1.5, -1, -0.5, 0, 0.5, 1]],
])('covers %d to %d in steps of at least %d', (minValue, maxValue, minStep, expectedTicks) => {
  expect(listScaleTicks(minValue, maxValue, minStep)).toEqual(expectedTicks);
});
