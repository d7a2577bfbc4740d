import { randomUUID } from 'node:crypto';

export function buildEntry(overrides = {}) {
  return {
    id: randomUUID(),
    startedAt: '2027-01-04T18:30:00+00:00',
    sessionType: 'class',
    category: 'gi',
    durationMin: 60,
    partner: null,
    notes: '',
    imageKey: null,
    techniques: [],
    rounds: [],
    eventName: null,
    medal: null,
    ...overrides,
  };
}

export function buildEntryOnDay(day, overrides = {}) {
  return buildEntry({ startedAt: `${day}T18:30:00+00:00`, ...overrides });
}

export function buildTechnique(name, counts = {}) {
  return { name, landedCount: 0, concededCount: 0, ...counts };
}

export function buildRound(partner, techniques = [], result = null) {
  return { partner, techniques, result };
}
