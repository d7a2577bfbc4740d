import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { uniq } from 'es-toolkit/array/uniq';
import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import {
  MAX_DURATION_MINUTES,
  MAX_ROUNDS_PER_ENTRY,
  MIN_DURATION_MINUTES,
} from '@/constants/limits';

import { listPeriods, type Period } from './blocks';
import { formatSettings } from './timerFormat';
import type { TimerRun } from './timerRun';
import { getLocalDay, getLocalTime } from '../dates';
import type { EntryPrefill } from '../journal/entryDefaults';
import { formatSeconds } from '../numberFormat';

const MIN_COMPLETED_ROUND_FRACTION = 0.5;

interface RunSummary {
  /** The completed rounds. Among several blocks, one without repeats, as a warm-up, has none. */
  roundCount: number;
  /** The titles of the blocks that ran. */
  blockTitles: string[];
  workSec: number;
  skippedWorkSec: number;
  totalSec: number;
}

/** A forward seek subtracts its overlap with the period, and a backward seek adds it. */
function calculateElapsedSec({ seeks }: TimerRun, { startSec, endSec }: Period): number {
  const startMs = startSec * millisecondsInSecond;
  const endMs = endSec * millisecondsInSecond;
  const skippedMs = sumBy(
    seeks,
    ({ fromMs, toMs }) => clamp(toMs, startMs, endMs) - clamp(fromMs, startMs, endMs),
  );
  return Math.round((endMs - startMs - skippedMs) / millisecondsInSecond);
}

/** Returns the totals of a finished run, without its lead-in, pauses and skipped parts. */
export function summarizeRun(run: TimerRun): RunSummary {
  const periods = listPeriods(run.blocks).map((period) => ({
    ...period,
    elapsedSec: calculateElapsedSec(run, period),
  }));
  const rounds = periods.filter(({ isRest }) => !isRest);
  const startedRounds = rounds.filter(({ elapsedSec }) => elapsedSec > 0);
  const completedRounds = rounds
    .filter(({ block }) => run.blocks.length === 1 || block.rounds > 1)
    .filter(({ block, elapsedSec }) => elapsedSec >= block.workSec * MIN_COMPLETED_ROUND_FRACTION);
  return {
    roundCount: completedRounds.length,
    blockTitles: uniq(startedRounds.map(({ block }) => block.title)),
    workSec: sumBy(rounds, ({ elapsedSec }) => elapsedSec),
    skippedWorkSec: sumBy(rounds, ({ block, elapsedSec }) =>
      Math.max(0, block.workSec - elapsedSec),
    ),
    totalSec: sumBy(periods, ({ elapsedSec }) => elapsedSec),
  };
}

function formatCompletedWork({ blocks }: TimerRun, summary: RunSummary): string {
  const [block] = blocks;
  if (!block || blocks.length > 1) return summary.blockTitles.join(', ') || 'No blocks';
  const settingsText = formatSettings(block);
  return summary.roundCount < block.rounds
    ? `${summary.roundCount} of ${settingsText}`
    : settingsText;
}

/** "4 of 5 rounds of 5:00, 1:00 rest (5:00 of work skipped)", or "Warm-up, Sparring" for blocks. */
export function formatFinishedRun(run: TimerRun): string {
  const summary = summarizeRun(run);
  const workText = formatCompletedWork(run, summary);
  if (summary.skippedWorkSec === 0) return workText;
  return `${workText} (${formatSeconds(summary.skippedWorkSec)} of work skipped)`;
}

/** Returns the journal entry for a finished run, within the journal's limits. */
export function buildRunEntryPrefill(run: TimerRun): EntryPrefill {
  const startedAt = new Date(run.startedAtMs);
  const { totalSec, roundCount } = summarizeRun(run);
  const durationMin = Math.round(totalSec / secondsInMinute);
  return {
    entryId: run.entryId,
    day: getLocalDay(startedAt),
    time: getLocalTime(startedAt),
    sessionType: run.lesson ? 'class' : 'roll',
    durationMin: String(clamp(durationMin, MIN_DURATION_MINUTES, MAX_DURATION_MINUTES)),
    roundCount: Math.min(roundCount, MAX_ROUNDS_PER_ENTRY),
    notes: `${run.name}: ${formatFinishedRun(run)}.`,
  };
}
