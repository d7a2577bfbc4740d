import { TECHNIQUE_KINDS } from '@/constants/techniques';

import { findCatalogueTechnique, getTechniqueKind } from './names';
import { listSpeechPhrases } from './speechPhrases';

const MANY_NAMES = Array.from({ length: 200 }, (_, index) => `Move ${index}`);

it('lists only spellings that the catalogue resolves', () => {
  expect(listSpeechPhrases([]).filter((phrase) => !findCatalogueTechnique(phrase))).toEqual([]);
});

it('covers every kind', () => {
  const kinds = listSpeechPhrases([]).map((phrase) => getTechniqueKind(phrase));

  expect(new Set(kinds)).toEqual(new Set(TECHNIQUE_KINDS));
});

it('starts with the own names, without repeating one', () => {
  expect(listSpeechPhrases(['Houdini', 'Kimura']).slice(0, 3)).toEqual([
    'Houdini',
    'Kimura',
    'Americana',
  ]);
});

it('returns at most 100 phrases', () => {
  expect(listSpeechPhrases(MANY_NAMES)).toHaveLength(100);
});

it('keeps the common jargon beside many own names', () => {
  expect(listSpeechPhrases(MANY_NAMES)).toEqual(expect.arrayContaining(['Berimbolo', 'Uchi mata']));
});
