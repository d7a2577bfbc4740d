import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { STANDARD_CLASS_BLOCKS, type TimerBlock } from '@/constants/timer';
import { usePendingRunStore, useTimerRunStore } from '@/store/timerRunStore';
import { useTimerSetupStore } from '@/store/timerSetupStore';
import { isRunFinished, type RunRequest, type TimerRun } from '@/utils/timer/timerRun';

import { useTimerEngine } from './useTimerEngine';

export interface ClassRunRequest {
  name: string;
  /** An empty list runs `STANDARD_CLASS_BLOCKS`. */
  blocks: TimerBlock[];
  lessonText: string;
  /** Null for a lesson plan that runs outside the schedule. */
  classId: string | null;
}

function isRequestInProgress({ name, lesson }: RunRequest, run: TimerRun): boolean {
  const isSameRun = run.name === name && run.lesson?.classId === lesson?.classId;
  return isSameRun && !isRunFinished(run, Date.now());
}

/** Returns a function that starts a run and opens its screen, which asks before replacing a run. */
export function useStartRun(): (request: Omit<RunRequest, 'hasLeadIn'>) => void {
  const engine = useTimerEngine();
  return (fields) => {
    const request = { ...fields, hasLeadIn: useTimerSetupStore.getState().hasLeadIn };
    const { run } = useTimerRunStore.getState();
    if (!run) engine.startRun(request);
    else if (!isRequestInProgress(request, run)) usePendingRunStore.setState({ request });
    Keyboard.dismiss();
    router.navigate('/timer-run');
  };
}

export function useRunClass(): (request: ClassRunRequest) => void {
  const startRun = useStartRun();
  return ({ name, blocks, lessonText, classId }) =>
    startRun({
      name,
      blocks: blocks.length > 0 ? blocks : STANDARD_CLASS_BLOCKS,
      lesson: { text: lessonText, classId },
    });
}
