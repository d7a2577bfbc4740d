import { buildClassBlocks, buildRunRequest, buildTimerBlock } from '@test/builders/timer';

import {
  applyAddRound,
  applyPause,
  applyRestartRound,
  applyResume,
  applySkip,
  applyUndoSkip,
} from './runActions';
import { createRun, getRunOffsetMs, isRunPaused, isRunWaiting } from './timerRun';

const buildRun = (overrides) => createRun(buildRunRequest(overrides), 0);
const run = buildRun({});

it('keeps its offset during a pause', () => {
  expect(getRunOffsetMs(applyPause(run, 4200), 60_000)).toBe(4200);
});

it('continues from the pause after Resume', () => {
  expect(getRunOffsetMs(applyResume(applyPause(run, 4200), 60_000), 61_000)).toBe(5200);
});

it('ignores a second Pause', () => {
  expect(getRunOffsetMs(applyPause(applyPause(run, 1000), 3000), 9000)).toBe(1000);
});

it('ignores Resume while running', () => {
  expect(applyResume(run, 3000)).toBe(run);
});

it.each([
  ['work to rest, past the warning', 1234, 10_000],
  ['the warning to rest', 8000, 10_000],
  ['rest to the next round', 10_000, 15_000],
  ['the last round to the end', 16_500, 25_000],
  ['nothing after the end', 30_000, 30_000],
])('skips %s', (_description, nowMs, expectedOffsetMs) => {
  expect(getRunOffsetMs(applySkip(run, nowMs), nowMs)).toBe(expectedOffsetMs);
});

it('stays paused after a skip', () => {
  expect(isRunPaused(applySkip(applyPause(run, 1000), 5000))).toBe(true);
});

it('ends the pause when a skip finishes the run', () => {
  expect(isRunPaused(applySkip(applyPause(run, 16_000), 20_000))).toBe(false);
});

it('has no negative offset when the clock is set back', () => {
  expect(getRunOffsetMs(run, -5000)).toBe(0);
});

it('skips the lead-in to the first round', () => {
  expect(getRunOffsetMs(applySkip(buildRun({ hasLeadIn: true }), 2500), 2500)).toBe(0);
});

it.each([
  ['a round', 19_000, 15_000],
  ['the round before a rest', 12_000, 0],
])('restarts %s', (_description, nowMs, expectedOffsetMs) => {
  expect(getRunOffsetMs(applyRestartRound(run, nowMs), nowMs)).toBe(expectedOffsetMs);
});

describe('applyUndoSkip', () => {
  it('returns to the offset before the skip', () => {
    expect(getRunOffsetMs(applyUndoSkip(applySkip(run, 4200), 7000), 7000)).toBe(4200);
  });

  it('steps back through a double skip', () => {
    const skippedRun = applySkip(applySkip(run, 4200), 4400);

    expect(getRunOffsetMs(applyUndoSkip(applyUndoSkip(skippedRun, 6000), 7000), 7000)).toBe(4200);
  });

  it('does nothing once the period after the skip has ended', () => {
    const skippedRun = applySkip(run, 4000);

    expect(applyUndoSkip(skippedRun, 9000)).toBe(skippedRun);
  });
});

describe('applyAddRound', () => {
  it('extends only the current block', () => {
    const { blocks } = applyAddRound(buildRun({ blocks: buildClassBlocks() }), 20_000);

    expect(blocks.map(({ rounds }) => rounds)).toEqual([1, 3, 2, 2]);
  });

  it('stops at 50 rounds', () => {
    const fullRun = buildRun({ blocks: [buildTimerBlock({ rounds: 50 })] });

    expect(applyAddRound(fullRun, 0)).toBe(fullRun);
  });
});

describe('a manual start', () => {
  const classRun = buildRun({ blocks: buildClassBlocks({ startsManually: true }) });

  it('is awaited in the first block', () => {
    expect(isRunWaiting(buildRun({ blocks: [buildTimerBlock({ startsManually: true })] }))).toBe(
      true,
    );
  });

  it('is awaited after a skip to its block', () => {
    expect(isRunWaiting(applySkip(classRun, 60_000))).toBe(true);
  });

  it('leaves no pause after that skip is undone', () => {
    expect(isRunPaused(applyUndoSkip(applySkip(classRun, 60_000), 61_000))).toBe(false);
  });

  it('is not awaited again when its first round restarts', () => {
    const startedRun = applyResume(applySkip(classRun, 60_000), 70_000);

    expect(isRunPaused(applyRestartRound(startedRun, 72_000))).toBe(false);
  });
});
