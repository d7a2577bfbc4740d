import { buildEntry, buildTechnique } from '@test/builders/journal';
import { listRows } from '@test/storedRecords';
import { createTestDatabase, saveTestRecords } from '@test/testDatabase';

import { deleteEntry } from './journal/journalQueries';

const entry = buildEntry();

async function saveAndReadEntry(overrides) {
  const [row] = await listRows(
    await createTestDatabase({ journal_entry: [buildEntry(overrides)] }),
  );
  return row;
}

async function createDatabaseWithDeletion() {
  const database = await createTestDatabase({ journal_entry: [entry] });
  await database.runTransaction((transaction) => deleteEntry(transaction, entry.id));
  return database;
}

it('marks a saved record as dirty', async () => {
  expect(await saveAndReadEntry({})).toMatchObject({ dirty: true, deleted: false });
});

it('removes U+0000 and replaces lone surrogates, in nested values too', async () => {
  const row = await saveAndReadEntry({
    notes: 'a\u0000b 🥋',
    techniques: [buildTechnique('\ud83e')],
  });

  expect(row).toMatchObject({ notes: 'ab 🥋', techniques: [{ name: '\ufffd' }] });
});

it.each(['007', 'null', '{"a": 1}'])('stores the text %s as text', async (notes) => {
  expect((await saveAndReadEntry({ notes })).notes).toBe(notes);
});

it('keeps a deleted row as a change to upload', async () => {
  expect(await listRows(await createDatabaseWithDeletion())).toMatchObject([
    { deleted: true, dirty: true },
  ]);
});

it('does not renew a deletion, which could then overwrite a later edit', async () => {
  const database = await createDatabaseWithDeletion();
  const rows = await listRows(database);

  await database.runTransaction((transaction) => deleteEntry(transaction, entry.id));

  expect(await listRows(database)).toEqual(rows);
});

it('restores a deleted row that is saved again', async () => {
  const database = await createDatabaseWithDeletion();

  await saveTestRecords(database, { journal_entry: [entry] });

  expect(await listRows(database)).toMatchObject([{ deleted: false }]);
});
