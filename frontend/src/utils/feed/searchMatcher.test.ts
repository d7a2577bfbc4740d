import { readFileSync } from 'node:fs';

import { createVideoMatcher } from './searchMatcher';

const SERVER_CASES = JSON.parse(
  readFileSync(require.resolve('../../../../backend/tests/feed/search_cases.json'), 'utf8'),
);

it.each(SERVER_CASES)('agrees with the server on $name', ({ queries, isMatch, ...video }) => {
  expect(createVideoMatcher(queries)(video)).toBe(isMatch);
});
