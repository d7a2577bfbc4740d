import { PHASE_LABELS, type TimerBlock, type TimerSettings } from '@/constants/timer';

import { formatCount, formatSeconds } from '../numberFormat';
import { calculateTotalMinutes } from './blocks';
import type { TimerPosition } from './timerPosition';
import { isRunPaused, isRunWaiting, type TimerRun } from './timerRun';

/** "Work", "Rest · Paused", "Waiting to start". */
export function formatPhase(run: TimerRun, { phase }: TimerPosition): string {
  if (isRunWaiting(run)) return 'Waiting to start';
  return isRunPaused(run) ? `${PHASE_LABELS[phase]} · Paused` : PHASE_LABELS[phase];
}

/** "2/5". */
export function formatRoundProgress({ round, block }: TimerPosition): string {
  return `${round}/${block.rounds}`;
}

/** "5 rounds of 5:00, 1:00 rest". */
export function formatSettings({ rounds, workSec, restSec }: TimerSettings): string {
  const roundsText = `${formatCount(rounds, 'round')} of ${formatSeconds(workSec)}`;
  return rounds > 1 && restSec > 0 ? `${roundsText}, ${formatSeconds(restSec)} rest` : roundsText;
}

/** "5 × 5:00", or "10:00" for one round. */
function formatBlockRounds({ rounds, workSec }: TimerSettings): string {
  return rounds > 1 ? `${rounds} × ${formatSeconds(workSec)}` : formatSeconds(workSec);
}

/** "4 × 2:30 · 0:30 rest · Waits for a tap". */
export function formatBlockDetails(block: TimerBlock): string {
  const details = [`${block.rounds} × ${formatSeconds(block.workSec)}`];
  if (block.restSec > 0) details.push(`${formatSeconds(block.restSec)} rest`);
  if (block.startsManually) details.push('Waits for a tap');
  return details.join(' · ');
}

/** "4 blocks · 60 min". */
export function formatBlocks(blocks: TimerBlock[]): string {
  return `${formatCount(blocks.length, 'block')} · ${calculateTotalMinutes(blocks)} min`;
}

/** Compares the total of `blocks` with `classDurationMin`: "5 min over the 60 min class". */
export function formatClassFit(blocks: TimerBlock[], classDurationMin: number): string {
  const excessMinutes = calculateTotalMinutes(blocks) - classDurationMin;
  const classText = `the ${classDurationMin} min class`;
  if (excessMinutes === 0) return `Fills ${classText}`;
  return excessMinutes > 0
    ? `${excessMinutes} min over ${classText}`
    : `${-excessMinutes} min left in ${classText}`;
}

/** "Next: rest 1:00", "Next: round 3", "Last round". */
function formatNextPeriod({ block, phase, round }: TimerPosition): string {
  if (phase === 'leadIn') return 'Next: round 1';
  if (round === block.rounds) return 'Last round';
  if (phase === 'rest' || block.restSec === 0) return `Next: round ${round + 1}`;
  return `Next: rest ${formatSeconds(block.restSec)}`;
}

/** Names the next block, "Next: Sparring, 5 × 5:00", or the next period of a single block. */
export function formatNextStep(blocks: TimerBlock[], position: TimerPosition): string {
  if (blocks.length === 1) return formatNextPeriod(position);
  const nextBlock = blocks[position.blockIndex + 1];
  return nextBlock ? `Next: ${nextBlock.title}, ${formatBlockRounds(nextBlock)}` : 'Last block';
}
