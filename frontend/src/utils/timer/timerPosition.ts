import { clamp } from 'es-toolkit/math/clamp';

import { LEAD_IN_SEC, type TimerBlock, type TimerPhase } from '@/constants/timer';

import { listBlockIntervals } from './blocks';

interface PeriodPosition {
  phase: TimerPhase;
  periodSec: number;
  periodRemainingSec: number;
}

export interface TimerPosition extends PeriodPosition {
  block: TimerBlock;
  blockIndex: number;
  /** The completed part of `block`, from 0 to 1. */
  blockProgress: number;
  /** Counts from 1 within `block`. A rest belongs to the round before it. */
  round: number;
  roundStartSec: number;
  totalRemainingSec: number;
  isFinished: boolean;
}

/** `roundOffsetSec` counts from the start of the round, and is negative during the lead-in. */
function getPeriodPosition(block: TimerBlock, roundOffsetSec: number): PeriodPosition {
  const { workSec, restSec, warnSec } = block;
  if (roundOffsetSec < 0) {
    return { phase: 'leadIn', periodSec: LEAD_IN_SEC, periodRemainingSec: -roundOffsetSec };
  }
  const workRemainingSec = workSec - roundOffsetSec;
  if (workRemainingSec <= 0) {
    return { phase: 'rest', periodSec: restSec, periodRemainingSec: restSec + workRemainingSec };
  }
  const phase = workRemainingSec <= warnSec ? 'warning' : 'work';
  return { phase, periodSec: workSec, periodRemainingSec: workRemainingSec };
}

/** Returns the position `offsetSec` whole seconds into `blocks`, or their end for a later offset. */
export function getTimerPosition(blocks: TimerBlock[], offsetSec: number): TimerPosition {
  const intervals = listBlockIntervals(blocks);
  const totalSec = intervals.at(-1)?.endSec ?? 0;
  const clampedOffsetSec = clamp(offsetSec, 0, totalSec - 1);
  const blockIndex = intervals.findIndex(({ endSec }) => clampedOffsetSec < endSec);
  const interval = intervals[blockIndex];
  if (!interval) throw new Error('getTimerPosition requires at least one block');

  const { block, startSec, endSec } = interval;
  const cycleSec = block.workSec + block.restSec;
  const roundIndex = Math.floor((clampedOffsetSec - startSec) / cycleSec);
  const roundStartSec = startSec + roundIndex * cycleSec;
  const isFinished = offsetSec >= totalSec;
  const periodPosition: PeriodPosition = isFinished
    ? { phase: 'work', periodSec: block.workSec, periodRemainingSec: 0 }
    : getPeriodPosition(block, offsetSec - roundStartSec);
  return {
    ...periodPosition,
    block,
    blockIndex,
    blockProgress: (clampedOffsetSec - startSec) / (endSec - startSec),
    round: roundIndex + 1,
    roundStartSec,
    totalRemainingSec: isFinished ? 0 : totalSec - clampedOffsetSec,
    isFinished,
  };
}

/** Returns the remaining part of the current period, from 1 to 0. */
export function getRemainingFraction({ periodRemainingSec, periodSec }: TimerPosition): number {
  return periodRemainingSec / periodSec;
}

/** Returns the completed part of the current round, from 0 to 1. */
export function getRoundProgress(position: TimerPosition): number {
  if (position.phase === 'leadIn') return 0;
  return position.phase === 'rest' ? 1 : 1 - getRemainingFraction(position);
}
