import { eq } from 'drizzle-orm';

import type { ChallengeGoal } from '@/utils/challenges/challenge';
import { getNextLogTimestamp, type LogDelta } from '@/utils/challenges/manualLogs';
import { canApplyDelta, getChallengeStatus } from '@/utils/challenges/progress';
import { getLocalDay } from '@/utils/dates';

import { findChallengeProgress, listManualLogs } from './challengeQueries';
import type { Transaction } from '../database';
import { ENTITIES } from '../entities';
import { challengeLogs, challenges } from '../schema/challenges';
import { deleteRecords, saveRecords } from '../syncedRecords';

export function startChallenge(
  transaction: Transaction,
  { id, technique, targetCount, days }: ChallengeGoal & { id: string },
  now: Date,
): Promise<void> {
  return saveRecords(transaction, ENTITIES.challenge, [
    {
      id,
      technique,
      targetCount,
      days,
      startDate: getLocalDay(now),
      abandonedAt: null,
      excludedEntryIds: [],
    },
  ]);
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
