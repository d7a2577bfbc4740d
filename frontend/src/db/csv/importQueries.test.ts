import * as z from 'zod/mini';

import { buildEntry, buildEntryOnDay } from '@test/builders/journal';
import { createTestConnection, createTestDatabase } from '@test/testDatabase';

import { openDatabase } from '../database';
import { countImportedEntries, deleteImportedEntries, importEntries } from './importQueries';
import { deleteEntry, listEntries } from '../journal/journalQueries';

const ENTRIES = ['2026-03-02', '2026-01-05', '2026-03-02'].map((day) => buildEntryOnDay(day));

const runImport = (database, entries) =>
  database.runTransaction((transaction) => importEntries(transaction, entries));
const undoImport = (database, { idPrefix }) =>
  database.runTransaction((transaction) => deleteImportedEntries(transaction, idPrefix));

it('saves each entry under its own UUID', async () => {
  const database = await createTestDatabase();

  await runImport(database, ENTRIES);

  const ids = (await listEntries(database)).map(({ id }) => id);
  expect(ids.filter((id) => z.uuidv4().safeParse(id).success)).toHaveLength(3);
});

it('adds nothing on a second import', async () => {
  const database = await createTestDatabase();
  await runImport(database, ENTRIES);

  expect(await runImport(database, ENTRIES)).toMatchObject({ addedCount: 0 });
  expect(await listEntries(database)).toHaveLength(3);
});

it('undoes one import and keeps logged entries and earlier imports', async () => {
  const database = await createTestDatabase({ journal_entry: [ENTRIES[0]] });
  await runImport(database, [buildEntryOnDay('2026-02-01')]);
  const expectedEntries = await listEntries(database);

  await undoImport(database, await runImport(database, ENTRIES));

  expect(await listEntries(database)).toEqual(expectedEntries);
});

it('imports a file again after its import was undone', async () => {
  const database = await createTestDatabase();
  await undoImport(database, await runImport(database, ENTRIES));

  expect(await runImport(database, ENTRIES)).toMatchObject({ addedCount: 3 });
});

it('counts only the imported entries that still exist', async () => {
  const database = await createTestDatabase();
  const { idPrefix } = await runImport(database, ENTRIES);
  const [{ id }] = await listEntries(database);

  await database.runTransaction((transaction) => deleteEntry(transaction, id));

  expect(await countImportedEntries(database, idPrefix)).toBe(2);
});

it('saves nothing when the disk fills partway through an import', async () => {
  const connection = await createTestConnection();
  const database = await openDatabase(connection);
  await runImport(database, ENTRIES);
  const [[pageCount]] = await connection.executeStatement('PRAGMA page_count');
  await connection.executeStatement(`PRAGMA max_page_count = ${pageCount + 100}`);

  await expect(runImport(database, Array(5000).fill(buildEntry()))).rejects.toThrow();

  expect(await listEntries(database)).toHaveLength(3);
  // The first statement's 500 rows fit, so the failure came after a successful write.
  expect(await runImport(database, Array(500).fill(buildEntry()))).toMatchObject({
    addedCount: 500,
  });
});
