import { isRunPaused, isRunWaiting, type TimerRun } from '@/utils/timer/timerRun';

import { useTimerEngine } from './useTimerEngine';

interface PauseToggle {
  label: string;
  icon: 'pause' | 'play';
  variant: 'light' | 'primary';
  onPress(): void;
}

/** Returns the props of the button that pauses `run`, resumes it or starts its waiting block. */
export function usePauseToggle(run: TimerRun): PauseToggle {
  const { pauseRun, resumeRun } = useTimerEngine();
  if (!isRunPaused(run))
    return { label: 'Pause', icon: 'pause', variant: 'light', onPress: pauseRun };
  const label = isRunWaiting(run) ? 'Start block' : 'Resume';
  return { label, icon: 'play', variant: 'primary', onPress: resumeRun };
}
