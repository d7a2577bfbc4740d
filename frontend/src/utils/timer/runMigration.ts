import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import * as z from 'zod/mini';

import { createBlock, listPeriods, type Period, timerSettingsSchema } from './blocks';
import { createRun, type Seek, type TimerRun } from './timerRun';

const settingsRunSchema = z.object({
  name: z.string(),
  settings: timerSettingsSchema,
  startedAtMs: z.number(),
  pausedAtMs: z.nullable(z.number()),
  pausedMs: z.number(),
  skippedWorkMs: z.number(),
  skippedRestMs: z.number(),
});

/** Assigns the totals in `skippedMs` to the earliest `periods`, as their offsets are unknown. */
function buildSeeks(periods: Period[], skippedMs: { work: number; rest: number }): Seek[] {
  const unassignedMs = { ...skippedMs };
  return periods.flatMap(({ isRest, startSec, endSec }) => {
    const periodType = isRest ? 'rest' : 'work';
    const lengthMs = Math.min(unassignedMs[periodType], secondsToMilliseconds(endSec - startSec));
    unassignedMs[periodType] -= lengthMs;
    const toMs = secondsToMilliseconds(endSec);
    return lengthMs > 0 ? [{ fromMs: toMs - lengthMs, toMs }] : [];
  });
}

/** A run of store version 0 has `settings` instead of blocks, and totals of its pauses and skips. */
export function migrateSettingsRun(storedState: unknown): { run: TimerRun | null } {
  const { run } = z.object({ run: z.nullable(settingsRunSchema) }).parse(storedState);
  if (!run) return { run };

  const { name, startedAtMs, pausedAtMs, skippedWorkMs, skippedRestMs } = run;
  const blocks = [createBlock(name, run.settings)];
  const anchoredAtMs = startedAtMs + run.pausedMs;
  const elapsedMs = pausedAtMs === null ? 0 : Math.max(0, pausedAtMs - anchoredAtMs);
  return {
    run: {
      ...createRun({ name, blocks, lesson: null, hasLeadIn: false }, startedAtMs),
      anchorOffsetMs: elapsedMs + skippedWorkMs + skippedRestMs,
      anchoredAtMs: pausedAtMs === null ? anchoredAtMs : null,
      seeks: buildSeeks(listPeriods(blocks), { work: skippedWorkMs, rest: skippedRestMs }),
    },
  };
}
