import { buildTechniqueNote } from '@test/builders/techniques';

import { buildLibrary, formatLastTrained, listLibraryItems } from './library';

const TODAY = '2027-01-08';
const LIBRARY = buildLibrary({
  lastDayById: new Map([
    ['armbar', '2026-11-13'],
    ['kimura', '2026-11-14'],
    ['kneecut', '2027-01-07'],
  ]),
  customNames: ['Houdini'],
  notes: [
    buildTechniqueNote('Houdini', { kind: 'escape' }),
    buildTechniqueNote('Knee cut', { isFocus: true }),
    buildTechniqueNote('Mount', { notes: 'Knees high' }),
    buildTechniqueNote('Turtle'),
  ],
});

function listLabels(filter) {
  const items = listLibraryItems(
    LIBRARY,
    { query: '', scope: 'own', kind: null, ...filter },
    TODAY,
  );
  return items.map((item) => item.name ?? item);
}

it('lists own techniques by kind, after the focuses', () => {
  expect(listLabels({})).toEqual([
    ...['Working on', 'Knee cut'],
    ...['Submissions', 'Kimura', 'Armbar'],
    ...['Positions', 'Mount'],
    ...['Escapes', 'Houdini'],
  ]);
});

it('sorts custom names naturally', () => {
  const customNames = ['Drill 10', 'Drill 2', 'crab walk'];

  const library = buildLibrary({ lastDayById: new Map(), customNames, notes: [] });

  expect(library.slice(0, 3).map(({ name }) => name)).toEqual(['crab walk', 'Drill 2', 'Drill 10']);
});

it('filters by kind', () => {
  expect(listLabels({ kind: 'escape' })).toEqual(['Escapes', 'Houdini']);
});

it('lists a technique as stale from 56 days after its last session', () => {
  expect(listLabels({ scope: 'stale' })).toEqual(['Not trained for 8 weeks or more', 'Armbar']);
});

it.each([
  ['rnc', 'Rear naked choke'],
  ['houd', 'Houdini'],
])('searches every technique for "%s", whatever the scope and kind', (query, expectedName) => {
  expect(listLabels({ query, scope: 'stale', kind: 'pass' })[0]).toBe(expectedName);
});

it.each([
  [null, 'Not trained yet'],
  ['2027-01-07', 'Last trained yesterday'],
  ['2026-11-13', 'Last trained Nov 13, 2026'],
])('formats the last day %s', (lastDay, expectedText) => {
  expect(formatLastTrained(lastDay, TODAY)).toBe(expectedText);
});
