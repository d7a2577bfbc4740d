import { DrizzleQueryError } from 'drizzle-orm/errors';
import { format } from 'node:util';

import { describeLoggedErrors, logError } from './errorLog';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it.each([
  [
    'SQL parameters',
    new DrizzleQueryError(
      'insert into journal_entry',
      ['Rolled with Sam'],
      new Error('database or disk is full'),
    ),
    'Error, caused by Error, database or disk is full',
  ],
  [
    'a request',
    Object.assign(new Error('POST /auth?email=sam@example.org'), {
      code: 'ERR_NETWORK',
      config: { headers: { Authorization: 'Bearer secret' } },
    }),
    'Error, ERR_NETWORK',
  ],
  [
    'a code that is not an identifier',
    Object.assign(new TypeError(), { code: 'sam@example.org' }),
    'TypeError',
  ],
  ['a thrown string', 'Rolled with Sam', 'string'],
])('describes an error without the text of %s', (_source, error, expectedDescription) => {
  jest.useFakeTimers({ now: new Date('2027-01-08T21:00:00Z') });

  logError('saveEntry', error);

  expect(describeLoggedErrors().at(-1)).toBe(
    `2027-01-08T21:00:00.000Z saveEntry: ${expectedDescription}`,
  );
});

describe('the device log', () => {
  function getConsoleOutput(error) {
    logError('saveEntry', error);
    return format(...jest.mocked(console.warn).mock.lastCall);
  }

  it('gets no SQL parameter', () => {
    const error = new DrizzleQueryError('insert', ['Rolled\n    at Sam’s gym'], new Error());

    expect(getConsoleOutput(error)).not.toContain('Sam');
  });

  it('gets no token from the cause of an error', () => {
    const cause = Object.assign(new Error(), { headers: { Authorization: 'Bearer secret' } });

    expect(getConsoleOutput(new Error('Request failed', { cause }))).not.toContain('secret');
  });

  it('gets the stack frames', () => {
    expect(getConsoleOutput(new TypeError('Invalid entry'))).toContain('errorLog.test.ts');
  });
});

it('keeps the latest 50 errors', () => {
  for (let index = 0; index < 60; index += 1) logError(`operation${index}`, new Error());

  expect(describeLoggedErrors()[0]).toContain('operation10:');
});
