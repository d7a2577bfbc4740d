import { buildClassBlocks, buildRunRequest, buildTimerBlock } from '@test/builders/timer';

import {
  applyFinish,
  applyPause,
  applyRestartRound,
  applyResume,
  applySkip,
  applyUndoSkip,
} from './runActions';
import { buildRunEntryPrefill, summarizeRun } from './runSummary';
import { createRun } from './timerRun';

const buildRun = (overrides = {}, startedAtMs = 0) =>
  createRun(buildRunRequest({ blocks: [buildTimerBlock(overrides)] }), startedAtMs);

it('excludes skipped time from the summary', () => {
  const run = applySkip(applySkip(buildRun(), 4000), 5000);

  expect(summarizeRun(run)).toMatchObject({ workSec: 14, skippedWorkSec: 6, totalSec: 15 });
});

it('excludes pauses from the summary', () => {
  const run = applyResume(applyPause(buildRun(), 4000), 600_000);

  expect(summarizeRun(run)).toMatchObject({ workSec: 20, totalSec: 25 });
});

it('prefills the entry with the local start of a run that passes midnight', () => {
  setTimeZone('Asia/Tokyo');
  const run = buildRun({ rounds: 5, workSec: 300, restSec: 60 }, Date.UTC(2027, 0, 8, 14, 50));

  expect(buildRunEntryPrefill(run)).toEqual({
    entryId: run.entryId,
    roundCount: 5,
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
    'Sparring: 1 of 2 rounds of 0:10, 0:05 rest (0:06 of work skipped).',
  );
});

it.each([
  [{ rounds: 1 }, '1'],
  [{ rounds: 50, workSec: 1800 }, '600'],
])('keeps the duration of %j within the journal’s limits', (overrides, expectedDurationMin) => {
  expect(buildRunEntryPrefill(buildRun(overrides)).durationMin).toBe(expectedDurationMin);
});

it('keeps 4 rounds and 23 minutes of a run that is finished after round 4 of 5', () => {
  const run = applyFinish(buildRun({ rounds: 5, workSec: 300, restSec: 60 }), 23 * 60_000);

  expect(buildRunEntryPrefill(run)).toMatchObject({ roundCount: 4, durationMin: '23' });
});

it.each([
  [4000, 1],
  [5000, 2],
])('with a 10 s round skipped at %i ms counts %i completed', (skippedAtMs, expectedCount) => {
  expect(summarizeRun(applySkip(buildRun(), skippedAtMs)).roundCount).toBe(expectedCount);
});

it('adds the time before a restart, but no round', () => {
  expect(summarizeRun(applyRestartRound(buildRun(), 6000))).toMatchObject({
    workSec: 26,
    roundCount: 2,
  });
});

it('subtracts nothing for a skip that was undone', () => {
  expect(summarizeRun(applyUndoSkip(applySkip(buildRun(), 2000), 3000)).totalSec).toBe(25);
});

it('subtracts nothing for a skipped lead-in', () => {
  const run = applySkip(createRun(buildRunRequest({ hasLeadIn: true }), 0), 2000);

  expect(summarizeRun(run).totalSec).toBe(25);
});

describe('a class', () => {
  const lesson = { text: '', classId: 'slot:2027-01-08' };
  const run = createRun(buildRunRequest({ name: 'Basics', blocks: buildClassBlocks(), lesson }), 0);

  it('is logged as a class under the id of the class', () => {
    expect(buildRunEntryPrefill(run)).toMatchObject({
      sessionType: 'class',
      entryId: 'class:slot:2027-01-08',
    });
  });

  it('does not count its warm-up as a round', () => {
    expect(summarizeRun(run).roundCount).toBe(6);
  });

  it('names only the blocks that ran', () => {
    expect(buildRunEntryPrefill(applyFinish(run, 42_000)).notes).toBe(
      'Basics: Warm-up, Drills (0:40 of work skipped).',
    );
  });
});
