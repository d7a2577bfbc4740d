import { buildTimerSettings } from '@test/builders/timer';

import {
  applyPause,
  applyResume,
  applySkip,
  createRun,
  getRunOffsetMs,
  isRunPaused,
} from './timerRun';

const run = createRun('Sparring', buildTimerSettings(), 0);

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
