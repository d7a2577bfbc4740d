import { randomUUID } from 'node:crypto';

import { buildChallenge, buildChallengeRecords, CHALLENGE_ID } from '@test/builders/challenges';
import { createTestDatabase } from '@test/testDatabase';

import {
  abandonChallenge,
  addManualLog,
  deleteChallenge,
  startChallenge,
} from './challengeMutations';
import { findChallengeProgress, listManualLogs } from './challengeQueries';

const NOW = new Date(2027, 0, 8, 21);

const createDatabase = (overrides) => createTestDatabase(buildChallengeRecords(overrides));
const findProgress = (database) => findChallengeProgress(database, CHALLENGE_ID);
const runMutation = (database, mutation) =>
  database.runTransaction((transaction) => mutation(transaction, CHALLENGE_ID, NOW));

/** Starts every transaction at once, as rapid presses do. */
function addLogs(database, deltas, now = NOW) {
  return Promise.all(
    deltas.map((delta) =>
      database.runTransaction((transaction) =>
        addManualLog(transaction, { id: randomUUID(), challengeId: CHALLENGE_ID, delta }, now),
      ),
    ),
  );
}

it('starts a challenge on the local day', async () => {
  setTimeZone('Pacific/Auckland');
  const database = await createTestDatabase();

  await database.runTransaction((transaction) =>
    startChallenge(transaction, buildChallenge(), new Date('2027-01-08T20:00:00Z')),
  );

  expect((await findProgress(database)).challenge.startDate).toBe('2027-01-09');
});

describe('addManualLog', () => {
  it('stops rapid +1 presses at the target', async () => {
    const database = await createDatabase();

    await addLogs(database, [1, 1, 1, 1, 1]);

    expect(await findProgress(database)).toMatchObject({ count: 3 });
  });

  it('stores no −1 once the manual total is 0', async () => {
    const database = await createDatabase({ deltas: [1] });

    await addLogs(database, [-1, -1, -1]);

    expect(await listManualLogs(database, [CHALLENGE_ID])).toHaveLength(2);
  });

  it('keeps the order of presses within one millisecond', async () => {
    const database = await createDatabase();

    await addLogs(database, [1, -1, 1]);

    expect((await findProgress(database)).events.map(({ delta }) => delta)).toEqual([1, -1, 1]);
  });

  it('applies a −1 after the clock was set back', async () => {
    const database = await createDatabase({ deltas: [1] });

    await addLogs(database, [-1], new Date(2027, 0, 1));

    expect(await findProgress(database)).toMatchObject({ count: 0 });
  });

  it('stores nothing after the last day', async () => {
    const database = await createDatabase();

    await addLogs(database, [1], new Date(2027, 0, 12));

    expect(await listManualLogs(database, [CHALLENGE_ID])).toEqual([]);
  });

  it('stores nothing for a deleted challenge', async () => {
    const database = await createDatabase();
    await runMutation(database, deleteChallenge);

    await addLogs(database, [1]);

    expect(await listManualLogs(database, [CHALLENGE_ID])).toEqual([]);
  });
});

describe('abandonChallenge', () => {
  it('leaves a completed challenge unchanged', async () => {
    const database = await createDatabase({ deltas: [1, 1, 1] });

    await runMutation(database, abandonChallenge);

    expect((await findProgress(database)).challenge.abandonedAt).toBeNull();
  });

  it('does not restore a deleted challenge', async () => {
    const database = await createDatabase();
    await runMutation(database, deleteChallenge);

    await runMutation(database, abandonChallenge);

    expect(await findProgress(database)).toBeNull();
  });
});

it('deletes the logs with their challenge', async () => {
  const database = await createDatabase({ deltas: [1, 1] });

  await runMutation(database, deleteChallenge);

  expect(await listManualLogs(database, [CHALLENGE_ID])).toEqual([]);
});
