import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqliteValue } from '@/db/sqliteConnection';

const DATABASE_NAME = 'underhook.db';
const PAGE_CACHE_KIB = 32_000;

export async function openSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(`PRAGMA journal_mode = WAL; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);

  return {
    async executeStatement(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
