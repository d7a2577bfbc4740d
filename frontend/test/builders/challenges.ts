import { randomUUID } from 'node:crypto';

import { calculateProgress } from '@/utils/challenges/progress';

import { buildEntryOnDay, buildTechnique } from './journal';

export const CHALLENGE_ID = 'armbar-challenge';

/** By default 3 armbars from 4 January 2027, with 11 January as the last day. */
export function buildChallenge(overrides = {}) {
  return {
    id: CHALLENGE_ID,
    technique: 'Armbar',
    targetCount: 3,
    days: 7,
    startDate: '2027-01-04',
    abandonedAt: null,
    excludedEntryIds: [],
    ...overrides,
  };
}

export function buildLog(overrides = {}) {
  return {
    id: randomUUID(),
    challengeId: CHALLENGE_ID,
    at: '2027-01-05T12:00:00.000Z',
    delta: 1,
    ...overrides,
  };
}

/** One log for each of `deltas`, a minute apart from local noon on 5 January 2027. */
export function buildLogs(deltas) {
  return deltas.map((delta, index) =>
    buildLog({ delta, at: new Date(2027, 0, 5, 12, index).toISOString() }),
  );
}

export function buildLandedEntry(day, landedCount, techniqueName = 'Armbar') {
  return buildEntryOnDay(day, { techniques: [buildTechnique(techniqueName, { landedCount })] });
}

/** `landedCounts` maps a day to the count of its session. `deltas` are the manual logs. */
export function buildProgress({ landedCounts = {}, deltas = [], ...challengeOverrides } = {}) {
  const sessions = Object.entries(landedCounts).map(([day, landedCount]) =>
    buildEntryOnDay(day, { landedCount }),
  );
  return calculateProgress(buildChallenge(challengeOverrides), sessions, buildLogs(deltas));
}

/** The records of one challenge, for `createTestDatabase` or `renderApp`. */
export function buildChallengeRecords({ entries = [], deltas = [], ...challengeOverrides } = {}) {
  return {
    challenge: [buildChallenge(challengeOverrides)],
    challenge_log: buildLogs(deltas),
    journal_entry: entries,
  };
}
