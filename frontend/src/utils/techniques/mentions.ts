import { once } from 'es-toolkit/function/once';

import {
  AMBIGUOUS_PATTERNS,
  CONTEXT_PATTERNS,
  EXCLUDED_PATTERNS,
  FILLER_PATTERNS,
} from '@/constants/catalogue/wording';

import { findCatalogueTechnique } from './names';
import {
  expandPattern,
  findTechniqueByStem,
  getCatalogueBySpellingKey,
  getSpellingKey,
  listStems,
} from './spellings';
import { splitSentences, type TextRange, type Word } from './words';

/** Words that join into a shorter key do so by accident: "up a" and "up as" are not "upa". */
const ACCIDENTAL_KEY = /^[a-z]{1,4}$/;
/** A shorter name has no inflections: "had" and "has" are not the custom name "HA". */
const MIN_STEM_LENGTH = 3;
const NO_CUSTOM_NAMES: readonly string[] = [];

interface TechniqueMention extends TextRange {
  /** The catalogue name, or an item of `customNames`. */
  name: string;
}

interface CustomLookup {
  namesByKey: Map<string, string>;
  keyPrefixes: Set<string>;
}

interface Meaning {
  /** Null for an excluded phrase. */
  name: string | null;
  isAmbiguous: boolean;
}

interface PhraseMatch extends Meaning, TextRange {
  words: Word[];
}

function collectPrefixes(keys: Iterable<string>): Set<string> {
  const prefixes = new Set<string>();
  for (const key of keys) {
    for (let prefix = key; prefix && !prefixes.has(prefix); prefix = prefix.slice(0, -1)) {
      prefixes.add(prefix);
    }
  }
  return prefixes;
}

const getCatalogueLookup = once(() => {
  const excludedKeys = new Set(EXCLUDED_PATTERNS.flatMap(expandPattern));
  return {
    excludedKeys,
    ambiguousKeys: new Set(AMBIGUOUS_PATTERNS.flatMap(expandPattern)),
    contextKeys: new Set(CONTEXT_PATTERNS.flatMap(expandPattern)),
    fillerKeys: new Set(FILLER_PATTERNS.flatMap(expandPattern)),
    keyPrefixes: collectPrefixes([...getCatalogueBySpellingKey().keys(), ...excludedKeys]),
  };
});

const customLookupCache = new WeakMap<readonly string[], CustomLookup>();

function getCustomLookup(customNames: readonly string[]): CustomLookup {
  const cachedLookup = customLookupCache.get(customNames);
  if (cachedLookup) return cachedLookup;
  const names = customNames.filter((name) => !findCatalogueTechnique(name));
  const namesByKey = new Map(names.map((name) => [getSpellingKey(name), name]));
  const lookup = { namesByKey, keyPrefixes: collectPrefixes(namesByKey.keys()) };
  customLookupCache.set(customNames, lookup);
  return lookup;
}

function findMeaning(key: string, wordCount: number, custom: CustomLookup): Meaning | undefined {
  const { excludedKeys, ambiguousKeys } = getCatalogueLookup();
  for (const stem of listStems(key)) {
    if (stem !== key && stem.length < MIN_STEM_LENGTH) continue;
    if (wordCount > 1 && ACCIDENTAL_KEY.test(stem)) continue;
    const customName = custom.namesByKey.get(stem);
    if (customName) return { name: customName, isAmbiguous: false };
    if (excludedKeys.has(stem)) return { name: null, isAmbiguous: false };
    const technique = findTechniqueByStem(stem);
    if (technique) return { name: technique.name, isAmbiguous: ambiguousKeys.has(stem) };
  }
  return undefined;
}

/** Returns the longest known phrase that starts at `words[firstIndex]`. */
function matchPhrase(
  words: Word[],
  firstIndex: number,
  custom: CustomLookup,
): PhraseMatch | undefined {
  const { keyPrefixes } = getCatalogueLookup();
  const startIndex = words[firstIndex]?.startIndex ?? 0;
  let match: PhraseMatch | undefined;
  let key = '';
  for (let wordCount = 1; ; wordCount += 1) {
    const word = words[firstIndex + wordCount - 1];
    if (!word?.key || (wordCount > 1 && !word.continuesPhrase)) return match;
    key += word.key;
    const meaning = findMeaning(key, wordCount, custom);
    if (meaning) {
      const phraseWords = words.slice(firstIndex, firstIndex + wordCount);
      match = { ...meaning, startIndex, endIndex: word.endIndex, words: phraseWords };
    }
    if (!keyPrefixes.has(key) && !custom.keyPrefixes.has(key)) return match;
  }
}

function listPhraseMatches(words: Word[], customNames: readonly string[]): PhraseMatch[] {
  const custom = getCustomLookup(customNames);
  const matches: PhraseMatch[] = [];
  for (let wordIndex = 0; wordIndex < words.length;) {
    const match = matchPhrase(words, wordIndex, custom);
    if (match?.name) matches.push(match);
    wordIndex += match?.words.length ?? 1;
  }
  return matches;
}

/** Returns whether a sentence, given as its `words` and their `matches`, is about grappling. */
function hasGrapplingContext(words: Word[], matches: PhraseMatch[]): boolean {
  const { contextKeys, fillerKeys } = getCatalogueLookup();
  if (matches.some(({ isAmbiguous }) => !isAmbiguous)) return true;
  if (words.some(({ key }) => listStems(key).some((stem) => contextKeys.has(stem)))) return true;
  const matchedWords = new Set(matches.flatMap((match) => match.words));
  return words.every((word) => matchedWords.has(word) || fillerKeys.has(word.key));
}

function buildMentions(matches: PhraseMatch[]): TechniqueMention[] {
  return matches.flatMap(({ name, startIndex, endIndex }) =>
    name ? { name, startIndex, endIndex } : [],
  );
}

/**
 * Returns the techniques that the prose `text` names, in order and without overlaps. The lookup for
 * `customNames` is cached by the array's identity, so pass the same array for many texts.
 */
export function findTechniqueMentions(
  text: string,
  customNames = NO_CUSTOM_NAMES,
): TechniqueMention[] {
  return splitSentences(text).flatMap((words) => {
    const matches = listPhraseMatches(words, customNames);
    return matches.length > 0 && hasGrapplingContext(words, matches) ? buildMentions(matches) : [];
  });
}

/** Like `findTechniqueMentions`, for a search query, where "truck" or "pass" needs no context. */
export function findQueryMentions(query: string): TechniqueMention[] {
  return buildMentions(listPhraseMatches(splitSentences(query).flat(), NO_CUSTOM_NAMES));
}

/** Returns a fast test that is true for every text that mentions one of `customNames`, and some others. */
export function createMentionPrefilter(customNames: string[]): (text: string) => boolean {
  // A gerund drops a final "e".
  const stems = customNames.map((name) => getSpellingKey(name).replace(/e$/, ''));
  return (text) => {
    const key = getSpellingKey(text);
    return stems.some((stem) => key.includes(stem));
  };
}

/** Returns the distinct names that `text` mentions, in order of first mention. */
export function listMentionedNames(text: string, customNames?: readonly string[]): string[] {
  return [...new Set(findTechniqueMentions(text, customNames).map(({ name }) => name))];
}
