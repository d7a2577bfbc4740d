import {
  compareNames,
  getInitials,
  matchesSearch,
  normalizeDigits,
  normalizeText,
  sanitizeText,
} from './text';

it('removes U+0000', () => {
  expect(sanitizeText('arm\u0000bar')).toBe('armbar');
});

it('replaces a lone surrogate and keeps a pair', () => {
  expect(sanitizeText('\ud83e 🥋 \udd4b')).toBe('\ufffd 🥋 \ufffd');
});

it.each([
  ['JOÃO', 'joao'],
  ['Joa\u0303o', 'joao'],
  ['Michał Søren', 'michal soren'],
  ['D’Arce', "d'arce"],
  ['“Old” ‘school’', `"old" 'school'`],
  ['ИВАН', 'иван'],
])('normalizes "%s" to "%s"', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

it('matches search words in any order', () => {
  expect(matchesSearch('Knee cut pass', ' PASS  knee')).toBe(true);
});

it('requires every search word', () => {
  expect(matchesSearch('Knee cut pass', 'knee shield')).toBe(false);
});

it.each([
  ['Guard Lab Online', 'GL'],
  ['joão', 'J'],
  ['🥋 (Club)', '🥋C'],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '０１２３４５６７８９'])(
  'converts %s to Latin digits',
  (digits) => {
    expect(normalizeDigits(`a:${digits}`)).toBe('a:0123456789');
  },
);

it('sorts names alphabetically with numbers by value', () => {
  expect(['Week 10', 'Zoe', 'week 2', 'Érica'].sort(compareNames)).toEqual([
    'Érica',
    'week 2',
    'Week 10',
    'Zoe',
  ]);
});
