import { millisecondsInSecond } from 'date-fns/constants';
import * as z from 'zod/mini';

import { LEAD_IN_SEC } from '@/constants/timer';

import { blocksSchema, calculateTotalSec, listBlockIntervals } from './blocks';

export const timerRunSchema = z.object({
  name: z.string(),
  blocks: blocksSchema.check(z.minLength(1)),
  /** Null for the plain timer. `classId` is null for a lesson plan that runs outside the schedule. */
  lesson: z.nullable(z.object({ text: z.string(), classId: z.nullable(z.string()) })),
  /** The id that the run's journal entry gets. */
  entryId: z.string(),
  startedAtMs: z.number(),
  /** The offset into the schedule at `anchoredAtMs`. It is negative during the lead-in. */
  anchorOffsetMs: z.number(),
  /** The system time from which the offset advances, or null while the run is paused. */
  anchoredAtMs: z.nullable(z.number()),
  /** Every skip (forwards) and restart (backwards) in order, as offsets. */
  seeks: z.array(z.object({ fromMs: z.number(), toMs: z.number() })),
});

/** A tick does not change a run. Its position follows from the anchor and the system time. */
export type TimerRun = z.output<typeof timerRunSchema>;

export type Seek = TimerRun['seeks'][number];

export interface RunRequest extends Pick<TimerRun, 'name' | 'blocks' | 'lesson'> {
  hasLeadIn: boolean;
}

/** `waiting` is a pause at the start of a block with `startsManually`. */
export type RunStatus = 'idle' | 'running' | 'paused' | 'waiting' | 'finished';

/** The timer and the coach screens log a class under this id, so that it has at most one entry. */
export function getClassEntryId(classId: string): string {
  return `class:${classId}`;
}

export function createRun({ hasLeadIn, ...request }: RunRequest, nowMs: number): TimerRun {
  const startsManually = request.blocks[0]?.startsManually;
  const classId = request.lesson?.classId;
  return {
    ...request,
    entryId: classId ? getClassEntryId(classId) : `timer:${nowMs}`,
    startedAtMs: nowMs,
    anchorOffsetMs: hasLeadIn && !startsManually ? -LEAD_IN_SEC * millisecondsInSecond : 0,
    anchoredAtMs: startsManually ? null : nowMs,
    seeks: [],
  };
}

/** Rounds down, also for the negative `offsetMs` of a lead-in. */
export function floorToSeconds(offsetMs: number): number {
  return Math.floor(offsetMs / millisecondsInSecond);
}

function listManualStartOffsetsMs({ blocks }: TimerRun): number[] {
  return listBlockIntervals(blocks)
    .filter(({ block }) => block.startsManually)
    .map(({ startSec }) => startSec * millisecondsInSecond);
}

/** Returns the offset at which `run` next waits for a manual start, or Infinity. */
export function findNextWaitOffsetMs(run: TimerRun): number {
  return (
    listManualStartOffsetsMs(run).find((offsetMs) => offsetMs > run.anchorOffsetMs) ?? Infinity
  );
}

export function isRunPaused(run: TimerRun): boolean {
  return run.anchoredAtMs === null;
}

export function isRunWaiting(run: TimerRun): boolean {
  return isRunPaused(run) && listManualStartOffsetsMs(run).includes(run.anchorOffsetMs);
}

/** Returns the offset into the schedule. It keeps growing after the end of the run. */
export function getRunOffsetMs(run: TimerRun, nowMs: number): number {
  const elapsedMs = Math.max(0, nowMs - (run.anchoredAtMs ?? nowMs));
  return Math.min(run.anchorOffsetMs + elapsedMs, findNextWaitOffsetMs(run));
}

export function getRunStatus(run: TimerRun | null, offsetSec: number): RunStatus {
  if (!run) return 'idle';
  if (offsetSec >= calculateTotalSec(run.blocks)) return 'finished';
  if (isRunWaiting(run)) return 'waiting';
  return isRunPaused(run) ? 'paused' : 'running';
}

export function isRunFinished(run: TimerRun, nowMs: number): boolean {
  return getRunStatus(run, floorToSeconds(getRunOffsetMs(run, nowMs))) === 'finished';
}
