import { buildTaughtClass } from '@test/builders/coach';
import { buildEntry } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import { findClassSessionId } from './classSession';

async function findSessionId(id, localTime) {
  const database = await createTestDatabase({
    journal_entry: [buildEntry({ id, startedAt: `${localTime}:00+09:00`, durationMin: 60 })],
  });
  return findClassSessionId(database, buildTaughtClass('2027-01-04'));
}

it('finds the session of the class after its date was edited', async () => {
  const id = 'class:fundamentals:2027-01-04';

  expect(await findSessionId(id, '2026-12-01T07:00')).toBe(id);
});

it.each(['2027-01-04T17:01', '2027-01-04T18:59'])(
  'finds an overlapping session at %s',
  async (localTime) => {
    expect(await findSessionId('entry', localTime)).toBe('entry');
  },
);

it.each(['2027-01-04T17:00', '2027-01-04T19:00', '2027-01-05T18:00'])(
  'ignores a session at %s',
  async (localTime) => {
    expect(await findSessionId('entry', localTime)).toBeNull();
  },
);
