import { buildEntry } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import { listEntries, saveEntries } from './journal/journalQueries';

async function saveEntryAndFail(transaction) {
  await saveEntries(transaction, [buildEntry()]);
  throw new Error('simulated failure');
}

it('rolls back a transaction that fails', async () => {
  const database = await createTestDatabase();

  await expect(database.runTransaction(saveEntryAndFail)).rejects.toThrow('simulated failure');

  expect(await listEntries(database)).toEqual([]);
});

it('keeps a write that starts while another transaction is failing', async () => {
  const database = await createTestDatabase();
  const entry = buildEntry();

  await Promise.allSettled([
    database.runTransaction(saveEntryAndFail),
    database.runTransaction((transaction) => saveEntries(transaction, [entry])),
  ]);

  expect(await listEntries(database)).toEqual([entry]);
});

it('reports the tables that a commit changed', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runTransaction((transaction) => saveEntries(transaction, [buildEntry()]));

  expect(listener.mock.calls[0][0]).toContain('journal_entry');
});

it('reports nothing after a rollback', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await Promise.allSettled([database.runTransaction(saveEntryAndFail)]);

  expect(listener).not.toHaveBeenCalled();
});
