import { router } from 'expo-router';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';

import { useMissingRunRecords } from '@/hooks/timer/useMissingRunRecords';
import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { useRunStatus, useTimerRun } from '@/hooks/timer/useTimerRun';
import { useTimerClockStore, useTimerRunStore } from '@/store/timerRunStore';
import { getRunStatus, type TimerRun } from '@/utils/timer/timerRun';

import { KeepAwake } from './KeepAwake';

/** Clears a finished `run` once it has its journal entry and, for a class, its taught record. */
function SavedRunCleanup({ run }: { run: TimerRun }): null {
  const engine = useTimerEngine();
  const { data } = useMissingRunRecords(run);
  const isSaved = data !== undefined && !data.isEntryMissing && !data.isTaughtClassMissing;

  useEffect(() => {
    if (isSaved) engine.clearRun();
  }, [engine, isSaved]);

  return null;
}

/** Reopens a running timer at startup, and keeps the screen on while one runs. */
export function TimerLifecycle(): ReactElement | null {
  const engine = useTimerEngine();
  const currentRun = useTimerRun();
  const runStatus = useRunStatus();

  // A layout effect, so that the first frame already shows the right time.
  useLayoutEffect(() => engine.restoreRun(), [engine]);

  useEffect(() => {
    const { run } = useTimerRunStore.getState();
    const { offsetSec } = useTimerClockStore.getState();
    const startupStatus = getRunStatus(run, offsetSec);
    if (startupStatus === 'running' || startupStatus === 'waiting') router.navigate('/timer-run');
  }, []);

  if (currentRun && runStatus === 'finished') return <SavedRunCleanup run={currentRun} />;
  return runStatus === 'running' ? <KeepAwake /> : null;
}
