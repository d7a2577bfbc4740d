import { buildTechnique } from '@test/builders/journal';

import { listSearchSuggestions } from './searchSuggestions';

const TOTALS = [
  buildTechnique('Kneebar', { landedCount: 9 }),
  buildTechnique('Armbar', { landedCount: 5, concededCount: 1 }),
  buildTechnique('Toe hold', { concededCount: 3 }),
];

const listTexts = (section) => listSearchSuggestions(section, TOTALS).map(({ text }) => text);

it('starts with defences of the conceded submissions, the most frequent first', () => {
  expect(listTexts('bjj').slice(0, 3)).toEqual([
    'Toe hold defence',
    'Armbar defence',
    'Half guard',
  ]);
});

it('suggests a technique once', () => {
  expect(listTexts('bjj').filter((text) => text === 'Armbar')).toHaveLength(1);
});

it('suggests no submissions for mobility', () => {
  expect(listTexts('mobility')).not.toContain('Toe hold defence');
});
