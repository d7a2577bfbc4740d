import { buildTimerSettings } from '@test/builders/timer';

import { buildRunEntryPrefill, summarizeRun } from './runSummary';
import { applyPause, applyResume, applySkip, createRun } from './timerRun';

const buildRun = (overrides = {}, startedAtMs = 0) =>
  createRun('Sparring', buildTimerSettings(overrides), startedAtMs);

it('leaves skipped time out of the summary', () => {
  const run = applySkip(applySkip(buildRun(), 4000), 5000);

  expect(summarizeRun(run)).toEqual({ workSec: 14, skippedWorkSec: 6, totalSec: 15 });
});

it('leaves pauses out of the summary', () => {
  const run = applyResume(applyPause(buildRun(), 4000), 600_000);

  expect(summarizeRun(run)).toMatchObject({ workSec: 20, totalSec: 25 });
});

it('prefills the entry with the local start of a run that passes midnight', () => {
  setTimeZone('Asia/Tokyo');
  const run = buildRun({ rounds: 5, workSec: 300, restSec: 60 }, Date.UTC(2027, 0, 8, 14, 50));

  expect(buildRunEntryPrefill(run)).toEqual({
    day: '2027-01-08',
    time: '23:50',
    sessionType: 'roll',
    durationMin: '29',
    notes: 'Sparring: 5 rounds of 5:00, 1:00 rest.',
  });
});

it('states skipped work in the notes', () => {
  const run = applySkip(buildRun(), 4000);

  expect(buildRunEntryPrefill(run).notes).toBe(
    'Sparring: 2 rounds of 0:10, 0:05 rest (0:06 of work skipped).',
  );
});

it.each([
  [{ rounds: 1 }, '1'],
  [{ rounds: 50, workSec: 1800 }, '600'],
])('keeps the duration of %j within the journal’s limits', (overrides, expectedDurationMin) => {
  expect(buildRunEntryPrefill(buildRun(overrides)).durationMin).toBe(expectedDurationMin);
});
