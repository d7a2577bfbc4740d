import { uniqBy } from 'es-toolkit/array/uniqBy';

import { type CatalogueTechnique, TECHNIQUE_CATALOGUE } from '@/constants/techniques';

import { normalizeText } from '../text';

/** Returns a key that ignores case, accents, spaces and punctuation: "Arm-bar" gives "armbar". */
export function getSpellingKey(name: string): string {
  return normalizeText(name).replace(/[\s'./-]/g, '');
}

function listCatalogueSpellingKeys({ name, aliases }: CatalogueTechnique): string[] {
  return [name, ...aliases].map(getSpellingKey);
}

const CATALOGUE_BY_SPELLING_KEY = new Map(
  TECHNIQUE_CATALOGUE.flatMap((technique) =>
    listCatalogueSpellingKeys(technique).map((key) => [key, technique] as const),
  ),
);

/** Finds a technique by its name or an alias. */
export function findCatalogueTechnique(name: string): CatalogueTechnique | undefined {
  return CATALOGUE_BY_SPELLING_KEY.get(getSpellingKey(name));
}

/** Resolves an alias to its catalogue name. A custom name is returned unchanged. */
export function getCanonicalTechniqueName(name: string): string {
  return findCatalogueTechnique(name)?.name ?? name;
}

/** Returns a key that is equal for every spelling and alias of one technique. */
export function getTechniqueKey(name: string): string {
  return getSpellingKey(getCanonicalTechniqueName(name));
}

/** Returns the spelling keys of `name` and of all its aliases. */
export function listSpellingKeys(name: string): string[] {
  const technique = findCatalogueTechnique(name);
  return technique ? listCatalogueSpellingKeys(technique) : [getSpellingKey(name)];
}

/** Shortens "D’Arce choke" to its alias "D’Arce", because a video title must have every word. */
export function getVideoSearchText(name: string): string {
  return findCatalogueTechnique(name)?.aliases.find((alias) => name.startsWith(alias)) ?? name;
}

/** A custom technique has no known kind, so it may be a submission. */
export function canBeSubmission(name: string): boolean {
  return (findCatalogueTechnique(name)?.kind ?? 'submission') === 'submission';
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
  return uniqBy(candidates, getTechniqueKey).filter((name) =>
    listSpellingKeys(name).some((key) => queryKeys.every((queryKey) => key.includes(queryKey))),
  );
}
