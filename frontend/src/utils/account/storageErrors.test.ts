import { getRetryAdvice } from './storageErrors';

it.each([
  [new Error('database or disk is full'), 'Free up some space and try again.'],
  [new TypeError('undefined is not a function'), 'Try again.'],
])('getRetryAdvice(%s) returns "%s"', (error, expectedAdvice) => {
  expect(getRetryAdvice(error)).toBe(expectedAdvice);
});
