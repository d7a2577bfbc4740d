import { openDatabase } from '@/db/database';
import { SYNCED_TABLES } from '@/db/entities';
import { savePreferences } from '@/db/preferenceQueries';
import type { SqliteConnection } from '@/db/sqliteConnection';

import { insertBeltSample } from './beltSample';
import { insertChallengeSample } from './challengeSample';
import { insertCoachSample } from './coachSample';
import { insertJournalSample } from './journalSample';
import { insertPlaylistSample } from './playlistSample';
import type { SampleContext } from './sampleContext';
import { insertTechniqueSample } from './techniqueSample';
import { insertTimerSample } from './timerSample';

/** Fills a database that holds no record. */
export async function loadSampleData(
  connection: SqliteConnection,
  context: SampleContext,
): Promise<void> {
  const database = await openDatabase(connection);
  for (const table of SYNCED_TABLES) {
    if ((await database.select().from(table).limit(1)).length > 0) return;
  }

  await database.runTransaction(async (transaction) => {
    await savePreferences(transaction, { weeklyGoal: 3 });
    // A custom name that is added after the entries would make the app index them again.
    await insertTechniqueSample(transaction);
    await insertJournalSample(transaction, context);
    await insertBeltSample(transaction);
    await insertPlaylistSample(transaction, context);
    await insertChallengeSample(transaction, context);
    await insertCoachSample(transaction, context);
    await insertTimerSample(transaction, context);
  });
}
