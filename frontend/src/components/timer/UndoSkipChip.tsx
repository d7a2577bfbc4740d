import type { ReactElement } from 'react';

import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { useTimerClockStore } from '@/store/timerRunStore';
import { findUndoableSkip } from '@/utils/timer/runActions';
import type { TimerRun } from '@/utils/timer/timerRun';

import { Chip } from '../ui/Chip';

interface UndoSkipChipProps {
  run: TimerRun;
  label?: string;
}

/** Shows throughout the period that a skip led to. */
export function UndoSkipChip({ run, label = 'Undo skip' }: UndoSkipChipProps): ReactElement | null {
  const { undoSkip } = useTimerEngine();
  const skip = useTimerClockStore(({ offsetSec }) => findUndoableSkip(run, offsetSec));
  return skip ? <Chip label={label} icon="arrow-undo" onPress={undoSkip} /> : null;
}
