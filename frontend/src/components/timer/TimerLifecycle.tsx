import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';

import { useMissingRunRecords } from '@/hooks/timer/useMissingRunRecords';
import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { useRunStatus, useTimerRun } from '@/hooks/timer/useTimerRun';
import { useTimerClockStore, useTimerRunStore } from '@/store/timerRunStore';
import { getRunStatus, type RunStatus, type TimerRun } from '@/utils/timer/timerRun';

import { KeepAwake } from './KeepAwake';

function isRunActive(status: RunStatus): boolean {
  return status === 'running' || status === 'waiting';
}

/** Clears a finished `run` once it has its journal entry and, for a class, its taught record. */
function SavedRunCleanup({ run }: { run: TimerRun }): null {
  const engine = useTimerEngine();
  const { data } = useMissingRunRecords(run);
  const isSaved = data !== undefined && !data.isEntryMissing && !data.isTaughtClassMissing;
  // A class can be saved before it runs, and its open summary can still undo the finish.
  const isSummaryOpen = usePathname() === '/timer-run';

  useEffect(() => {
    if (isSaved && !isSummaryOpen) engine.clearRun();
  }, [engine, isSaved, isSummaryOpen]);

  return null;
}

/** Reopens an active run at startup, and keeps the screen on while it is active. */
export function TimerLifecycle(): ReactElement | null {
  const engine = useTimerEngine();
  const currentRun = useTimerRun();
  const runStatus = useRunStatus();

  // A layout effect, so that the first frame already shows the right time.
  useLayoutEffect(() => engine.restoreRun(), [engine]);

  useEffect(() => {
    const { run } = useTimerRunStore.getState();
    const { offsetSec } = useTimerClockStore.getState();
    if (isRunActive(getRunStatus(run, offsetSec))) router.navigate('/timer-run');
  }, []);

  if (currentRun && runStatus === 'finished') return <SavedRunCleanup run={currentRun} />;
  return isRunActive(runStatus) ? <KeepAwake /> : null;
}
