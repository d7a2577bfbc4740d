import {
  getCanonicalTechniqueName,
  getTechniqueId,
  getTechniqueKind,
  searchTechniqueNames,
} from './names';

it.each(['RNC', 'mata leao', 'Mata-Leão', 'rear-naked choke'])(
  'resolves the alias "%s"',
  (alias) => {
    expect(getCanonicalTechniqueName(alias)).toBe('Rear naked choke');
  },
);

it('keeps a custom name', () => {
  expect(getCanonicalTechniqueName('Sam’s special')).toBe('Sam’s special');
});

it.each([
  ['Armbar', 'submission'],
  ['Sam’s special', 'submission'],
  ['Half guard', 'position'],
])('gives "%s" the kind %s without a note', (name, expectedKind) => {
  expect(getTechniqueKind(name)).toBe(expectedKind);
});

it('lists recent techniques first', () => {
  expect(searchTechniqueNames('', ['Sam’s special', 'rnc']).slice(0, 3)).toEqual([
    'Sam’s special',
    'Rear naked choke',
    'Armbar',
  ]);
});

it('lists an exact match before a recent partial match', () => {
  expect(searchTechniqueNames('triangle', ['Arm triangle']).slice(0, 2)).toEqual([
    'Triangle',
    'Arm triangle',
  ]);
});

it('finds a technique by part of an alias', () => {
  expect(searchTechniqueNames('leão')).toEqual(['Rear naked choke']);
});

it.each([
  ['Armbars', 'Armbar'],
  ['knee slice pass', 'Knee cut'],
  ['DLR guard', 'De la Riva guard'],
  ['omaplata', 'Omoplata'],
  ['Bow & arrow', 'Bow and arrow choke'],
  ['Kimura sweep', 'Kimura sweep'],
])('resolves the name "%s" to "%s"', (name, expectedName) => {
  expect(getCanonicalTechniqueName(name)).toBe(expectedName);
});

it.each([
  ['Knee slice', 'escape', 'pass'],
  ['Sam’s special', 'escape', 'escape'],
  ['Sam’s special', null, 'submission'],
])('gives "%s" with customKind %s the kind %s', (name, customKind, expectedKind) => {
  expect(getTechniqueKind(name, customKind)).toBe(expectedKind);
});

describe('getTechniqueId', () => {
  it('is equal for aliases', () => {
    expect(getTechniqueId('Mata leão')).toBe('rearnakedchoke');
  });

  it.each(['腕挫十字固', '🥋', '...', 'a'.repeat(200)])('is a valid record id for "%s"', (name) => {
    expect(getTechniqueId(name)).toMatch(/^[a-z0-9-]{1,64}$/);
  });

  it('differs between names outside ASCII', () => {
    expect(getTechniqueId('Бросок')).not.toBe(getTechniqueId('Захват'));
  });
});

it('finds a technique by an inflection that no spelling contains', () => {
  expect(searchTechniqueNames('armbarred')).toEqual(['Armbar']);
});
