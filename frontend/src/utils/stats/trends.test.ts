import { describeMonthOutcome } from './trends';

it.each([
  ['submission', undefined, null, 'Landed 3 · Caught in 4'],
  ['submission', 'round', 12, 'Landed 0.25 · Caught in 0.33 per round, over 12 rounds'],
  ['pass', 'session', 1, 'Landed 3 · Conceded 4 per session, over 1 session'],
  ['sweep', 'round', 0, 'No rounds logged'],
])(
  'describes a %s trend with denominator %s of %s',
  (kind, denominator, denominatorCount, expectedText) => {
    const outcome = { month: '2027-01', landedCount: 3, concededCount: 4, denominatorCount };

    expect(describeMonthOutcome(outcome, kind, denominator)).toBe(expectedText);
  },
);
