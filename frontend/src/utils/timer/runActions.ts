import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import { TIMER_LIMITS } from '@/constants/timer';

import { calculateTotalSec } from './blocks';
import { getTimerPosition, type TimerPosition } from './timerPosition';
import {
  findNextWaitOffsetMs,
  floorToSeconds,
  getRunOffsetMs,
  isRunFinished,
  isRunPaused,
  isRunWaiting,
  type Seek,
  type TimerRun,
} from './timerRun';

function getRunPosition(run: TimerRun, nowMs: number): TimerPosition {
  return getTimerPosition(run.blocks, floorToSeconds(getRunOffsetMs(run, nowMs)));
}

function getPeriodEndSec({ blocks }: TimerRun, offsetMs: number): number {
  const offsetSec = floorToSeconds(offsetMs);
  return offsetSec + getTimerPosition(blocks, offsetSec).periodRemainingSec;
}

function pauseAtOffset(run: TimerRun, offsetMs: number): TimerRun {
  return { ...run, anchorOffsetMs: offsetMs, anchoredAtMs: null };
}

/** A paused run stays paused, unless `toMs` finishes it. */
function seekToOffset(run: TimerRun, toMs: number, nowMs: number): TimerRun {
  const seeks = [...run.seeks, { fromMs: getRunOffsetMs(run, nowMs), toMs }];
  const pausedRun = pauseAtOffset({ ...run, seeks }, toMs);
  const shouldPause = isRunPaused(run) || toMs === findNextWaitOffsetMs(run);
  return shouldPause && !isRunFinished(pausedRun, nowMs)
    ? pausedRun
    : applyResume(pausedRun, nowMs);
}

export function applyPause(run: TimerRun, nowMs: number): TimerRun {
  if (isRunPaused(run) || isRunFinished(run, nowMs)) return run;
  return pauseAtOffset(run, getRunOffsetMs(run, nowMs));
}

/** Pauses a run that has reached a block with `startsManually`. */
export function applyDueWait(run: TimerRun, nowMs: number): TimerRun {
  return getRunOffsetMs(run, nowMs) === findNextWaitOffsetMs(run) ? applyPause(run, nowMs) : run;
}

/** Also starts a block that is waiting. */
export function applyResume(run: TimerRun, nowMs: number): TimerRun {
  return isRunPaused(run) ? { ...run, anchoredAtMs: nowMs } : run;
}

/** Moves to the start of the next round or rest, or to the end of the run. */
export function applySkip(run: TimerRun, nowMs: number): TimerRun {
  if (isRunFinished(run, nowMs)) return run;
  const periodEndSec = getPeriodEndSec(run, getRunOffsetMs(run, nowMs));
  return seekToOffset(run, secondsToMilliseconds(periodEndSec), nowMs);
}

/** Skips the remainder of the run. */
export function applyFinish(run: TimerRun, nowMs: number): TimerRun {
  if (isRunFinished(run, nowMs)) return run;
  return seekToOffset(run, secondsToMilliseconds(calculateTotalSec(run.blocks)), nowMs);
}

/** Returns the skip that led to the period at `offsetSec`, or to the end of a finished run. */
export function findUndoableSkip(run: TimerRun, offsetSec: number): Seek | undefined {
  const seek = run.seeks.at(-1);
  if (!seek || seek.toMs <= seek.fromMs) return undefined;
  const hasFinishedRun = floorToSeconds(seek.toMs) === calculateTotalSec(run.blocks);
  return hasFinishedRun || offsetSec < getPeriodEndSec(run, seek.toMs) ? seek : undefined;
}

export function applyUndoSkip(run: TimerRun, nowMs: number): TimerRun {
  const skip = findUndoableSkip(run, floorToSeconds(getRunOffsetMs(run, nowMs)));
  if (!skip) return run;
  const pausedRun = pauseAtOffset({ ...run, seeks: run.seeks.slice(0, -1) }, skip.fromMs);
  const isPausedByUser = isRunPaused(run) && !isRunWaiting(run);
  return isPausedByUser || isRunWaiting(pausedRun) ? pausedRun : applyResume(pausedRun, nowMs);
}

export function canRestartRound(run: TimerRun, { phase, isFinished }: TimerPosition): boolean {
  return !isFinished && phase !== 'leadIn' && !isRunWaiting(run);
}

/** During a rest, repeats the round before it. */
export function applyRestartRound(run: TimerRun, nowMs: number): TimerRun {
  const position = getRunPosition(run, nowMs);
  if (!canRestartRound(run, position)) return run;
  return seekToOffset(run, secondsToMilliseconds(position.roundStartSec), nowMs);
}

export function canAddRound({ block, isFinished }: TimerPosition): boolean {
  return !isFinished && block.rounds < TIMER_LIMITS.rounds.max;
}

/** Appends a round to the current block. */
export function applyAddRound(run: TimerRun, nowMs: number): TimerRun {
  const position = getRunPosition(run, nowMs);
  if (!canAddRound(position)) return run;
  const blocks = run.blocks.map((block, index) =>
    index === position.blockIndex ? { ...block, rounds: block.rounds + 1 } : block,
  );
  return { ...run, blocks };
}

/** Moves the anchor to `nowMs`. A clock rollback after process termination continues from it. */
export function applyCheckpoint(run: TimerRun, nowMs: number): TimerRun {
  if (isRunPaused(run)) return run;
  return { ...run, anchorOffsetMs: getRunOffsetMs(run, nowMs), anchoredAtMs: nowMs };
}

/** Keeps the offset of `run` after the system clock was set back by a positive `rollbackMs`. */
export function applyClockRollback(run: TimerRun, rollbackMs: number): TimerRun {
  if (rollbackMs <= 0) return run;
  const anchoredAtMs = run.anchoredAtMs === null ? null : run.anchoredAtMs - rollbackMs;
  return { ...run, startedAtMs: run.startedAtMs - rollbackMs, anchoredAtMs };
}
