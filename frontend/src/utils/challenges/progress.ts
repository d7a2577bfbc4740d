import { sumBy } from 'es-toolkit/math/sumBy';

import type { ChallengeStatus } from '@/constants/challenges';

import { type Challenge, isChallengeOpen } from './challenge';
import { listEffectiveLogs, type LogDelta, type ManualLog } from './manualLogs';
import { type Day, getLocalDay, getTimestampDay } from '../dates';
import type { JournalEntry } from '../journal/journalEntry';

/** A journal entry in which the challenge's technique was landed. */
export interface LandedSession extends Pick<
  JournalEntry,
  'id' | 'startedAt' | 'category' | 'sessionType'
> {
  landedCount: number;
}

/** One change of a challenge's count. */
export interface ChallengeEvent {
  id: string;
  day: Day;
  timeMs: number;
  delta: number;
  /** Null for a manual log. */
  session: LandedSession | null;
}

export interface ChallengeProgress {
  challenge: Challenge;
  /** The journal total plus `manualCount`. */
  count: number;
  manualCount: number;
  /** Oldest first. The deltas add up to `count`. */
  events: ChallengeEvent[];
}

function convertSessionToEvent(session: LandedSession): ChallengeEvent {
  const { id, startedAt, landedCount: delta } = session;
  return { id, day: getTimestampDay(startedAt), timeMs: Date.parse(startedAt), delta, session };
}

function convertLogToEvent({ id, at, delta }: ManualLog): ChallengeEvent {
  return { id, day: getLocalDay(new Date(at)), timeMs: Date.parse(at), delta, session: null };
}

/** A session keeps the day of its own time zone, so time order alone could disagree with `day`. */
function compareEvents(first: ChallengeEvent, second: ChallengeEvent): number {
  if (first.day === second.day) return first.timeMs - second.timeMs;
  return first.day < second.day ? -1 : 1;
}

/**
 * Returns `events` without the sessions after `targetCount` is reached, which count for a restart.
 * If `abandonedAt` is set, it also omits each session that would reach `targetCount`.
 */
function omitSurplusSessions(
  { targetCount, abandonedAt }: Challenge,
  events: ChallengeEvent[],
  manualCount: number,
): ChallengeEvent[] {
  const countedEvents: ChallengeEvent[] = [];
  let runningCount = 0;
  // Includes the later manual logs, because a −1 reopens the challenge.
  let finalCount = manualCount;
  for (const event of events) {
    if (event.session) {
      if (Math.min(runningCount, finalCount) >= targetCount) continue;
      if (abandonedAt !== null && finalCount + event.delta >= targetCount) continue;
      finalCount += event.delta;
    }
    runningCount += event.delta;
    countedEvents.push(event);
  }
  return countedEvents;
}

function isSessionEligible({ id, startedAt }: LandedSession, challenge: Challenge): boolean {
  const { excludedEntryIds, abandonedAt } = challenge;
  if (excludedEntryIds.includes(id)) return false;
  return abandonedAt === null || Date.parse(startedAt) <= Date.parse(abandonedAt);
}

export function calculateProgress(
  challenge: Challenge,
  sessions: LandedSession[],
  logs: ManualLog[],
): ChallengeProgress {
  const manualEvents = listEffectiveLogs(logs).map(convertLogToEvent);
  const manualCount = sumBy(manualEvents, ({ delta }) => delta);
  const sessionEvents = sessions
    .filter((session) => isSessionEligible(session, challenge))
    .map(convertSessionToEvent);
  const sortedEvents = [...sessionEvents, ...manualEvents].sort(compareEvents);
  const events = omitSurplusSessions(challenge, sortedEvents, manualCount);
  return { challenge, count: sumBy(events, ({ delta }) => delta), manualCount, events };
}

export function getChallengeStatus(
  { challenge, count }: ChallengeProgress,
  today: Day,
): ChallengeStatus {
  if (challenge.abandonedAt !== null) return 'abandoned';
  if (count >= challenge.targetCount) return 'completed';
  return isChallengeOpen(challenge, today) ? 'active' : 'expired';
}

/**
 * +1 stops at the target, so that one −1 undoes a mistaken completion.
 * −1 stops after the last day, when no +1 could restore the count.
 */
export function canApplyDelta(progress: ChallengeProgress, delta: LogDelta, today: Day): boolean {
  if (delta === 1) return getChallengeStatus(progress, today) === 'active';
  return progress.manualCount > 0 && isChallengeOpen(progress.challenge, today);
}

/** Returns the day on which the count last rose to the target, or null while it is below it. */
export function findCompletionDay({ challenge, events }: ChallengeProgress): Day | null {
  let completionDay: Day | null = null;
  let count = 0;
  for (const { day, delta } of events) {
    count += delta;
    if (count < challenge.targetCount) completionDay = null;
    else completionDay ??= day;
  }
  return completionDay;
}
