import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, type ColorName } from '@/constants/theme';
import { PHASE_COLORS } from '@/constants/timer';
import { useTimerClockStore, useTimerRunStore } from '@/store/timerRunStore';
import { getTimerPosition, type TimerPosition } from '@/utils/timer/timerPosition';
import { getRunStatus, isRunWaiting, type RunStatus, type TimerRun } from '@/utils/timer/timerRun';

/** Re-renders on the user's actions, and never on a tick. */
export function useTimerRun(): TimerRun | null {
  return useTimerRunStore((state) => state.run);
}

export function useRunStatus(): RunStatus {
  const run = useTimerRun();
  return useTimerClockStore(({ offsetSec }) => getRunStatus(run, offsetSec));
}

/** Returns one value of the current position, and re-renders only when that value changes. */
export function useTimerPosition<Value extends string | number | boolean>(
  { blocks }: TimerRun,
  selectValue: (position: TimerPosition) => Value,
): Value {
  return useTimerClockStore(({ offsetSec }) => selectValue(getTimerPosition(blocks, offsetSec)));
}

/** A waiting block has the lead-in's colour, so that it cannot be mistaken for a running round. */
export function usePhaseColor(run: TimerRun): ColorName {
  return useTimerPosition(run, ({ phase }) => PHASE_COLORS[isRunWaiting(run) ? 'leadIn' : phase]);
}

/** Follows one value of the current position on the UI thread, without re-rendering. */
export function useAnimatedTimerPosition(
  { blocks }: TimerRun,
  selectValue: (position: TimerPosition) => number,
): SharedValue<number> {
  const sharedValue = useSharedValue(
    selectValue(getTimerPosition(blocks, useTimerClockStore.getState().offsetSec)),
  );

  useEffect(() => {
    function animateValue({ offsetSec }: { offsetSec: number }): void {
      const value = selectValue(getTimerPosition(blocks, offsetSec));
      sharedValue.set(withTiming(value, { duration: ANIMATION_DURATION_MS }));
    }
    animateValue(useTimerClockStore.getState());
    return useTimerClockStore.subscribe(animateValue);
  }, [blocks, selectValue, sharedValue]);

  return sharedValue;
}
