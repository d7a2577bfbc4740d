import { openDatabase } from '@/db/database';
import { listEntries } from '@/db/journal/journalQueries';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import { openStatements } from '@test/fakes/fakeExpoSqlite';
import { saveTestRecords } from '@test/testDatabase';

import { openSqliteConnection } from './sqliteConnection';

jest.mock('expo-sqlite', () => jest.requireActual('@test/fakes/fakeExpoSqlite'));

it('migrates, writes and reads through expo-sqlite', async () => {
  const database = await openDatabase(await openSqliteConnection());
  const entry = buildEntry({ partner: 'João', techniques: [buildTechnique('Armbar')] });

  await saveTestRecords(database, { journal_entry: [entry] });

  expect(await listEntries(database)).toEqual([entry]);
});

it('finalizes a statement that fails', async () => {
  const connection = await openSqliteConnection();

  await expect(connection.executeStatement('SELECT json(?)', ['{'])).rejects.toThrow(
    'malformed JSON',
  );

  expect(openStatements.size).toBe(0);
});
