import { describeMonthOutcome } from './trends';

const buildOutcome = (denominatorCount) => ({
  month: '2027-01',
  landedCount: 3,
  concededCount: 4,
  denominatorCount,
});

it('gives counts without a denominator', () => {
  expect(describeMonthOutcome(buildOutcome(null)).subtitle).toBe('Landed 3 · Caught in 4');
});

it('gives rates and names their denominator', () => {
  expect(describeMonthOutcome(buildOutcome(12), 'pass', 'round')).toEqual({
    title: 'January 2027 · 12 rounds',
    subtitle: 'Landed 0.25 · Conceded 0.33 per round',
  });
});

it('gives no rate for a month without rounds', () => {
  expect(describeMonthOutcome(buildOutcome(0), 'pass', 'round').subtitle).toBe('No rounds logged');
});
