import * as fc from 'fast-check';

import { CATEGORIES, MATCH_RESULTS, MEDALS } from '@/constants/journal';

import { buildEntry } from './builders/journal';

export const TODAY = '2027-01-08';

// The spelling, the name that it resolves to and its kind. "Zed lock" is a custom technique.
const TECHNIQUES = [
  ['Armbar', 'Armbar', 'submission'],
  ['arm bar', 'Armbar', 'submission'],
  ['RNC', 'Rear naked choke', 'submission'],
  ['Kimura', 'Kimura', 'submission'],
  ['Zed lock', 'Zed lock', 'submission'],
  ['Sweep', 'Sweep', 'sweep'],
  ['Scissor sweep', 'Scissor sweep', 'sweep'],
  ['Pass', 'Pass', 'pass'],
  ['knee slice', 'Knee cut', 'pass'],
  ['Takedown', 'Takedown', 'takedown'],
];

export const MENTIONS_BY_NOTE = {
  '': [],
  'Drilled armbars': ['Armbar'],
  'Knee slice from half guard': ['Knee cut', 'Half guard'],
};

export const PARTNERS_BY_SPELLING = {
  Sam: 'Sam',
  SAM: 'Sam',
  João: 'João',
  joao: 'João',
  Samir: 'Samir',
};

export function resolveTechnique(spelling) {
  const [, name, kind] = TECHNIQUES.find(([candidate]) => candidate === spelling);
  return { name, kind };
}

export function addDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

const partnerName = fc.constantFrom(...Object.keys(PARTNERS_BY_SPELLING));

const techniques = fc.array(
  fc.record({
    name: fc.constantFrom(...TECHNIQUES.map(([spelling]) => spelling)),
    landedCount: fc.constantFrom(0, 0, 1, 3),
    concededCount: fc.constantFrom(0, 0, 1, 2),
  }),
  { maxLength: 3 },
);

// The constants are the days on both sides of each range's first day, and tomorrow.
const ageInDays = fc.oneof(fc.nat(40), fc.nat(500), fc.constantFrom(-1, 27, 28, 91, 92, 364, 365));

// The first two times are on another day in UTC.
const time = fc.constantFrom('00:10:00+09:00', '23:50:00-08:00', '18:30:00+00:00');

const entry = fc.record({
  startedAt: fc.tuple(ageInDays, time).map(([age, text]) => `${addDays(TODAY, -age)}T${text}`),
  sessionType: fc.constantFrom('class', 'class', 'open_mat', 'competition'),
  category: fc.constantFrom(...CATEGORIES),
  durationMin: fc.integer({ min: 1, max: 600 }),
  partner: fc.array(partnerName, { maxLength: 2 }).map((names) => names.join(', ') || null),
  notes: fc.constantFrom(...Object.keys(MENTIONS_BY_NOTE)),
  medal: fc.constantFrom(null, ...MEDALS),
  techniques,
  rounds: fc.array(
    fc.record({
      partner: fc.option(partnerName),
      techniques,
      result: fc.constantFrom(null, ...MATCH_RESULTS),
    }),
    { maxLength: 3 },
  ),
});

export function buildRandomJournal(seed) {
  return fc
    .sample(entry, { seed, numRuns: 40, unbiased: true })
    .map((fields) => buildEntry(fields));
}
