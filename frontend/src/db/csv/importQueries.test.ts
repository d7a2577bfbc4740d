import { eq } from 'drizzle-orm';
import * as z from 'zod/mini';

import { buildCsvSession } from '@test/builders/csv';
import { buildEntry, buildEntryOnDay } from '@test/builders/journal';
import { createTestConnection, createTestDatabase } from '@test/testDatabase';

import { openDatabase } from '../database';
import { deleteImportedRecords, getUndoCounts, importRecords } from './importQueries';
import { deleteEntry, listEntries, saveEntries } from '../journal/journalQueries';
import { journalEntries } from '../schema/journal';

const ENTRIES = ['2026-03-02', '2026-01-05', '2026-03-02'].map((day) => buildEntryOnDay(day));
const PROMOTION = { date: '2025-08-21', belt: 'blue', stripeCount: 0, notes: '' };

const runImport = (database, entries, request = {}) =>
  database.runTransaction((transaction) =>
    importRecords(transaction, {
      sessions: entries.map(buildCsvSession),
      promotions: [],
      includedIds: new Set(),
      ...request,
    }),
  );
const undoImport = (database, { idPrefix }, draftIds = []) =>
  database.runTransaction((transaction) =>
    deleteImportedRecords(transaction, { idPrefix, draftIds }),
  );

afterEach(() => jest.restoreAllMocks());

it('saves each entry under its own UUID', async () => {
  const database = await createTestDatabase();

  await runImport(database, ENTRIES);

  const ids = (await listEntries(database)).map(({ id }) => id);
  expect(ids.filter((id) => z.uuidv4().safeParse(id).success)).toHaveLength(3);
});

it('adds nothing on a second import', async () => {
  const database = await createTestDatabase();
  await runImport(database, ENTRIES);

  expect(await runImport(database, ENTRIES)).toMatchObject({ entryCount: 0 });
  expect(await listEntries(database)).toHaveLength(3);
});

it.each([
  [[], 0],
  [['early'], 1],
])('with the included ids %j, saves %i possible duplicates', async (ids, entryCount) => {
  const database = await createTestDatabase({ journal_entry: [buildEntry()] });
  const entry = buildEntry({ id: 'early', startedAt: '2027-01-04T07:00:00+00:00' });

  const result = await runImport(database, [entry], { includedIds: new Set(ids) });

  expect(result).toMatchObject({ entryCount });
});

it('saves a promotion only if its rank is not saved yet', async () => {
  const database = await createTestDatabase();
  await runImport(database, [], { promotions: [PROMOTION] });
  const promotions = [
    { ...PROMOTION, date: '2025-08-22' },
    { ...PROMOTION, stripeCount: 1 },
  ];

  expect(await runImport(database, [], { promotions })).toMatchObject({ promotionCount: 1 });
});

it('removes imported promotions on Undo', async () => {
  const database = await createTestDatabase();
  const request = { promotions: [PROMOTION] };

  await undoImport(database, await runImport(database, [], request));

  expect(await runImport(database, [], request)).toMatchObject({ promotionCount: 1 });
});

it.each([1, 3])('keeps the edited one of %i imported entries on Undo', async (entryCount) => {
  const database = await createTestDatabase();
  const result = await runImport(database, ENTRIES.slice(0, entryCount));
  const editedEntry = { ...(await listEntries(database))[0], notes: 'Added later' };
  await database.runTransaction((transaction) => saveEntries(transaction, [editedEntry]));

  expect(await undoImport(database, result)).toMatchObject({ editedEntryCount: 1 });
  expect(await listEntries(database)).toEqual([editedEntry]);
});

it('keeps an entry that release 1.0.0 edited, which stored no field times', async () => {
  const database = await createTestDatabase();
  const result = await runImport(database, ENTRIES);
  const [entry] = await listEntries(database);
  await database.runTransaction((transaction) =>
    transaction
      .update(journalEntries)
      .set({ updatedAt: '2999-01-01T00:00:00.000Z' })
      .where(eq(journalEntries.id, entry.id)),
  );

  await undoImport(database, result);

  expect(await listEntries(database)).toEqual([entry]);
});

it('keeps an entry with unsaved changes on Undo', async () => {
  const database = await createTestDatabase();
  const result = await runImport(database, ENTRIES);
  const [entry] = await listEntries(database);

  await undoImport(database, result, [entry.id]);

  expect(await listEntries(database)).toEqual([entry]);
});

it('undoes all of an import during which the clock advanced', async () => {
  const database = await createTestDatabase();
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 1));

  await undoImport(database, await runImport(database, Array(501).fill(buildEntry())));

  expect(await listEntries(database)).toEqual([]);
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

  expect(await runImport(database, ENTRIES)).toMatchObject({ entryCount: 3 });
});

it('counts only the imported entries that still exist', async () => {
  const database = await createTestDatabase();
  const { idPrefix } = await runImport(database, ENTRIES);
  const [{ id }] = await listEntries(database);

  await database.runTransaction((transaction) => deleteEntry(transaction, id));

  expect(await getUndoCounts(database, { idPrefix, draftIds: [] })).toMatchObject({
    entryCount: 2,
    editedEntryCount: 0,
  });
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
    entryCount: 500,
  });
});
