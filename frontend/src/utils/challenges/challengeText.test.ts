import { buildProgress } from '@test/builders/challenges';

import { formatGoal, formatPace, formatSessionTitle, formatTimeframe } from './challengeText';

it.each([
  ['submission', '3 submissions in 7 days'],
  ['sweep', '3 sweeps in 7 days'],
  ['pass', '3 passes in 7 days'],
])('formats the goal for a %s as "%s"', (kind, expectedText) => {
  expect(formatGoal({ targetCount: 3, days: 7 }, kind)).toBe(expectedText);
});

it.each([
  ['2027-01-04', '7 days left'],
  ['2027-01-10', '1 day left'],
  ['2027-01-11', 'Last day'],
  ['2027-01-12', 'Jan 4 – Jan 11'],
])('formats the timeframe on %s as "%s"', (today, expectedText) => {
  expect(formatTimeframe(buildProgress(), today)).toBe(expectedText);
});

it.each([
  ['On pace', {}, '2027-01-04'],
  ['2 ahead of pace', { deltas: [1, 1] }, '2027-01-05'],
  ['1 behind pace', { deltas: [1, 1] }, '2027-01-11'],
  ['1 short', { deltas: [1, 1] }, '2027-01-12'],
  ['6 days to spare', { deltas: [1, 1, 1] }, '2027-01-12'],
  ['On the last day', { landedCounts: { '2027-01-11': 3 } }, '2027-01-12'],
  ['Stopped early', { deltas: [1, 1, 1], abandonedAt: '2027-01-05T08:00:00.000Z' }, '2027-01-06'],
])('formats the pace as "%s"', (expectedText, overrides, today) => {
  expect(formatPace(buildProgress(overrides), today)).toBe(expectedText);
});

it.each([
  ['nogi', 'open_mat', 'No-Gi open mat'],
  ['gi', 'other', 'Gi session'],
  ['other', 'class', 'Class'],
])('formats category %s with session type %s as "%s"', (category, sessionType, expectedTitle) => {
  expect(formatSessionTitle({ category, sessionType })).toBe(expectedTitle);
});
