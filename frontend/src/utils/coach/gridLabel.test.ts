import { buildGridLabel } from './gridLabel';

it.each([
  ['Morning Gi', ['Morning', 'Gi']],
  ['Lunch No-Gi', ['Lunch', 'No-Gi']],
  ['Lunchtime class', ['Lunch', 'class']],
  ['No-Gi Advanced', ['No-Gi', 'Adv.']],
])('labels %s on a 390 px screen', (title, expectedLines) => {
  expect(buildGridLabel(title, 42)).toEqual(expectedLines);
});

it.each([
  ['Morning Gi', ['AM', 'Gi']],
  ['Lunch No-Gi', ['Lunch', 'No-Gi']],
  ['Fundamentals', ['Fund.']],
  ['Kids (7-12) competition team', ['Kids', '7-12']],
  ['Gi - Beginners', ['Gi', 'Beg.']],
  ['BJJ Conditioning', ['BJJ', 'C.']],
  ['Strength & Conditioning', ['SC']],
])('labels %s on a 320 px screen', (title, expectedLines) => {
  expect(buildGridLabel(title, 32)).toEqual(expectedLines);
});
