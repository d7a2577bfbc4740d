import * as fc from 'fast-check';

import { buildSlot } from '@test/builders/coach';

import { findOverlappingSlot } from './slotOverlap';

const mondaySlot = buildSlot();
const buildCandidate = (overrides) => buildSlot({ id: 'candidate', ...overrides });

it.each([
  ['starts at the same time', {}],
  ['starts in its last minute', { startTime: '18:59' }],
  ['ends in its first minute', { startTime: '17:01' }],
  ['lies inside it', { startTime: '18:15', durationMin: 15 }],
  ['contains it', { startTime: '17:00', durationMin: 180 }],
])('returns the slot for a candidate that %s', (_description, overrides) => {
  expect(findOverlappingSlot(buildCandidate(overrides), [mondaySlot])).toBe(mondaySlot);
});

it.each([
  ['starts when the slot ends', { startTime: '19:00' }],
  ['ends when the slot starts', { startTime: '17:00' }],
  ['is on another weekday', { weekday: 2 }],
  ['has another trainer', { trainerId: 'marcus' }],
  ['is the slot itself', { id: mondaySlot.id }],
])('accepts a candidate that %s', (_description, overrides) => {
  expect(findOverlappingSlot(buildCandidate(overrides), [mondaySlot])).toBeUndefined();
});

it('accepts simultaneous slots without a trainer', () => {
  const slots = [buildSlot({ trainerId: null })];

  expect(findOverlappingSlot(buildCandidate({ trainerId: null }), slots)).toBeUndefined();
});

describe.each([
  ['Monday into Tuesday', 1, 2],
  ['Sunday into Monday', 7, 1],
])('a slot that runs from %s', (_description, weekday, nextWeekday) => {
  const lateSlot = buildSlot({ weekday, startTime: '23:30' });
  const earlySlot = buildCandidate({ weekday: nextWeekday, startTime: '00:15' });

  it('blocks an early slot on the next day', () => {
    expect(findOverlappingSlot(earlySlot, [lateSlot])).toBe(lateSlot);
  });

  it('is blocked by an early slot on the next day', () => {
    expect(findOverlappingSlot(lateSlot, [earlySlot])).toBe(earlySlot);
  });

  it('allows an early slot on its own day', () => {
    expect(findOverlappingSlot({ ...earlySlot, weekday }, [lateSlot])).toBeUndefined();
  });
});

it('agrees with comparing every minute of both slots', () => {
  const intervalArbitrary = fc.record({
    weekday: fc.constantFrom(7, 1, 2),
    startMinute: fc.integer({ min: 0, max: 1439 }),
    durationMin: fc.integer({ min: 1, max: 600 }),
  });
  const convertToSlot = ({ startMinute, ...fields }, id) =>
    buildSlot({
      ...fields,
      id,
      startTime: new Date(startMinute * 60_000).toISOString().slice(11, 16),
    });
  const listMinutes = ({ weekday, startMinute, durationMin }) =>
    Array.from(
      { length: durationMin },
      (_, index) => (weekday * 1440 + startMinute + index) % 10_080,
    );

  fc.assert(
    fc.property(intervalArbitrary, intervalArbitrary, (first, second) => {
      const firstMinutes = new Set(listMinutes(first));
      const sharesMinute = listMinutes(second).some((minute) => firstMinutes.has(minute));
      const result = findOverlappingSlot(convertToSlot(first, 'first'), [
        convertToSlot(second, 'second'),
      ]);
      expect(result !== undefined).toBe(sharesMinute);
    }),
    { numRuns: 1000 },
  );
});
