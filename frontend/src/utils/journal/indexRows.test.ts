import { buildEntry, buildRound, buildTechnique } from '@test/builders/journal';

import { buildTechniqueRows } from './indexRows';

const ARMBAR = buildTechnique('Armbar', { landedCount: 1 });

const buildRows = (overrides) => buildTechniqueRows([buildEntry(overrides)], []);

it('adds the counts of rounds to the entry’s own', () => {
  const rounds = [buildRound('Sam', [ARMBAR]), buildRound('sam', [{ ...ARMBAR, name: 'arm bar' }])];

  expect(buildRows({ techniques: [ARMBAR], rounds })).toMatchObject([
    { name: 'Armbar', partnerKey: 'sam', landedCount: 3, hasRounds: true },
  ]);
});

it('gives a mention no count', () => {
  expect(buildRows({ notes: 'Landed 3 armbars' })).toMatchObject([
    { name: 'Armbar', isLogged: false, landedCount: 0, concededCount: 0 },
  ]);
});

it('adds no row for the mention of a logged technique', () => {
  expect(buildRows({ partner: 'Sam', techniques: [ARMBAR], notes: 'Arm bar' })).toHaveLength(1);
});

it('attributes own counts to the only partner', () => {
  expect(buildRows({ partner: 'João', techniques: [ARMBAR] })).toMatchObject([
    { partnerKey: 'joao' },
  ]);
});

it.each([
  ['two partners', { partner: 'Sam, Priya' }],
  ['another partner in a round', { partner: 'Sam', rounds: [buildRound('Priya')] }],
  ['an unnamed round', { partner: 'Sam', rounds: [buildRound(null)] }],
])('attributes own counts to nobody with %s', (_case, overrides) => {
  expect(buildRows({ techniques: [ARMBAR], ...overrides })).toMatchObject([{ partnerKey: '' }]);
});

it('attributes no count to an opponent', () => {
  const rows = buildRows({ sessionType: 'competition', rounds: [buildRound('Sam', [ARMBAR])] });

  expect(rows).toMatchObject([{ partnerKey: '', landedCount: 1 }]);
});

it.each([
  ['Ezekiel was too fast', []],
  ['Caught Ezekiel with an ezekiel', ['Ezekiel choke']],
])('distinguishes the partner Ezekiel from the choke in "%s"', (notes, expectedNames) => {
  const rows = buildTechniqueRows([buildEntry({ partner: 'Ezekiel Stone', notes })], []);

  expect(rows.map(({ name }) => name)).toEqual(expectedNames);
});
