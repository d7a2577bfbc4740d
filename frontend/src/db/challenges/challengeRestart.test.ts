import { buildChallengeRecords, buildLandedEntry, CHALLENGE_ID } from '@test/builders/challenges';
import { createTestDatabase, saveTestRecords } from '@test/testDatabase';

import { abandonChallenge, deleteChallenge, startChallenge } from './challengeMutations';
import { findChallengeProgress } from './challengeQueries';

const TODAY = '2027-01-08';
const NOW = new Date(`${TODAY}T22:00:00Z`);

let database;

const getCount = async (id) => (await findChallengeProgress(database, id)).count;

function startGoal(id, overrides = {}) {
  const goal = { id, technique: 'Armbar', targetCount: 3, days: 7, ...overrides };
  return database.runTransaction((transaction) => startChallenge(transaction, goal, NOW));
}

function logLaterSession(landedCount, techniqueName?) {
  const entry = buildLandedEntry(TODAY, landedCount, techniqueName);
  return saveTestRecords(database, {
    journal_entry: [{ ...entry, startedAt: `${TODAY}T20:00:00+00:00` }],
  });
}

// One session today has completed the challenge `CHALLENGE_ID`.
beforeEach(async () => {
  setTimeZone('UTC');
  const entry = buildLandedEntry(TODAY, 3);
  entry.techniques.push({ name: 'Kimura', landedCount: 1, concededCount: 0 });
  database = await createTestDatabase(buildChallengeRecords({ entries: [entry] }));
});

it.each([
  ['the same goal', {}],
  ['other numbers', { targetCount: 2, days: 30 }],
  ['an alias', { technique: 'Juji gatame' }],
])('excludes the counted session from a restart with %s', async (_description, overrides) => {
  await startGoal('restart', overrides);

  expect(await getCount('restart')).toBe(0);
});

it('counts that session for another technique', async () => {
  await startGoal('kimura', { technique: 'Kimura' });

  expect(await getCount('kimura')).toBe(1);
});

it('counts a session for two challenges that are active together', async () => {
  await startGoal('long', { technique: 'Kimura', targetCount: 50 });

  await startGoal('short', { technique: 'Kimura' });

  expect(await getCount('short')).toBe(1);
});

it('counts a later session for the restart alone', async () => {
  await startGoal('restart');

  await logLaterSession(2);

  expect([await getCount(CHALLENGE_ID), await getCount('restart')]).toEqual([3, 2]);
});

it('excludes the sessions of every challenge in a chain of restarts', async () => {
  await startGoal('second');
  await logLaterSession(3);

  await startGoal('third');

  expect(await getCount('third')).toBe(0);
});

it('keeps an exclusion after the first challenge of the chain is deleted', async () => {
  await startGoal('second');
  await database.runTransaction(async (transaction) => {
    await deleteChallenge(transaction, CHALLENGE_ID);
    await abandonChallenge(transaction, 'second', NOW);
  });

  await startGoal('third');

  expect(await getCount('third')).toBe(0);
});

it('excludes a session that an abandoned challenge counted', async () => {
  await startGoal('first', { technique: 'Kimura' });
  await database.runTransaction((transaction) => abandonChallenge(transaction, 'first', NOW));

  await startGoal('restart', { technique: 'Kimura' });

  expect(await getCount('restart')).toBe(0);
});

it('does not treat a second save of one challenge as a restart', async () => {
  await startGoal('kimura', { technique: 'Kimura', targetCount: 1 });

  await startGoal('kimura', { technique: 'Kimura', targetCount: 1 });

  expect(await getCount('kimura')).toBe(1);
});
