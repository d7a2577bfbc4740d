import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '@/constants/limits';

import { formatSettings } from './timerFormat';
import { calculateTotalSec } from './timerPosition';
import type { TimerRun } from './timerRun';
import { getLocalDay, getLocalTime } from '../dates';
import type { EntryPrefill } from '../journal/entryDefaults';
import { formatSeconds } from '../numberFormat';

interface RunSummary {
  workSec: number;
  skippedWorkSec: number;
  totalSec: number;
}

/** Returns the times of a finished run, without its pauses and the parts that were skipped. */
export function summarizeRun({ settings, skippedWorkMs, skippedRestMs }: TimerRun): RunSummary {
  const skippedWorkSec = Math.round(skippedWorkMs / millisecondsInSecond);
  const skippedRestSec = Math.round(skippedRestMs / millisecondsInSecond);
  return {
    workSec: settings.rounds * settings.workSec - skippedWorkSec,
    skippedWorkSec,
    totalSec: calculateTotalSec(settings) - skippedWorkSec - skippedRestSec,
  };
}

/** "5 rounds of 5:00, 1:00 rest", followed by "(10:00 of work skipped)" if that applies. */
export function formatFinishedRun(run: TimerRun): string {
  const { skippedWorkSec } = summarizeRun(run);
  const settingsText = formatSettings(run.settings);
  if (skippedWorkSec === 0) return settingsText;
  return `${settingsText} (${formatSeconds(skippedWorkSec)} of work skipped)`;
}

/** Returns the journal entry for a finished run, with a duration that the journal accepts. */
export function buildRunEntryPrefill(run: TimerRun): EntryPrefill {
  const startedAt = new Date(run.startedAtMs);
  const durationMin = Math.round(summarizeRun(run).totalSec / secondsInMinute);
  return {
    day: getLocalDay(startedAt),
    time: getLocalTime(startedAt),
    sessionType: 'roll',
    durationMin: String(
      Math.min(Math.max(durationMin, MIN_DURATION_MINUTES), MAX_DURATION_MINUTES),
    ),
    notes: `${run.name}: ${formatFinishedRun(run)}.`,
  };
}
