import * as fc from 'fast-check';

import { buildLog, buildLogs } from '@test/builders/challenges';

import { getNextLogTimestamp, listEffectiveLogs } from './manualLogs';

const listEffectiveDeltas = (logs) => listEffectiveLogs(logs).map(({ delta }) => delta);

describe('listEffectiveLogs', () => {
  it('does not subtract a duplicate −1 from a later +1', () => {
    expect(listEffectiveDeltas(buildLogs([1, -1, -1, 1]))).toEqual([1, -1, 1]);
  });

  it('applies +1 before −1 at equal times', () => {
    expect(listEffectiveDeltas([buildLog({ delta: -1 }), buildLog({ delta: 1 })])).toEqual([1, -1]);
  });

  it('gives the same result for any arrival order', () => {
    const logArbitrary = fc.record({
      at: fc.nat(5).map((timeMs) => new Date(timeMs).toISOString()),
      delta: fc.constantFrom(1, -1),
    });

    fc.assert(
      fc.property(fc.array(logArbitrary), (logs) => {
        expect(listEffectiveDeltas([...logs].reverse())).toEqual(listEffectiveDeltas(logs));
      }),
    );
  });
});

describe('getNextLogTimestamp', () => {
  it.each([
    ['ahead of', '2027-01-06T09:00:00.000Z', '2027-01-06T09:00:00.000Z'],
    ['equal to', '2027-01-05T12:00:00.000Z', '2027-01-05T12:00:00.001Z'],
    ['behind', '2027-01-01T09:00:00.000Z', '2027-01-05T12:00:00.001Z'],
  ])('sorts last when the clock is %s the newest log', (_description, now, expected) => {
    const logs = [buildLog({ at: '2027-01-05T12:00:00.000Z' })];

    expect(getNextLogTimestamp(logs, new Date(now))).toBe(expected);
  });
});
