import {
  buildChallenge,
  buildChallengeRecords,
  buildLandedEntry,
  buildLog,
  CHALLENGE_ID,
} from '@test/builders/challenges';
import { buildEntry, buildRound, buildTechnique } from '@test/builders/journal';
import { createTestDatabase, saveTestRecords } from '@test/testDatabase';

import {
  CHALLENGE_PAGE_SIZE,
  findChallengeProgress,
  getChallengeOverview,
  listClosedChallenges,
} from './challengeQueries';
import { deleteEntry } from '../journal/journalQueries';

const listIds = (progressList) => progressList.map(({ challenge }) => challenge.id);

async function loadProgress(overrides) {
  const database = await createTestDatabase(buildChallengeRecords(overrides));
  return findChallengeProgress(database, CHALLENGE_ID);
}

describe('findChallengeProgress', () => {
  it.each([
    ['2027-01-03T23:59:00-08:00', 0],
    ['2027-01-04T00:00:00+09:00', 1],
    ['2027-01-11T23:59:00-08:00', 1],
    ['2027-01-12T00:00:00+09:00', 0],
  ])('counts a session at %s, by its own day, as %i', async (startedAt, expectedCount) => {
    const techniques = [buildTechnique('Armbar', { landedCount: 1 })];

    const { count } = await loadProgress({ entries: [buildEntry({ startedAt, techniques })] });

    expect(count).toBe(expectedCount);
  });

  it.each([
    ['Rear naked choke', 'mata leao'],
    ['RNC', 'Rear naked choke'],
    ['Worm choke', 'worm-CHOKE'],
    ['Sweep', 'Butterfly sweep'],
  ])('matches the technique "%s" to "%s"', async (technique, loggedName) => {
    const entries = [buildLandedEntry('2027-01-05', 2, loggedName)];

    expect(await loadProgress({ technique, entries })).toMatchObject({ count: 2 });
  });

  it('sums only the matching techniques of a session into one event', async () => {
    const techniques = [
      buildTechnique('Kimura', { landedCount: 9 }),
      buildTechnique('Armbar', { landedCount: 1 }),
      buildTechnique('Juji gatame', { landedCount: 2 }),
    ];

    const { events } = await loadProgress({ entries: [buildEntry({ techniques })] });

    expect(events).toMatchObject([{ delta: 3 }]);
  });

  it('counts the own and the round counts of a session once each', async () => {
    const techniques = [buildTechnique('Armbar', { landedCount: 1 })];
    const rounds = ['Sam', 'Sam', 'Marcus', null].map((name) => buildRound(name, techniques));
    const entry = buildEntry({ techniques, rounds, partner: 'Sam', notes: 'Armbar all night' });

    const { events } = await loadProgress({ entries: [entry] });

    expect(events).toMatchObject([{ delta: 5 }]);
  });

  it('omits a session in which the technique was only conceded', async () => {
    const techniques = [buildTechnique('Armbar', { concededCount: 2 })];

    const { events } = await loadProgress({ entries: [buildEntry({ techniques })] });

    expect(events).toEqual([]);
  });

  it('omits sessions after the day of abandonment', async () => {
    const { count } = await loadProgress({
      abandonedAt: '2027-01-06T12:00:00.000Z',
      entries: [buildLandedEntry('2027-01-05', 1), buildLandedEntry('2027-01-09', 5)],
    });

    expect(count).toBe(1);
  });

  it('omits a deleted session', async () => {
    const entry = buildLandedEntry('2027-01-05', 1);
    const database = await createTestDatabase(buildChallengeRecords({ entries: [entry] }));

    await database.runTransaction((transaction) => deleteEntry(transaction, entry.id));

    expect(await findChallengeProgress(database, CHALLENGE_ID)).toMatchObject({ count: 0 });
  });

  it('counts only its own logs, including those synced before the challenge', async () => {
    const database = await createTestDatabase({
      challenge_log: [buildLog(), buildLog({ challengeId: 'other' })],
    });

    await saveTestRecords(database, { challenge: [buildChallenge()] });

    expect(await findChallengeProgress(database, CHALLENGE_ID)).toMatchObject({ count: 1 });
  });
});

describe('open and closed challenges', () => {
  const TODAY = '2027-01-11';
  const records = {
    challenge: [
      buildChallenge({ id: 'ends-later', days: 30 }),
      buildChallenge({ id: 'ends-today', days: 7 }),
      buildChallenge({ id: 'ended-yesterday', days: 6 }),
      buildChallenge({ id: 'abandoned', days: 30, abandonedAt: '2027-01-06T12:00:00.000Z' }),
    ],
  };

  it('lists the open ones by their last day', async () => {
    const { openChallenges } = await getChallengeOverview(await createTestDatabase(records), TODAY);

    expect(listIds(openChallenges)).toEqual(['ends-today', 'ends-later']);
  });

  it('lists the most recently closed first', async () => {
    const page = await listClosedChallenges(await createTestDatabase(records), TODAY, 0);

    expect(listIds(page)).toEqual(['ended-yesterday', 'abandoned']);
  });

  it('pages challenges with the same last day without gaps or repeats', async () => {
    const ids = Array.from({ length: CHALLENGE_PAGE_SIZE + 1 }, (_, index) => `id-${index}`).sort();
    const database = await createTestDatabase({
      challenge: ids.map((id) => buildChallenge({ id, days: 1 })),
    });

    const firstPage = await listClosedChallenges(database, TODAY, 0);
    const secondPage = await listClosedChallenges(database, TODAY, CHALLENGE_PAGE_SIZE);

    expect(listIds([...firstPage, ...secondPage])).toEqual(ids);
  });
});
