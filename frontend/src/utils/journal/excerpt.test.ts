import { buildEntry } from '@test/builders/journal';

import { findSearchExcerpt, findTechniqueExcerpt } from './excerpt';
import { parseSearchQuery } from './searchTerms';

const listHighlights = ({ text, highlights }) =>
  highlights.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));

it('cuts whole words around a mention', () => {
  const notes = 'Long warm-up and then  the knee slice again and again until the bell';

  expect(findTechniqueExcerpt(notes, 'Knee cut', [], 40)).toEqual({
    text: '…then the knee slice again and again…',
    highlights: [{ startIndex: 10, endIndex: 20 }],
  });
});

it.each(['. ', '! ', '\n\n'])('omits an earlier sentence that ends with %j', (separator) => {
  const notes = `Lost a scramble${separator}Hit the armbar`;

  expect(findTechniqueExcerpt(notes, 'Armbar').text).toBe('…Hit the armbar');
});

it('returns null without a mention', () => {
  expect(findTechniqueExcerpt('Body triangle', 'Triangle')).toBeNull();
});

it.each([20, 21, 22, 23, 30, 45])('cuts no emoji at maxLength %i', (maxLength) => {
  const emoji = '🤼🏽‍♂️';
  const notes = `${emoji.repeat(9)} ${emoji} armbar ${emoji} ${emoji.repeat(9)}`;

  const { text } = findTechniqueExcerpt(notes, 'Armbar', [], maxLength);

  expect(text.replaceAll(emoji, '')).toMatch(/^… ?armbar ?…$/);
});

it.each([
  ['armbar', ['arm bar']],
  ['armb', ['arm bar']],
  ['joao bot', ['João', 'bottom']],
  ['Sam', ['Sam']],
])('highlights the matches of "%s"', (query, expectedHighlights) => {
  const entry = buildEntry({ partner: 'Sam', notes: 'João and Sam: same arm bar from bottom' });

  expect(listHighlights(findSearchExcerpt(entry, parseSearchQuery(query)))).toEqual(
    expectedHighlights,
  );
});
