import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/constants/limits';

import { formatSettings } from './timerFormat';
import { calculateTotalSec } from './timerPosition';
import type { TimerRun } from './timerRun';
import { getLocalDay, getLocalTime } from '../dates';
import type { EntryPrefill } from '../journal/entryDefaults';

interface RunSummary {
  workSec: number;
  totalSec: number;
}

/** Returns the times of a finished run, without its pauses and the parts that were skipped. */
export function summarizeRun({ settings, skippedWorkMs, skippedRestMs }: TimerRun): RunSummary {
  const skippedWorkSec = Math.round(skippedWorkMs / millisecondsInSecond);
  const skippedRestSec = Math.round(skippedRestMs / millisecondsInSecond);
  return {
    workSec: settings.rounds * settings.workSec - skippedWorkSec,
    totalSec: calculateTotalSec(settings) - skippedWorkSec - skippedRestSec,
  };
}

/** Returns the journal entry for a finished run, with a duration that the journal accepts. */
export function buildRunEntryPrefill(run: TimerRun): EntryPrefill {
  const startedAt = new Date(run.startedAtMs);
  const durationMin = Math.round(summarizeRun(run).totalSec / secondsInMinute);
  return {
    day: getLocalDay(startedAt),
    time: getLocalTime(startedAt),
    sessionType: 'roll',
    durationMin: String(Math.min(Math.max(durationMin, MIN_DURATION_MIN), MAX_DURATION_MIN)),
    notes: `${run.name}: ${formatSettings(run.settings)}.`,
  };
}
