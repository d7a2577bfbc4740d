import fc from 'fast-check';

import { buildClassBlocks, buildTimerBlock } from '@test/builders/timer';

import { buildBellSchedule } from './bellSchedule';
import { calculateTotalSec } from './blocks';
import { formatNextStep } from './timerFormat';
import { getTimerPosition } from './timerPosition';

it('counts no rest after the last round', () => {
  expect(calculateTotalSec([buildTimerBlock()])).toBe(25);
});

it.each([
  [-10, { phase: 'leadIn', round: 1, periodRemainingSec: 10, totalRemainingSec: 25 }],
  [0, { phase: 'work', round: 1, periodRemainingSec: 10, totalRemainingSec: 25 }],
  [7, { phase: 'warning', round: 1, periodRemainingSec: 3 }],
  [10, { phase: 'rest', round: 1, periodRemainingSec: 5 }],
  [15, { phase: 'work', round: 2, periodRemainingSec: 10 }],
  [24, { phase: 'warning', isFinished: false }],
  [25, { round: 2, isFinished: true }],
  [9999, { round: 2, periodRemainingSec: 0, totalRemainingSec: 0 }],
])('at %i s is at %j', (offsetSec, expectedPosition) => {
  expect(getTimerPosition([buildTimerBlock()], offsetSec)).toMatchObject(expectedPosition);
});

it.each([
  [{}, 0, 'Next: rest 0:05'],
  [{}, 10, 'Next: round 2'],
  [{ restSec: 0 }, 0, 'Next: round 2'],
  [{}, 15, 'Last round'],
])('with %j at %i s announces "%s"', (overrides, offsetSec, expectedText) => {
  const blocks = [buildTimerBlock(overrides)];

  expect(formatNextStep(blocks, getTimerPosition(blocks, offsetSec))).toBe(expectedText);
});

it.each([
  [14, 'Next: Drills, 2 × 0:10'],
  [15, 'Next: Positional, 2 × 0:10'],
  [65, 'Last block'],
])('in a class at %i s announces "%s"', (offsetSec, expectedText) => {
  const blocks = buildClassBlocks();

  expect(formatNextStep(blocks, getTimerPosition(blocks, offsetSec))).toBe(expectedText);
});

it('changes phase, block or round exactly when a bell rings', () => {
  const blockArbitrary = fc
    .record({
      rounds: fc.integer({ min: 1, max: 6 }),
      workSec: fc.integer({ min: 10, max: 20 }),
      restSec: fc.nat(5),
      warnSec: fc.nat(19),
    })
    .filter(({ warnSec, workSec }) => warnSec < workSec);

  fc.assert(
    fc.property(fc.array(blockArbitrary, { minLength: 1, maxLength: 3 }), (blocks) => {
      const states = Array.from({ length: calculateTotalSec(blocks) + 5 }, (_, offsetSec) => {
        const { phase, blockIndex, round, isFinished } = getTimerPosition(blocks, offsetSec);
        return [phase, blockIndex, round, isFinished].join();
      });
      const changeOffsetsSec = [...states.keys()].filter((sec) => states[sec] !== states[sec - 1]);

      expect(changeOffsetsSec).toEqual(buildBellSchedule(blocks).map((bell) => bell.offsetSec));
    }),
  );
});
