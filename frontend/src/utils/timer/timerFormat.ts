import { PHASE_LABELS, type TimerPhase, type TimerSettings } from '@/constants/timer';

import { formatCount, formatSeconds } from '../numberFormat';
import type { TimerPosition } from './timerPosition';

/** "Work", "Rest · Paused". */
export function formatPhase(phase: TimerPhase, isPaused: boolean): string {
  return isPaused ? `${PHASE_LABELS[phase]} · Paused` : PHASE_LABELS[phase];
}

/** "5 rounds of 5:00, 1:00 rest". */
export function formatSettings({ rounds, workSec, restSec }: TimerSettings): string {
  const roundsText = `${formatCount(rounds, 'round')} of ${formatSeconds(workSec)}`;
  return rounds > 1 && restSec > 0 ? `${roundsText}, ${formatSeconds(restSec)} rest` : roundsText;
}

/** "Next: rest 1:00", "Next: round 3", "Last round". */
export function formatNextPeriod(settings: TimerSettings, { phase, round }: TimerPosition): string {
  if (round === settings.rounds) return 'Last round';
  if (phase === 'rest' || settings.restSec === 0) return `Next: round ${round + 1}`;
  return `Next: rest ${formatSeconds(settings.restSec)}`;
}
