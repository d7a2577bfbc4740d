import { buildProgress } from '@test/builders/challenges';

import { listPacePoints } from './pace';

it('accumulates the count with one point a day', () => {
  const progress = buildProgress({ landedCounts: { '2027-01-04': 2 }, deltas: [1, 1, -1] });

  expect(listPacePoints(progress)).toEqual([
    { dayIndex: 0, count: 2 },
    { dayIndex: 1, count: 3 },
  ]);
});

it('plots a log dated before the start date on the first day', () => {
  const progress = buildProgress({ startDate: '2027-01-06', deltas: [1] });

  expect(listPacePoints(progress)).toEqual([{ dayIndex: 0, count: 1 }]);
});
