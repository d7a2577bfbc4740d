import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildEntry, buildEntryOnDay, buildTechnique } from '@test/builders/journal';
import { createTestConnection, createTestDatabase, saveTestRecords } from '@test/testDatabase';

import {
  listCustomTechniqueNames,
  REBUILD_BATCH_SIZE,
  rebuildOutdatedIndex,
  startJournalIndexing,
} from './journalIndex';
import { deleteEntry, getJournalTotal } from './journalQueries';
import { openDatabase } from '../database';
import { entryPartners, entryTechniques } from '../schema/journalIndex';

const HOUDINI_ENTRY = buildEntry({ id: 'logged', techniques: [buildTechnique('Houdini')] });
const HOUDINI_NOTE = { id: 'houdini', name: 'Houdini', kind: 'escape', notes: '', isFocus: false };

const countSessions = async (database, filter) =>
  (await getJournalTotal(database, filter)).sessionCount;

it('replaces the rows of an edited entry', async () => {
  const entry = buildEntry({ notes: 'Armbar' });
  const database = await createTestDatabase({ journal_entry: [entry] });

  await saveTestRecords(database, { journal_entry: [{ ...entry, notes: 'Kimura' }] });

  expect(await database.select().from(entryTechniques)).toMatchObject([{ name: 'Kimura' }]);
});

it('removes the rows of a deleted entry', async () => {
  const database = await createTestDatabase({
    journal_entry: [{ ...HOUDINI_ENTRY, partner: 'Sam' }],
  });

  await database.runTransaction((transaction) => deleteEntry(transaction, 'logged'));

  expect(await database.select().from(entryTechniques)).toEqual([]);
  expect(await database.select().from(entryPartners)).toEqual([]);
  expect(await listCustomTechniqueNames(database)).toEqual([]);
});

it.each([
  ['is logged', { journal_entry: [HOUDINI_ENTRY] }],
  ['gets a note', { technique_note: [HOUDINI_NOTE] }],
])('finds a custom name in older notes once it %s', async (_case, records) => {
  const database = await createTestDatabase({
    journal_entry: [buildEntry({ category: 'judo', notes: 'Two houdinis' })],
  });
  startJournalIndexing(database);

  await saveTestRecords(database, records);
  await new Promise((resolve) => database.subscribeToCommits(resolve));

  expect(await countSessions(database, { techniqueName: 'Houdini', category: 'judo' })).toBe(1);
});

it.each(['KNEE-WEDGE', 'knée wedges', 'kneewedging'])(
  'finds a new custom name in older notes that spell it "%s"',
  async (notes) => {
    const database = await createTestDatabase({ journal_entry: [buildEntry({ notes })] });
    await saveTestRecords(database, {
      technique_note: [{ ...HOUDINI_NOTE, id: 'kneewedge', name: 'Knee wedge' }],
    });

    await rebuildOutdatedIndex(database);

    expect(await countSessions(database, { techniqueName: 'Knee wedge' })).toBe(1);
  },
);

it('rewrites no entry that lacks a new custom name', async () => {
  const connection = await createTestConnection();
  const database = await openDatabase(connection);
  await saveTestRecords(database, { journal_entry: [buildEntry({ notes: 'Armbar' })] });
  await saveTestRecords(database, { technique_note: [HOUDINI_NOTE] });
  connection.failurePattern = /(?:insert into|delete from) "entry_/;

  await expect(rebuildOutdatedIndex(database)).resolves.toBeUndefined();
});

it('removes the mentions of a custom name that is no longer logged', async () => {
  const database = await createTestDatabase({
    journal_entry: [HOUDINI_ENTRY, buildEntry({ notes: 'Two houdinis' })],
  });
  await database.runTransaction((transaction) => deleteEntry(transaction, 'logged'));

  await rebuildOutdatedIndex(database);

  expect(await database.select().from(entryTechniques)).toEqual([]);
});

it('indexes the notes of release 1.0.0', async () => {
  const connection = await createTestConnection();
  await connection.executeStatement(
    readFileSync(path.join(__dirname, '../../../test/dumps/1.0.0/database.sql'), 'utf8'),
  );
  const database = await openDatabase(connection);

  await rebuildOutdatedIndex(database);

  expect(await countSessions(database, { techniqueName: 'Underhook' })).toBe(1);
});

describe('after a change of CATALOGUE_VERSION', () => {
  const ENTRY_COUNT = REBUILD_BATCH_SIZE + 1;
  let connection;
  let database;

  beforeEach(async () => {
    connection = await createTestConnection();
    database = await openDatabase(connection);
    await saveTestRecords(database, {
      journal_entry: Array.from({ length: ENTRY_COUNT }, () => buildEntry({ notes: 'Armbar' })),
    });
    await connection.executeStatement(
      'delete from entry_technique; update journal_index_state set catalogue_version = 0',
    );
  });

  it('indexes every entry', async () => {
    await rebuildOutdatedIndex(database);

    expect(await countSessions(database, { techniqueName: 'Armbar' })).toBe(ENTRY_COUNT);
  });

  it('finds a custom name of the last batch in the notes of the first', async () => {
    await saveTestRecords(database, {
      journal_entry: [
        buildEntryOnDay('2020-01-01', { techniques: HOUDINI_ENTRY.techniques }),
        buildEntryOnDay('2027-01-05', { notes: 'Two houdinis' }),
      ],
    });
    await connection.executeStatement(
      "delete from entry_technique; update journal_index_state set custom_names = '[]'",
    );

    await rebuildOutdatedIndex(database);

    expect(await countSessions(database, { techniqueName: 'Houdini' })).toBe(2);
  });

  it('reports one commit, to the unsynced tables only', async () => {
    const listener = jest.fn();
    database.subscribeToCommits(listener);

    await rebuildOutdatedIndex(database);

    expect(listener.mock.calls).toEqual([
      [new Set(['entry_technique', 'entry_partner', 'journal_index_state']), 'local'],
    ]);
  });

  it('resumes after the last committed batch', async () => {
    const { runSilentTransaction } = database;
    jest
      .spyOn(database, 'runSilentTransaction')
      .mockImplementationOnce(runSilentTransaction)
      .mockRejectedValueOnce(new Error('interrupted'));
    await expect(rebuildOutdatedIndex(database)).rejects.toThrow('interrupted');
    await connection.executeStatement('delete from entry_technique');

    await rebuildOutdatedIndex(database);

    expect(await countSessions(database, { techniqueName: 'Armbar' })).toBe(
      ENTRY_COUNT - REBUILD_BATCH_SIZE,
    );
  });

  it('runs one statement once the index is current', async () => {
    await rebuildOutdatedIndex(database);
    const executeStatement = jest.spyOn(connection, 'executeStatement');

    await rebuildOutdatedIndex(database);

    expect(executeStatement).toHaveBeenCalledTimes(1);
  });
});
