import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import * as z from 'zod/mini';

import { TIMER_LIMITS, type TimerSettings } from '@/constants/timer';

import { getTimerPosition } from './timerPosition';

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodMiniType<number> {
  return z.int().check(z.gte(min), z.lte(max));
}

export const timerSettingsSchema = z.object({
  rounds: createRangeSchema(TIMER_LIMITS.rounds),
  workSec: createRangeSchema(TIMER_LIMITS.workSec),
  restSec: createRangeSchema(TIMER_LIMITS.restSec),
  warnSec: createRangeSchema(TIMER_LIMITS.warnSec),
});

export const timerRunSchema = z.object({
  name: z.string(),
  settings: timerSettingsSchema,
  startedAtMs: z.number(),
  /** The start of the current pause. */
  pausedAtMs: z.nullable(z.number()),
  /** The total length of the pauses that have ended. */
  pausedMs: z.number(),
  skippedWorkMs: z.number(),
  skippedRestMs: z.number(),
});

/** Only the user's actions change a run. Its position follows from these timestamps. */
export type TimerRun = z.output<typeof timerRunSchema>;

export type RunStatus = 'idle' | 'running' | 'paused' | 'finished';

export function createRun(name: string, settings: TimerSettings, nowMs: number): TimerRun {
  return {
    name,
    settings,
    startedAtMs: nowMs,
    pausedAtMs: null,
    pausedMs: 0,
    skippedWorkMs: 0,
    skippedRestMs: 0,
  };
}

export function isRunPaused(run: TimerRun): boolean {
  return run.pausedAtMs !== null;
}

/** Returns the offset into the schedule. It keeps growing after the end of the run. */
export function getRunOffsetMs(run: TimerRun, nowMs: number): number {
  const elapsedMs = (run.pausedAtMs ?? nowMs) - run.startedAtMs - run.pausedMs;
  // The system clock can be set back.
  return Math.max(0, elapsedMs + run.skippedWorkMs + run.skippedRestMs);
}

export function isRunFinished(run: TimerRun, nowMs: number): boolean {
  const offsetSec = millisecondsToSeconds(getRunOffsetMs(run, nowMs));
  return getTimerPosition(run.settings, offsetSec).isFinished;
}

export function getRunStatus(run: TimerRun | null, offsetSec: number): RunStatus {
  if (!run) return 'idle';
  if (getTimerPosition(run.settings, offsetSec).isFinished) return 'finished';
  return isRunPaused(run) ? 'paused' : 'running';
}

export function applyPause(run: TimerRun, nowMs: number): TimerRun {
  return isRunPaused(run) || isRunFinished(run, nowMs) ? run : { ...run, pausedAtMs: nowMs };
}

export function applyResume(run: TimerRun, nowMs: number): TimerRun {
  if (run.pausedAtMs === null) return run;
  return { ...run, pausedAtMs: null, pausedMs: run.pausedMs + nowMs - run.pausedAtMs };
}

/** Moves to the start of the next round or rest, or to the end of the run. */
export function applySkip(run: TimerRun, nowMs: number): TimerRun {
  const offsetMs = getRunOffsetMs(run, nowMs);
  const offsetSec = millisecondsToSeconds(offsetMs);
  const { phase, periodRemainingSec, isFinished } = getTimerPosition(run.settings, offsetSec);
  if (isFinished) return run;

  const skippedMs = secondsToMilliseconds(offsetSec + periodRemainingSec) - offsetMs;
  const nextRun =
    phase === 'rest'
      ? { ...run, skippedRestMs: run.skippedRestMs + skippedMs }
      : { ...run, skippedWorkMs: run.skippedWorkMs + skippedMs };
  // A finished run is never paused.
  return isRunFinished(nextRun, nowMs) ? applyResume(nextRun, nowMs) : nextRun;
}
