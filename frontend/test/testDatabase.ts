import initSqlJs from 'sql.js';

import { openDatabase } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { saveRecords } from '@/db/syncedRecords';

/** A connection to a real in-memory SQLite. */
export async function createTestConnection() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  return {
    /** Statements that match this pattern fail, as they would on a full disk. */
    failurePattern: null,
    async executeStatement(sql, parameters = []) {
      if (this.failurePattern?.test(sql)) throw new Error('database or disk is full');
      return sqlite.exec(sql, parameters)[0]?.values ?? [];
    },
  };
}

/** Saves `{journal_entry: [...], playlist: [...]}` as local changes. */
export function saveTestRecords(database, recordsByEntity) {
  return database.runTransaction(async (transaction) => {
    for (const [entityName, records] of Object.entries(recordsByEntity)) {
      await saveRecords(transaction, ENTITIES[entityName], records);
    }
  });
}

export async function createTestDatabase(recordsByEntity = {}) {
  const database = await openDatabase(await createTestConnection());
  await saveTestRecords(database, recordsByEntity);
  return database;
}
