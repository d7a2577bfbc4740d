import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getSpellingKey } from './spellings';

/** iOS accepts at most 100 `contextualStrings`. */
const MAX_PHRASE_COUNT = 100;
const MAX_OWN_NAME_COUNT = 40;

/**
 * The borrowed, coined and same-sounding terms that a general speech model misspells, the most
 * common first. A name of everyday words, such as "Side control", needs no hint.
 */
const JARGON_PHRASES = `Kimura, Americana, Armbar, Omoplata, D’Arce, Ezekiel, Guillotine,
  De la Riva, Reverse de la Riva, Berimbolo, Toreando, Underhook, Overhook, Whizzer, Crossface,
  Kneebar, Heel hook, Toe hold, Rear naked choke, Knee cut, Knee slice, Knee shield, Knee on belly,
  X-guard, Single leg X, K-guard, S-mount, Lasso guard, Ashi garami, Outside ashi, Kesa gatame, Upa,
  Granby roll, Pummelling, Anaconda choke, Bow and arrow choke, Cross collar choke, Von Flue choke,
  Gogoplata, Tarikoplata, Baratoplata, Monoplata, Osoto gari, Ouchi gari, Kouchi gari, Kosoto gari,
  Seoi nage, Uchi mata, Harai goshi, Tomoe nage, Sumi gaeshi, Tai otoshi, Tani otoshi, Koshi guruma,
  Hiza guruma, Kani basami, Sasae tsurikomi ashi, Imanari roll, Aoki lock, Estima lock, Choi bar,
  Mir lock, Suloev stretch, São Paulo pass, Baby bolo, Peruvian necktie, Buggy choke, Calf slicer,
  Bicep slicer, Gable grip, Russian tie, Collar tie, Collar sleeve guard, Shin-to-shin, Lapel guard,
  Worm guard, Coyote guard, False reap, Flower sweep, Waiter sweep, Sickle sweep, Hip bump sweep,
  Wrestle-up, Leg weave pass, Over-under pass, X-pass, High crotch, Kipping escape, Peek-out,
  Canto choke`;

/** Returns the hints for speech recognition: the first of `ownNames`, then the catalogue's jargon. */
export function listSpeechPhrases(ownNames: string[]): string[] {
  const ownPhrases = uniqBy(ownNames, getSpellingKey).slice(0, MAX_OWN_NAME_COUNT);
  const phrases = uniqBy([...ownPhrases, ...JARGON_PHRASES.split(/,\s+/)], getSpellingKey);
  return phrases.slice(0, MAX_PHRASE_COUNT);
}
