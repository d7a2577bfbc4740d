import { buildChallengeRecords, buildLandedEntry, CHALLENGE_ID } from '@test/builders/challenges';
import { createTestDatabase, saveTestRecords } from '@test/testDatabase';

import { abandonChallenge } from './challengeMutations';
import { findChallengeProgress } from './challengeQueries';

const TODAY = '2027-01-08';

let database;

const getCount = async () => (await findChallengeProgress(database, CHALLENGE_ID)).count;

function saveEntryAt(time, entry) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${TODAY}T${time}Z`));
  return saveTestRecords(database, { journal_entry: [entry] });
}

function abandonChallengeAt(time) {
  return database.runTransaction((transaction) =>
    abandonChallenge(transaction, CHALLENGE_ID, new Date(`${TODAY}T${time}Z`)),
  );
}

beforeEach(async () => {
  setTimeZone('UTC');
  database = await createTestDatabase(buildChallengeRecords({}));
});

it('omits a session that is logged after abandonedAt with an earlier start', async () => {
  await abandonChallengeAt('22:00');

  await saveEntryAt('22:05', buildLandedEntry(TODAY, 1));

  expect(await getCount()).toBe(0);
});

it('keeps a counted session that is edited after abandonedAt', async () => {
  const entry = buildLandedEntry(TODAY, 1);
  await saveEntryAt('21:55', entry);
  await abandonChallengeAt('22:00');

  await saveEntryAt('22:05', { ...entry, notes: 'Edited' });

  expect(await getCount()).toBe(1);
});
