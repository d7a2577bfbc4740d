import { once } from 'es-toolkit/function/once';

import { PATTERNS_BY_NAME } from '@/constants/catalogue/wording';
import {
  type CatalogueTechnique,
  TECHNIQUE_CATALOGUE,
  type TechniqueKind,
} from '@/constants/techniques';

import { normalizeText } from '../text';

/** The nouns that can follow a spelling of each kind, as in "knee cut pass" and "DLR guard". */
export const KIND_NOUNS: Record<TechniqueKind, string[]> = {
  submission: ['choke', 'strangle', 'lock'],
  position: ['guard', 'position'],
  sweep: ['sweep'],
  pass: ['pass'],
  takedown: ['takedown', 'throw'],
  escape: ['escape'],
  control: ['grip', 'control'],
  concept: [],
};
const KIND_NOUN_SUFFIX = new RegExp(`(?:${Object.values(KIND_NOUNS).flat().join('|')})$`);

/** Returns a key that ignores case, accents, spaces and punctuation: "Arm-bar" gives "armbar". */
export function getSpellingKey(name: string): string {
  return normalizeText(name)
    .replace(/[\s'`./\u2010-\u2013-]/g, '')
    .replaceAll('&', 'and');
}

/** Returns the spelling key of each phrase that `pattern`, in lower-case ASCII, describes. */
export function expandPattern(pattern: string): string[] {
  return pattern
    .split(' ')
    .reduce(
      (keys, words) => words.split('|').flatMap((word) => keys.map((key) => key + word)),
      [''],
    );
}

/** Returns `key`, then each key of which it can be a plural, a past tense or a gerund. */
export function listStems(key: string): string[] {
  if (key.endsWith('s')) {
    return [key, key.slice(0, /(?:s|x|ch|o)es$/.test(key) ? -2 : -1), key.slice(0, -1)];
  }
  if (key.endsWith('ing')) {
    const stem = key.slice(0, -3);
    return [key, stem, `${stem}e`, removeDoubledLetter(stem)];
  }
  if (key.endsWith('ed')) {
    const stem = key.slice(0, -2);
    return [key, stem, `${stem}e`, removeDoubledLetter(stem)];
  }
  // A key has no apostrophe, so "RNC'd" is "rncd".
  return key.endsWith('d') ? [key, key.slice(0, -1)] : [key];
}

function removeDoubledLetter(stem: string): string {
  return stem.at(-1) === stem.at(-2) ? stem.slice(0, -1) : stem;
}

/** Returns the catalogue by the spelling key of each name, alias and pattern. */
export const getCatalogueBySpellingKey = once(() => {
  const catalogue = new Map<string, CatalogueTechnique>();
  for (const technique of TECHNIQUE_CATALOGUE) {
    const { name, aliases } = technique;
    const patternKeys = (PATTERNS_BY_NAME[name] ?? []).flatMap(expandPattern);
    for (const key of [...[name, ...aliases].map(getSpellingKey), ...patternKeys]) {
      catalogue.set(key, technique);
    }
  }
  return catalogue;
});

/** Finds the technique whose spelling key is `stem`, with or without a noun of its kind. */
export function findTechniqueByStem(stem: string): CatalogueTechnique | undefined {
  const catalogue = getCatalogueBySpellingKey();
  const noun = catalogue.has(stem) ? undefined : KIND_NOUN_SUFFIX.exec(stem)?.[0];
  if (!noun) return catalogue.get(stem);
  const technique = catalogue.get(stem.slice(0, -noun.length));
  return technique && KIND_NOUNS[technique.kind].includes(noun) ? technique : undefined;
}
