import { AppState } from 'react-native';

import type { BellType } from '@/constants/timer';
import { useTimerClockStore, useTimerRunStore } from '@/store/timerRunStore';
import { showErrorToast } from '@/store/toastStore';
import { logError } from '@/utils/errorLog';
import {
  buildBellSchedule,
  findDueBell,
  MAX_BELL_DELAY_MS,
  type ScheduledBell,
} from '@/utils/timer/bellSchedule';
import { calculateTotalSec } from '@/utils/timer/blocks';
import {
  applyAddRound,
  applyCheckpoint,
  applyClockRollback,
  applyDueWait,
  applyFinish,
  applyPause,
  applyRestartRound,
  applyResume,
  applySkip,
  applyUndoSkip,
} from '@/utils/timer/runActions';
import { formatPhase, formatRound } from '@/utils/timer/timerFormat';
import { getTimerPosition } from '@/utils/timer/timerPosition';
import {
  createRun,
  floorToSeconds,
  getRunOffsetMs,
  isRunFinished,
  isRunPaused,
  isRunWaiting,
  type RunRequest,
  type TimerRun,
} from '@/utils/timer/timerRun';

import { playHaptic } from '../haptics';
import { createClockMonitor } from './clockMonitor';
import type { AudioSession, LockScreenText, TimerAudio } from '../types/timerAudio';

const TICK_INTERVAL_MS = 100;
// Delay between the last bell and `stopSession`.
const LAST_BELL_DURATION_SEC = 3;

export interface TimerEngine {
  /** Replaces the current run. */
  startRun(request: RunRequest): void;
  /** Continues the stored run after a restart, without the bells that it missed. */
  restoreRun(): void;
  pauseRun(): void;
  resumeRun(): void;
  skipPeriod(): void;
  undoSkip(): void;
  restartRound(): void;
  addRound(): void;
  finishRun(): void;
  clearRun(): void;
  playBell(bellType: BellType): void;
}

function getRun(): TimerRun | null {
  return useTimerRunStore.getState().run;
}

function buildLockScreenText(run: TimerRun, offsetSec: number): LockScreenText {
  const position = getTimerPosition(run.blocks, offsetSec);
  if (position.isFinished) return { title: 'Finished', subtitle: run.name };
  const title = `${formatPhase(run, position)} · Round ${formatRound(position)}`;
  return { title, subtitle: position.block.title };
}

export function createTimerEngine(audio: TimerAudio): TimerEngine {
  const sampleClock = createClockMonitor();
  let session: AudioSession | null = null;
  let intervalId: ReturnType<typeof setInterval> | undefined;
  let publishedRun: TimerRun | null = null;
  let publishedAtMs = 0;
  /** Bells up to this offset have rung or were missed. */
  let bellCursorMs = 0;

  function playBell(bellType: BellType): void {
    audio.playBell(bellType).catch((error: unknown) => {
      logError('playBell', error);
      showErrorToast('Couldn’t ring the bell. A call may be using the speaker.');
    });
  }

  function playDueBell(bells: ScheduledBell[], offsetMs: number): void {
    const bell = findDueBell(bells, bellCursorMs, offsetMs);
    if (!bell) return;
    playBell(bell.bellType);
    playHaptic('phaseChange');
  }

  /** A pause leaves `bellCursorMs` unchanged, so that the bell at `offsetMs` rings on Resume. */
  function updateBells(run: TimerRun, offsetMs: number, wasTicking: boolean): void {
    const bells = buildBellSchedule(run.blocks);
    if (!isRunPaused(run)) {
      playDueBell(bells, offsetMs);
      bellCursorMs = offsetMs;
    } else if (wasTicking && isRunWaiting(run)) {
      const endBells = bells.filter(({ bellType }) => bellType === 'end');
      playDueBell(endBells, offsetMs);
    }
  }

  function stopInterval(): void {
    clearInterval(intervalId);
    intervalId = undefined;
  }

  function stopSession(): void {
    stopInterval();
    session?.stop();
    session = null;
  }

  function updateSession(run: TimerRun, offsetSec: number): void {
    const isPaused = isRunPaused(run);
    if (isPaused) stopInterval();
    else intervalId ??= setInterval(advanceTimer, TICK_INTERVAL_MS);

    session ??= audio.startSession({
      onTick: advanceTimer,
      onPause: pauseRun,
      onResume: resumeRun,
    });
    session.update({ isPaused, ...buildLockScreenText(run, offsetSec) });
  }

  /** Updates the stores, the audio session and the bells if `run` or its whole second changed. */
  function publishRun(run: TimerRun, nowMs: number): void {
    const offsetMs = getRunOffsetMs(run, nowMs);
    const offsetSec = floorToSeconds(offsetMs);
    if (run === publishedRun && offsetSec === useTimerClockStore.getState().offsetSec) return;
    const wasTicking = intervalId !== undefined && nowMs - publishedAtMs <= MAX_BELL_DELAY_MS;
    publishedRun = run;
    publishedAtMs = nowMs;
    if (run !== getRun()) useTimerRunStore.setState({ run });
    useTimerClockStore.setState({ offsetSec });

    if (offsetSec >= calculateTotalSec(run.blocks) + LAST_BELL_DURATION_SEC) stopSession();
    else updateSession(run, offsetSec);
    updateBells(run, offsetMs, wasTicking);
  }

  /** Applies a clock rollback and a due wait to the current run, and then `applyAction`. */
  function updateRun(applyAction?: (run: TimerRun, nowMs: number) => TimerRun): void {
    let run = getRun();
    if (!run) return stopSession();

    const { nowMs, rollbackMs } = sampleClock();
    run = applyClockRollback(run, rollbackMs);
    run = applyDueWait(run, nowMs);
    const nextRun = applyAction?.(run, nowMs) ?? run;
    if (nextRun.seeks !== run.seeks) bellCursorMs = nextRun.anchorOffsetMs - 1;
    publishRun(nextRun, nowMs);
  }

  /** Idempotent, because the interval, the audio session and app state changes all call it. */
  function advanceTimer(): void {
    updateRun();
  }

  /** The bell at exactly the offset of `run` is due, and every earlier one is not. */
  function loadRun(run: TimerRun, nowMs: number): void {
    bellCursorMs = getRunOffsetMs(run, nowMs) - 1;
    publishRun(applyDueWait(run, nowMs), nowMs);
  }

  function pauseRun(): void {
    updateRun(applyPause);
    const run = getRun();
    // A lock screen pause during the last bell ends the ticks that would stop the session.
    if (run && isRunFinished(run, Date.now())) stopSession();
  }

  function resumeRun(): void {
    updateRun(applyResume);
  }

  AppState.addEventListener('change', () => {
    if (publishedRun === getRun()) updateRun(applyCheckpoint);
  });

  return {
    startRun(request) {
      const { nowMs } = sampleClock();
      loadRun(createRun(request, nowMs), nowMs);
    },
    restoreRun() {
      const run = getRun();
      if (!run || session) return advanceTimer();
      const { nowMs } = sampleClock();
      // An anchor in the future means that the clock was set back while no process was running.
      loadRun(applyClockRollback(run, (run.anchoredAtMs ?? nowMs) - nowMs), nowMs);
    },
    pauseRun,
    resumeRun,
    skipPeriod: () => updateRun(applySkip),
    undoSkip: () => updateRun(applyUndoSkip),
    restartRound: () => updateRun(applyRestartRound),
    addRound: () => updateRun(applyAddRound),
    finishRun: () => updateRun(applyFinish),
    clearRun() {
      useTimerRunStore.setState({ run: null });
      stopSession();
    },
    playBell,
  };
}
