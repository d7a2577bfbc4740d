import { randomUUID } from 'node:crypto';

export function buildTimerSettings(overrides = {}) {
  return { rounds: 2, workSec: 10, restSec: 5, warnSec: 3, ...overrides };
}

export function buildTimerPreset(overrides = {}) {
  return { id: randomUUID(), name: 'Shark tank', ...buildTimerSettings(), ...overrides };
}
