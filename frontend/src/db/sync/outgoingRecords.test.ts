import { buildEntry } from '@test/builders/journal';
import { buildSyncRecord } from '@test/builders/sync';
import { createTestDatabase } from '@test/testDatabase';

import { getOutgoingBatch } from './outgoingRecords';
import { deleteEntry } from '../journal/journalQueries';

const createJournal = (length, overrides?) =>
  createTestDatabase({ journal_entry: Array.from({ length }, () => buildEntry(overrides)) });

it('sends neither the dirty flag nor derived columns', async () => {
  const entry = buildEntry();

  expect(await getOutgoingBatch(await createJournal(1, entry))).toEqual([
    buildSyncRecord(entry, { updatedAt: expect.any(String), fieldUpdatedAt: {} }),
  ]);
});

it('sends a deletion without its data', async () => {
  const database = await createJournal(1, { id: 'entry' });
  await database.runTransaction((transaction) => deleteEntry(transaction, 'entry'));

  expect(await getOutgoingBatch(database)).toMatchObject([{ deleted: true, data: null }]);
});

it('limits a batch to 500 records', async () => {
  expect(await getOutgoingBatch(await createJournal(501))).toHaveLength(500);
});

it('limits a batch to 1 MB of UTF-8', async () => {
  const batch = await getOutgoingBatch(await createJournal(100, { notes: '柔'.repeat(5000) }));

  const recordBytes = Buffer.byteLength(JSON.stringify(batch[0]));
  expect(batch).toHaveLength(Math.floor(1_000_000 / recordBytes));
});
