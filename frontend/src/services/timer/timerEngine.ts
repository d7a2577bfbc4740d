import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { AppState } from 'react-native';

import type { BellType, TimerSettings } from '@/constants/timer';
import { useTimerClockStore, useTimerRunStore } from '@/store/timerRunStore';
import { showErrorToast } from '@/store/toastStore';
import { findDueBell } from '@/utils/timer/bellSchedule';
import { formatPhase } from '@/utils/timer/timerFormat';
import { calculateTotalSec, getTimerPosition } from '@/utils/timer/timerPosition';
import {
  applyPause,
  applyResume,
  applySkip,
  createRun,
  getRunOffsetMs,
  isRunFinished,
  isRunPaused,
  type TimerRun,
} from '@/utils/timer/timerRun';

import { playHaptic } from '../haptics';
import type { AudioSession, LockScreenText, TimerAudio } from '../types/timerAudio';

const TICK_INTERVAL_MS = 100;
// The audio session outlasts the run, so that the last bell rings out in the background.
const LAST_BELL_DURATION_SEC = 3;

export interface TimerEngine {
  startRun(name: string, settings: TimerSettings): void;
  /** Continues the stored run after a restart, without the bells that it missed. */
  restoreRun(): void;
  pauseRun(): void;
  resumeRun(): void;
  skipPeriod(): void;
  clearRun(): void;
  playBell(bellType: BellType): void;
}

function getRun(): TimerRun | null {
  return useTimerRunStore.getState().run;
}

function buildLockScreenText(run: TimerRun, offsetSec: number): LockScreenText {
  const { phase, round, isFinished } = getTimerPosition(run.settings, offsetSec);
  const title = `${formatPhase(phase, isRunPaused(run))} · Round ${round}/${run.settings.rounds}`;
  return { title: isFinished ? 'Finished' : title, subtitle: run.name };
}

export function createTimerEngine(audio: TimerAudio): TimerEngine {
  let session: AudioSession | null = null;
  let intervalId: ReturnType<typeof setInterval> | undefined;
  let publishedRun: TimerRun | null = null;
  /** Bells up to this offset have rung or were missed. */
  let bellCursorMs = 0;

  function playBell(bellType: BellType): void {
    audio
      .playBell(bellType)
      .catch(() => showErrorToast('Couldn’t ring the bell. A call may be using the speaker.'));
  }

  function playDueBell(run: TimerRun, offsetMs: number): void {
    const bell = findDueBell(run.settings, bellCursorMs, offsetMs);
    bellCursorMs = offsetMs;
    if (!bell) return;
    playBell(bell.bellType);
    playHaptic('phaseChange');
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

  /** Idempotent, because the interval, the audio session and app state changes all call it. */
  function advanceTimer(): void {
    const run = getRun();
    if (!run) return stopSession();

    const offsetMs = getRunOffsetMs(run, Date.now());
    const offsetSec = millisecondsToSeconds(offsetMs);
    if (run === publishedRun && offsetSec === useTimerClockStore.getState().offsetSec) return;
    publishedRun = run;
    useTimerClockStore.setState({ offsetSec });

    if (offsetSec >= calculateTotalSec(run.settings) + LAST_BELL_DURATION_SEC) stopSession();
    else updateSession(run, offsetSec);
    // After a skip during a pause, the new period's bell waits for Resume.
    if (!isRunPaused(run)) playDueBell(run, offsetMs);
  }

  function saveRun(run: TimerRun | null): void {
    useTimerRunStore.setState({ run });
    advanceTimer();
  }

  function changeRun(applyChange: (run: TimerRun, nowMs: number) => TimerRun): void {
    const run = getRun();
    if (run) saveRun(applyChange(run, Date.now()));
  }

  function pauseRun(): void {
    const run = getRun();
    // A lock screen pause during the last bell ends the ticks that would stop the session.
    if (run && isRunFinished(run, Date.now())) stopSession();
    else changeRun(applyPause);
  }

  function resumeRun(): void {
    changeRun(applyResume);
  }

  AppState.addEventListener('change', () => {
    if (session) advanceTimer();
  });

  return {
    startRun(name, settings) {
      bellCursorMs = -1;
      saveRun(createRun(name, settings, Date.now()));
    },
    restoreRun() {
      const run = getRun();
      // The bell at exactly this offset is still due: a skip during a pause has not rung it yet.
      if (run && !session) bellCursorMs = getRunOffsetMs(run, Date.now()) - 1;
      advanceTimer();
    },
    pauseRun,
    resumeRun,
    skipPeriod: () => changeRun(applySkip),
    clearRun: () => saveRun(null),
    playBell,
  };
}
