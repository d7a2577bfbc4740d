import { eq } from 'drizzle-orm';
import { intersection } from 'es-toolkit/array/intersection';

import type { Challenge, ChallengeGoal } from '@/utils/challenges/challenge';
import { getNextLogTimestamp, type LogDelta } from '@/utils/challenges/manualLogs';
import { canApplyDelta, getChallengeStatus } from '@/utils/challenges/progress';
import { getLocalDay } from '@/utils/dates';
import { getTechniqueKey } from '@/utils/techniques/names';

import {
  findChallengeProgress,
  listLandedSessions,
  listManualLogs,
  listUnexpiredChallenges,
} from './challengeQueries';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { challengeLogs, challenges } from '../schema/challenges';
import { deleteRecords, saveRecords } from '../syncedRecords';

/** The server rejects a longer `excludedEntryIds`. */
const MAX_EXCLUDED_ENTRY_COUNT = 200;

/**
 * Returns the entry ids in the range of `challenge` that a finished challenge with its `technique`
 * has counted or excluded. Copying `excludedEntryIds` keeps them after an earlier one is deleted.
 */
async function listUsedEntryIds(reader: Reader, challenge: Challenge): Promise<string[]> {
  const { id, technique, startDate } = challenge;
  const usedIds = (await listUnexpiredChallenges(reader, startDate))
    .filter(
      (other) =>
        other.challenge.id !== id &&
        getTechniqueKey(other.challenge.technique) === getTechniqueKey(technique) &&
        getChallengeStatus(other, startDate) !== 'active',
    )
    .flatMap((other) => [
      ...other.challenge.excludedEntryIds,
      ...other.events.map((event) => event.id),
    ]);
  const sessionIds = (await listLandedSessions(reader, challenge)).map((session) => session.id);
  return intersection(sessionIds, usedIds).slice(0, MAX_EXCLUDED_ENTRY_COUNT);
}

export async function startChallenge(
  transaction: Transaction,
  { id, technique, targetCount, days }: ChallengeGoal & { id: string },
  now: Date,
): Promise<void> {
  const challenge: Challenge = {
    id,
    technique,
    targetCount,
    days,
    startDate: getLocalDay(now),
    abandonedAt: null,
    excludedEntryIds: [],
  };
  const excludedEntryIds = await listUsedEntryIds(transaction, challenge);
  await saveRecords(transaction, ENTITIES.challenge, [{ ...challenge, excludedEntryIds }]);
}

/** Does nothing unless the stored rows allow `delta`: presses can arrive faster than renders. */
export async function addManualLog(
  transaction: Transaction,
  log: { id: string; challengeId: string; delta: LogDelta },
  now: Date,
): Promise<void> {
  const progress = await findChallengeProgress(transaction, log.challengeId);
  if (!progress || !canApplyDelta(progress, log.delta, getLocalDay(now))) return;
  const at = getNextLogTimestamp(await listManualLogs(transaction, [log.challengeId]), now);
  await saveRecords(transaction, ENTITIES.challenge_log, [{ ...log, at }]);
}

/** Does nothing if sync has finished or deleted the challenge since the user chose to abandon it. */
export async function abandonChallenge(
  transaction: Transaction,
  id: string,
  now: Date,
): Promise<void> {
  const progress = await findChallengeProgress(transaction, id);
  if (!progress || getChallengeStatus(progress, getLocalDay(now)) !== 'active') return;
  await saveRecords(transaction, ENTITIES.challenge, [
    { ...progress.challenge, abandonedAt: now.toISOString() },
  ]);
}

export async function deleteChallenge(transaction: Transaction, id: string): Promise<void> {
  await deleteRecords(transaction, ENTITIES.challenge, eq(challenges.id, id));
  await deleteRecords(transaction, ENTITIES.challenge_log, eq(challengeLogs.challengeId, id));
}
