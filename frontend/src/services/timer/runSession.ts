import { formatPhase, formatRoundProgress } from '@/utils/timer/timerFormat';
import { getTimerPosition } from '@/utils/timer/timerPosition';
import { isRunPaused, type TimerRun } from '@/utils/timer/timerRun';

import type { AudioSessionListeners, LockScreenText, TimerAudio } from '../types/timerAudio';

const TICK_INTERVAL_MS = 100;

export interface RunSession {
  update(run: TimerRun, offsetSec: number): void;
  stop(): void;
}

function buildLockScreenText(run: TimerRun, offsetSec: number): LockScreenText {
  const position = getTimerPosition(run.blocks, offsetSec);
  if (position.isFinished) return { title: 'Finished', subtitle: run.name };
  const title = `${formatPhase(run, position)} · Round ${formatRoundProgress(position)}`;
  return { title, subtitle: position.block.title };
}

/** Calls `listeners.onTick` from an interval and from the audio session, unless the run is paused. */
export function startRunSession(audio: TimerAudio, listeners: AudioSessionListeners): RunSession {
  const audioSession = audio.startSession(listeners);
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function stopInterval(): void {
    clearInterval(intervalId);
    intervalId = undefined;
  }

  return {
    update(run, offsetSec) {
      const isPaused = isRunPaused(run);
      if (isPaused) stopInterval();
      else intervalId ??= setInterval(listeners.onTick, TICK_INTERVAL_MS);
      audioSession.update({ isPaused, ...buildLockScreenText(run, offsetSec) });
    },
    stop() {
      stopInterval();
      audioSession.stop();
    },
  };
}
