import { AppState } from 'react-native';

import type { BellType } from '@/constants/timer';
import { useTimerClockStore, useTimerRunStore } from '@/store/timerRunStore';
import { showErrorToast } from '@/store/toastStore';
import { logError } from '@/utils/errorLog';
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
import {
  createRun,
  floorToSeconds,
  getRunOffsetMs,
  isRunFinished,
  type RunRequest,
  type TimerRun,
} from '@/utils/timer/timerRun';

import { createBellScheduler } from './bellScheduler';
import { createClockMonitor } from './clockMonitor';
import { type RunSession, startRunSession } from './runSession';
import type { TimerAudio } from '../types/timerAudio';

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

export function createTimerEngine(audio: TimerAudio): TimerEngine {
  const sampleClock = createClockMonitor();
  const bellScheduler = createBellScheduler(playBell);
  const sessionListeners = { onTick: advanceTimer, onPause: pauseRun, onResume: resumeRun };
  let session: RunSession | null = null;
  let publishedRun: TimerRun | null = null;

  function playBell(bellType: BellType): void {
    audio.playBell(bellType).catch((error: unknown) => {
      logError('playBell', error);
      showErrorToast('Couldn’t ring the bell. A call may be using the speaker.');
    });
  }

  function stopSession(): void {
    session?.stop();
    session = null;
  }

  function updateSession(run: TimerRun, offsetSec: number): void {
    if (offsetSec >= calculateTotalSec(run.blocks) + LAST_BELL_DURATION_SEC) return stopSession();
    session ??= startRunSession(audio, sessionListeners);
    session.update(run, offsetSec);
  }

  /** Updates the stores, the audio session and the bells if `run` or its whole second changed. */
  function publishRun(run: TimerRun, nowMs: number): void {
    const offsetSec = floorToSeconds(getRunOffsetMs(run, nowMs));
    if (run === publishedRun && offsetSec === useTimerClockStore.getState().offsetSec) return;
    publishedRun = run;
    if (run !== getRun()) useTimerRunStore.setState({ run });
    useTimerClockStore.setState({ offsetSec });
    updateSession(run, offsetSec);
    bellScheduler.update(run, nowMs);
  }

  /** Applies a clock rollback and a due wait to the stored run, and then `applyAction`. */
  function updateRun(applyAction?: (run: TimerRun, nowMs: number) => TimerRun): void {
    const storedRun = getRun();
    if (!storedRun) return stopSession();

    const { nowMs, rollbackMs } = sampleClock();
    const run = applyDueWait(applyClockRollback(storedRun, rollbackMs), nowMs);
    const nextRun = applyAction?.(run, nowMs) ?? run;
    if (nextRun.seeks !== run.seeks) bellScheduler.seekTo(nextRun.anchorOffsetMs);
    publishRun(nextRun, nowMs);
  }

  /** Idempotent, because the interval, the audio session and app state changes all call it. */
  function advanceTimer(): void {
    updateRun();
  }

  function loadRun(run: TimerRun, nowMs: number): void {
    bellScheduler.seekTo(getRunOffsetMs(run, nowMs));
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
