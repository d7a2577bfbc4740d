import fc from 'fast-check';

import { buildTimerSettings } from '@test/builders/timer';

import { buildBellSchedule } from './bellSchedule';
import { formatNextPeriod } from './timerFormat';
import { calculateTotalSec, getTimerPosition } from './timerPosition';

it('counts no rest after the last round', () => {
  expect(calculateTotalSec(buildTimerSettings())).toBe(25);
});

it.each([
  [0, { phase: 'work', round: 1, periodRemainingSec: 10, totalRemainingSec: 25 }],
  [7, { phase: 'warning', round: 1, periodRemainingSec: 3 }],
  [10, { phase: 'rest', round: 1, periodRemainingSec: 5 }],
  [15, { phase: 'work', round: 2, periodRemainingSec: 10 }],
  [24, { phase: 'warning', isFinished: false }],
  [25, { round: 2, isFinished: true }],
  [9999, { round: 2, periodRemainingSec: 0, totalRemainingSec: 0 }],
])('at %i s is at %j', (offsetSec, expectedPosition) => {
  expect(getTimerPosition(buildTimerSettings(), offsetSec)).toMatchObject(expectedPosition);
});

it.each([
  [{}, 0, 'Next: rest 0:05'],
  [{}, 10, 'Next: round 2'],
  [{ restSec: 0 }, 0, 'Next: round 2'],
  [{}, 15, 'Last round'],
])('with %j at %i s announces "%s"', (overrides, offsetSec, expectedText) => {
  const settings = buildTimerSettings(overrides);

  expect(formatNextPeriod(settings, getTimerPosition(settings, offsetSec))).toBe(expectedText);
});

it('changes phase or round exactly when a bell rings', () => {
  const settingsArbitrary = fc
    .record({
      rounds: fc.integer({ min: 1, max: 6 }),
      workSec: fc.integer({ min: 10, max: 20 }),
      restSec: fc.nat(5),
      warnSec: fc.nat(19),
    })
    .filter(({ warnSec, workSec }) => warnSec < workSec);

  fc.assert(
    fc.property(settingsArbitrary, (settings) => {
      const states = Array.from({ length: calculateTotalSec(settings) + 5 }, (_, offsetSec) => {
        const { phase, round, isFinished } = getTimerPosition(settings, offsetSec);
        return [phase, round, isFinished].join();
      });
      const changeOffsetsSec = [...states.keys()].filter((sec) => states[sec] !== states[sec - 1]);

      expect(changeOffsetsSec).toEqual(buildBellSchedule(settings).map((bell) => bell.offsetSec));
    }),
  );
});
