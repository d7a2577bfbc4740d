import { secondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';

import { MAX_BLOCKS_PER_LESSON } from '@/constants/limits';
import { TIMER_LIMITS, type TimerBlock, type TimerSettings } from '@/constants/timer';

function createRangeSchema(limits: { min: number; max: number }): z.ZodMiniType<number, number> {
  return z.int().check(z.gte(limits.min), z.lte(limits.max));
}

export const timerSettingsSchema = z.object({
  rounds: createRangeSchema(TIMER_LIMITS.rounds),
  workSec: createRangeSchema(TIMER_LIMITS.workSec),
  restSec: createRangeSchema(TIMER_LIMITS.restSec),
  warnSec: createRangeSchema(TIMER_LIMITS.warnSec),
});

export const blocksSchema = z
  .array(z.extend(timerSettingsSchema, { title: z.string(), startsManually: z.boolean() }))
  .check(z.maxLength(MAX_BLOCKS_PER_LESSON, `Use at most ${MAX_BLOCKS_PER_LESSON} blocks`));

/** An interval of the schedule that belongs to `block`. Offset 0 is the first bell. */
interface BlockInterval {
  block: TimerBlock;
  startSec: number;
  endSec: number;
}

/** One round or one rest. */
export interface Period extends BlockInterval {
  isRest: boolean;
  /** True only for the first round of a block that starts manually. */
  startsManually: boolean;
}

export function createBlock(title: string, settings: TimerSettings): TimerBlock {
  const { rounds, workSec, restSec, warnSec } = settings;
  return { title, rounds, workSec, restSec, warnSec, startsManually: false };
}

/** A block's rest also follows its last round, unless it is the last of `blocks`. */
export function listBlockIntervals(blocks: TimerBlock[]): BlockInterval[] {
  let endSec = 0;
  return blocks.map((block, index) => {
    const startSec = endSec;
    const restCount = index === blocks.length - 1 ? block.rounds - 1 : block.rounds;
    endSec += block.rounds * block.workSec + restCount * block.restSec;
    return { block, startSec, endSec };
  });
}

export function listPeriods(blocks: TimerBlock[]): Period[] {
  const periods: Period[] = [];
  for (const { block, ...interval } of listBlockIntervals(blocks)) {
    const cycleSec = block.workSec + block.restSec;
    for (let { startSec } = interval; startSec < interval.endSec; startSec += cycleSec) {
      const roundEndSec = startSec + block.workSec;
      const startsManually = block.startsManually && startSec === interval.startSec;
      periods.push({ block, isRest: false, startsManually, startSec, endSec: roundEndSec });
      if (block.restSec > 0 && roundEndSec < interval.endSec) {
        const endSec = startSec + cycleSec;
        periods.push({ block, isRest: true, startsManually: false, startSec: roundEndSec, endSec });
      }
    }
  }
  return periods;
}

export function calculateTotalSec(blocks: TimerBlock[]): number {
  return listBlockIntervals(blocks).at(-1)?.endSec ?? 0;
}

/** Rounds up, so that `blocks` always fit into the returned length. */
export function calculateTotalMinutes(blocks: TimerBlock[]): number {
  return Math.ceil(calculateTotalSec(blocks) / secondsInMinute);
}
