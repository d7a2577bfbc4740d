import { router } from 'expo-router';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';

import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { useRunStatus } from '@/hooks/timer/useTimerRun';
import { useTimerClockStore, useTimerRunStore } from '@/store/timerRunStore';
import { getRunStatus } from '@/utils/timer/timerRun';

import { KeepAwake } from './KeepAwake';

/** Reopens a running timer at startup, and keeps the screen on while one runs. */
export function TimerLifecycle(): ReactElement | null {
  const engine = useTimerEngine();
  const runStatus = useRunStatus();

  // A layout effect, so that the first frame already shows the right time.
  useLayoutEffect(() => engine.restoreRun(), [engine]);

  useEffect(() => {
    const { run } = useTimerRunStore.getState();
    const { offsetSec } = useTimerClockStore.getState();
    if (getRunStatus(run, offsetSec) === 'running') router.navigate('/timer-run');
  }, []);

  return runStatus === 'running' ? <KeepAwake /> : null;
}
