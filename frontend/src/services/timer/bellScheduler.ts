import type { BellType } from '@/constants/timer';
import {
  buildBellSchedule,
  findDueBell,
  MAX_BELL_DELAY_MS,
  type ScheduledBell,
} from '@/utils/timer/bellSchedule';
import { getRunOffsetMs, isRunPaused, isRunWaiting, type TimerRun } from '@/utils/timer/timerRun';

import { playHaptic } from '../haptics';

interface BellScheduler {
  /** Makes the bell at exactly `offsetMs` due, and no earlier one. */
  seekTo(offsetMs: number): void;
  /** Plays the bell that `run` has reached since the previous call, if any. */
  update(run: TimerRun, nowMs: number): void;
}

export function createBellScheduler(playBell: (bellType: BellType) => void): BellScheduler {
  /** Bells up to this offset have played or were missed. */
  let cursorMs = 0;
  /** The time of the previous update, or null if the run was paused then. */
  let runningAtMs: number | null = null;

  function playDueBell(bells: ScheduledBell[], offsetMs: number): void {
    const bell = findDueBell(bells, cursorMs, offsetMs);
    if (!bell) return;
    playBell(bell.bellType);
    playHaptic('phaseChange');
  }

  return {
    seekTo(offsetMs) {
      cursorMs = offsetMs - 1;
    },
    update(run, nowMs) {
      const bells = buildBellSchedule(run.blocks);
      const offsetMs = getRunOffsetMs(run, nowMs);
      const wasJustRunning = runningAtMs !== null && nowMs - runningAtMs <= MAX_BELL_DELAY_MS;
      runningAtMs = isRunPaused(run) ? null : nowMs;

      if (!isRunPaused(run)) {
        playDueBell(bells, offsetMs);
        cursorMs = offsetMs;
      } else if (wasJustRunning && isRunWaiting(run)) {
        // `cursorMs` stays, so that the start bell at the same offset plays on Resume.
        const endBells = bells.filter(({ bellType }) => bellType === 'end');
        playDueBell(endBells, offsetMs);
      }
    },
  };
}
