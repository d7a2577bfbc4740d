import { millisecondsInSecond } from 'date-fns/constants';

import type { BellType, TimerSettings } from '@/constants/timer';

// A later bell would mislead more than a missing one.
const MAX_BELL_DELAY_MS = 2000;

export interface ScheduledBell {
  offsetSec: number;
  bellType: BellType;
}

/** Returns every bell of a run in order. Without rest, the next start bell also ends a round. */
export function buildBellSchedule(settings: TimerSettings): ScheduledBell[] {
  const { rounds, workSec, restSec, warnSec } = settings;
  const bells: ScheduledBell[] = [];
  for (let round = 1; round <= rounds; round += 1) {
    const startSec = (round - 1) * (workSec + restSec);
    const endSec = startSec + workSec;
    bells.push({ offsetSec: startSec, bellType: 'start' });
    if (warnSec > 0) bells.push({ offsetSec: endSec - warnSec, bellType: 'warning' });
    if (restSec > 0 || round === rounds) bells.push({ offsetSec: endSec, bellType: 'end' });
  }
  return bells;
}

/** Returns the newest bell after `previousOffsetMs` and up to `offsetMs`, unless it is too late. */
export function findDueBell(
  settings: TimerSettings,
  previousOffsetMs: number,
  offsetMs: number,
): ScheduledBell | undefined {
  return buildBellSchedule(settings)
    .filter(({ offsetSec }) => {
      const bellOffsetMs = offsetSec * millisecondsInSecond;
      const delayMs = offsetMs - bellOffsetMs;
      return bellOffsetMs > previousOffsetMs && delayMs >= 0 && delayMs <= MAX_BELL_DELAY_MS;
    })
    .at(-1);
}
