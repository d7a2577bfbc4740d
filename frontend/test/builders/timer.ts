import { randomUUID } from 'node:crypto';

function buildTimerSettings(overrides = {}) {
  return { rounds: 2, workSec: 10, restSec: 5, warnSec: 3, ...overrides };
}

export function buildTimerPreset(overrides = {}) {
  return { id: randomUUID(), name: 'Shark tank', ...buildTimerSettings(), ...overrides };
}

export function buildTimerBlock(overrides = {}) {
  return { title: 'Sparring', startsManually: false, ...buildTimerSettings(overrides) };
}

/** The blocks start at 0, 15, 45 and 65 s, and end at 90 s. */
export function buildClassBlocks(lastBlockOverrides = {}) {
  return [
    buildTimerBlock({ title: 'Warm-up', rounds: 1, warnSec: 0 }),
    buildTimerBlock({ title: 'Drills' }),
    buildTimerBlock({ title: 'Positional', restSec: 0, warnSec: 0 }),
    buildTimerBlock(lastBlockOverrides),
  ];
}

export function buildRunRequest(overrides = {}) {
  return {
    name: 'Sparring',
    blocks: [buildTimerBlock()],
    lesson: null,
    hasLeadIn: false,
    ...overrides,
  };
}
