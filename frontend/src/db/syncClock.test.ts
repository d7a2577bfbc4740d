import { createTestDatabase } from '@test/testDatabase';

import { advanceSyncClock, generateUpdatedAt } from './syncClock';

const NOW = '2027-01-08T12:00:00.000Z';

async function generateAfterSeeing(...timestamps) {
  const database = await createTestDatabase();
  return database.runTransaction(async (transaction) => {
    for (const timestamp of timestamps) await advanceSyncClock(transaction, timestamp);
    return [await generateUpdatedAt(transaction), await generateUpdatedAt(transaction)];
  });
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW)));

it('starts at the current time and never repeats a value', async () => {
  expect(await generateAfterSeeing()).toEqual([NOW, '2027-01-08T12:00:00.001Z']);
});

it('stays ahead of the greatest value received from another device', async () => {
  const [updatedAt] = await generateAfterSeeing(
    '2030-01-01T00:00:00.000Z',
    '2028-01-01T00:00:00.000Z',
  );

  expect(updatedAt).toBe('2030-01-01T00:00:00.001Z');
});
