import { openDatabase } from '@/db/database';
import { syncClock } from '@/db/schema/syncClock';
import type { SqliteConnection } from '@/db/sqliteConnection';

import { insertJournalSample } from './journalSample';
import type { SampleContext } from './sampleContext';

/** Fills a database that has never been written to. */
export async function loadSampleData(
  connection: SqliteConnection,
  context: SampleContext,
): Promise<void> {
  const database = await openDatabase(connection);
  if ((await database.select().from(syncClock)).length > 0) return;

  await database.runTransaction(async (transaction) => {
    await insertJournalSample(transaction, context);
  });
}
