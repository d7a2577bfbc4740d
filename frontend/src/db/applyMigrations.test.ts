import { createTestConnection } from '@test/testDatabase';

import { applyMigrations } from './applyMigrations';

const CREATE_TABLE = 'CREATE TABLE note (text)';
const INSERT_ROW = "INSERT INTO note VALUES ('kept')";
const FAILING_MIGRATION = 'DELETE FROM note;--> statement-breakpoint\nSELECT missing_column';

let connection;

beforeEach(async () => {
  connection = await createTestConnection();
  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);
});

it('applies each migration once', async () => {
  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);

  expect(await connection.executeStatement('SELECT * FROM note')).toEqual([['kept']]);
});

it('keeps the data and the version when a migration fails', async () => {
  const migrations = [CREATE_TABLE, INSERT_ROW, FAILING_MIGRATION];

  await expect(applyMigrations(connection, migrations)).rejects.toThrow('missing_column');

  expect(await connection.executeStatement('SELECT * FROM note, pragma_user_version')).toEqual([
    ['kept', 2],
  ]);
});

it('refuses a database from a later release', async () => {
  await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow(
    'user_version 2 exceeds the supported version 1',
  );
});
