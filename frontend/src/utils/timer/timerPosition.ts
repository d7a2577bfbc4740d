import type { TimerPhase, TimerSettings } from '@/constants/timer';

/** A point of a run. A period is one round or one rest. */
export interface TimerPosition {
  phase: TimerPhase;
  /** Counts from 1. A rest belongs to the round before it. */
  round: number;
  periodSec: number;
  periodRemainingSec: number;
  totalRemainingSec: number;
  isFinished: boolean;
}

/** Returns the length of a run, which has no rest after its last round. */
export function calculateTotalSec({ rounds, workSec, restSec }: TimerSettings): number {
  return rounds * workSec + (rounds - 1) * restSec;
}

/** Returns the position `offsetSec` whole seconds into a run, or its end for a later offset. */
export function getTimerPosition(settings: TimerSettings, offsetSec: number): TimerPosition {
  const { rounds, workSec, restSec, warnSec } = settings;
  const totalRemainingSec = Math.max(0, calculateTotalSec(settings) - offsetSec);
  const totals = { totalRemainingSec, isFinished: totalRemainingSec === 0 };
  if (totals.isFinished) {
    return { ...totals, phase: 'work', round: rounds, periodSec: workSec, periodRemainingSec: 0 };
  }

  const cycleSec = workSec + restSec;
  const round = Math.floor(offsetSec / cycleSec) + 1;
  const cycleOffsetSec = offsetSec % cycleSec;
  if (cycleOffsetSec >= workSec) {
    const periodRemainingSec = cycleSec - cycleOffsetSec;
    return { ...totals, phase: 'rest', round, periodSec: restSec, periodRemainingSec };
  }

  const periodRemainingSec = workSec - cycleOffsetSec;
  const phase = periodRemainingSec <= warnSec ? 'warning' : 'work';
  return { ...totals, phase, round, periodSec: workSec, periodRemainingSec };
}

/** Returns the remaining part of the current round or rest, from 1 to 0. */
export function getRemainingFraction({ periodRemainingSec, periodSec }: TimerPosition): number {
  return periodRemainingSec / periodSec;
}

/** Returns the completed part of the current round, from 0 to 1. */
export function getRoundProgress(position: TimerPosition): number {
  return position.phase === 'rest' ? 1 : 1 - getRemainingFraction(position);
}
