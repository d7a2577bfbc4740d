import { millisecondsInSecond } from 'date-fns/constants';

import type { BellType, TimerBlock } from '@/constants/timer';

import { listPeriods } from './blocks';

// A bell that is overdue by more than this is skipped.
export const MAX_BELL_DELAY_MS = 2000;

export interface ScheduledBell {
  offsetSec: number;
  bellType: BellType;
}

/**
 * Returns every bell of `blocks` in order. A round that another follows at once has no end bell.
 * The wait for a manual start takes no offset, so an end bell and a start bell can share one.
 */
export function buildBellSchedule(blocks: TimerBlock[]): ScheduledBell[] {
  const bells: ScheduledBell[] = [];
  listPeriods(blocks).forEach(({ block, isRest, startSec, endSec }, index, periods) => {
    if (isRest) return;
    bells.push({ offsetSec: startSec, bellType: 'start' });
    if (block.warnSec > 0 && block.warnSec < block.workSec) {
      bells.push({ offsetSec: endSec - block.warnSec, bellType: 'warning' });
    }
    const nextPeriod = periods[index + 1];
    if (!nextPeriod || nextPeriod.isRest || nextPeriod.startsManually) {
      bells.push({ offsetSec: endSec, bellType: 'end' });
    }
  });
  return bells;
}

/** Returns the newest of `bells` after `previousOffsetMs` and up to `offsetMs`, unless it is late. */
export function findDueBell(
  bells: ScheduledBell[],
  previousOffsetMs: number,
  offsetMs: number,
): ScheduledBell | undefined {
  return bells
    .filter(({ offsetSec }) => {
      const bellOffsetMs = offsetSec * millisecondsInSecond;
      const delayMs = offsetMs - bellOffsetMs;
      return bellOffsetMs > previousOffsetMs && delayMs >= 0 && delayMs <= MAX_BELL_DELAY_MS;
    })
    .at(-1);
}
