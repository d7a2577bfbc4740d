import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';

import {
  type CatalogueTechnique,
  COUNTABLE_KINDS,
  TECHNIQUE_CATALOGUE,
  type TechniqueKind,
} from '@/constants/techniques';

import { findTechniqueByStem, getSpellingKey, listStems } from './spellings';

const ID_SAFE_KEY = /^[a-z0-9]{1,64}$/;
const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

/** Finds the technique that the whole of `name` spells, in any alias, inflection or misspelling. */
export function findCatalogueTechnique(name: string): CatalogueTechnique | undefined {
  return listStems(getSpellingKey(name)).map(findTechniqueByStem).find(Boolean);
}

/** Resolves an alias to its catalogue name. A custom name is returned unchanged. */
export function getCanonicalTechniqueName(name: string): string {
  return findCatalogueTechnique(name)?.name ?? name;
}

/** Returns a key that is equal for every spelling and alias of one technique. */
export function getTechniqueKey(name: string): string {
  return getSpellingKey(getCanonicalTechniqueName(name));
}

/** Returns the catalogue name or the item of `customNames` that `name` spells. */
export function findKnownName(name: string, customNames: readonly string[]): string | undefined {
  const key = getSpellingKey(name);
  return (
    findCatalogueTechnique(name)?.name ??
    customNames.find((customName) => getSpellingKey(customName) === key)
  );
}

/** Returns the 64-bit FNV-1a hash of the code points of `text`, in hexadecimal. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (const character of text) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(character.codePointAt(0) ?? 0)) * FNV_PRIME);
  }
  return hash.toString(16);
}

/**
 * Returns the id of the technique's `technique_note` and of its rows in the journal index: its key,
 * or a hash of a key that is not a valid record id.
 */
export function getTechniqueId(name: string): string {
  const key = getTechniqueKey(name);
  return ID_SAFE_KEY.test(key) ? key : `hash-${hashText(key)}`;
}

/** Returns the catalogue name and aliases of `name`, or only `name` for a custom technique. */
export function listSpellings(name: string): string[] {
  const technique = findCatalogueTechnique(name);
  return technique ? [technique.name, ...technique.aliases] : [name];
}

/** Returns the spelling keys of `name` and of all its aliases. */
export const listSpellingKeys = memoize((name: string) => listSpellings(name).map(getSpellingKey));

/** `customKind` is the `kind` of the technique's note. A custom name without one is a submission. */
export function getTechniqueKind(name: string, customKind?: TechniqueKind | null): TechniqueKind {
  return findCatalogueTechnique(name)?.kind ?? customKind ?? 'submission';
}

export function isCountableKind(kind: TechniqueKind): boolean {
  return COUNTABLE_KINDS.includes(kind);
}

/** Returns the names that match `query`: an exact match, then `recentNames`, then the catalogue. */
export function searchTechniqueNames(query: string, recentNames: string[] = []): string[] {
  const queryKeys = query.split(/\s+/).map(getSpellingKey);
  const exactMatch = findCatalogueTechnique(query);
  const candidates = [
    ...(exactMatch ? [exactMatch.name] : []),
    ...recentNames.map(getCanonicalTechniqueName),
    ...TECHNIQUE_CATALOGUE.map(({ name }) => name),
  ];
  return uniqBy(candidates, getTechniqueKey).filter(
    (name) =>
      name === exactMatch?.name ||
      listSpellingKeys(name).some((key) => queryKeys.every((queryKey) => key.includes(queryKey))),
  );
}
