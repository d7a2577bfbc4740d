import { abbreviateTitle } from './weekGrid';

it.each([
  ['Fundamentals', ['Fund']],
  ['Judo', ['Judo']],
  ['No-Gi Advanced', ['No-Gi', 'Adv']],
  ['Kids (7-12) competition team', ['Kids', '7-12']],
  ['Gi - Beginners', ['Gi', 'Beg']],
  ['BJJ🥋🥋', ['BJJ🥋']],
])('abbreviates %s', (title, expectedLines) => {
  expect(abbreviateTitle(title)).toEqual(expectedLines);
});
