import { buildTimerBlock } from '@test/builders/timer';

import { buildBellSchedule, findDueBell } from './bellSchedule';

const ONE_ROUND = { rounds: 1, warnSec: 0 };

const listBells = (...blockOverrides) =>
  buildBellSchedule(blockOverrides.map((overrides) => buildTimerBlock(overrides)))
    .map(({ offsetSec, bellType }) => `${offsetSec} ${bellType}`)
    .join(', ');

describe('buildBellSchedule', () => {
  it('rings at the start, the warning and the end of each round', () => {
    expect(listBells({})).toBe('0 start, 7 warning, 10 end, 15 start, 22 warning, 25 end');
  });

  it('has no warning bell for a warning of 0', () => {
    expect(listBells({ warnSec: 0 })).toBe('0 start, 10 end, 15 start, 25 end');
  });

  it('has one bell between rounds for a rest of 0', () => {
    expect(listBells({ restSec: 0, warnSec: 0 })).toBe('0 start, 10 start, 20 end');
  });

  it('rests after the last round of every block but the last', () => {
    expect(listBells(ONE_ROUND, ONE_ROUND)).toBe('0 start, 10 end, 15 start, 25 end');
  });

  it('has one bell between blocks for a rest of 0', () => {
    expect(listBells({ ...ONE_ROUND, restSec: 0 }, ONE_ROUND)).toBe('0 start, 10 start, 20 end');
  });

  it('has an end bell before a manual start, even for a rest of 0', () => {
    expect(listBells({ ...ONE_ROUND, restSec: 0 }, { ...ONE_ROUND, startsManually: true })).toBe(
      '0 start, 10 end, 10 start, 20 end',
    );
  });
});

describe('findDueBell', () => {
  const bells = buildBellSchedule([buildTimerBlock({ warnSec: 1 })]);

  it.each([
    ['no bell before its time', 0, 8999, undefined],
    ['a bell at its time', 0, 9000, 'warning'],
    ['no bell twice', 9000, 9500, undefined],
    ['only the newest of two due bells', 8000, 10_000, 'end'],
    ['a bell that is 2 s late', 9000, 12_000, 'end'],
    ['no bell that is over 2 s late', 9000, 12_001, undefined],
  ])('returns %s', (_description, previousOffsetMs, offsetMs, expectedBellType) => {
    expect(findDueBell(bells, previousOffsetMs, offsetMs)?.bellType).toBe(expectedBellType);
  });
});
