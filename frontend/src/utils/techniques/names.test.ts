import { TECHNIQUE_CATALOGUE } from '@/constants/techniques';

import {
  canBeSubmission,
  getCanonicalTechniqueName,
  getSpellingKey,
  getVideoSearchText,
  searchTechniqueNames,
} from './names';

it('has no name or alias twice in the catalogue', () => {
  const keys = TECHNIQUE_CATALOGUE.flatMap(({ name, aliases }) =>
    [name, ...aliases].map(getSpellingKey),
  );

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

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
  ['Armbar', true],
  ['Sam’s special', true],
  ['Half guard', false],
])('decides whether "%s" can be a submission', (name, expectedResult) => {
  expect(canBeSubmission(name)).toBe(expectedResult);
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
  ['D’Arce choke', 'D’Arce'],
  ['Rear naked choke', 'Rear naked choke'],
  ['Ninja choke', 'Ninja choke'],
])('searches videos of "%s" as "%s"', (name, expectedText) => {
  expect(getVideoSearchText(name)).toBe(expectedText);
});
