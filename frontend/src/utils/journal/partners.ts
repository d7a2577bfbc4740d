import { uniqBy } from 'es-toolkit/array/uniqBy';

import { matchesSearch, normalizeText } from '../text';

const MAX_SUGGESTION_COUNT = 8;

/** Splits a comma-separated partner field into distinct, trimmed names. */
export function splitPartnerNames(partner: string | null): string[] {
  const names = (partner ?? '').split(',').map((name) => name.trim().replace(/\s+/g, ' '));
  return uniqBy(names.filter(Boolean), normalizeText);
}

/** The text after the last comma is partial unless it is one of `knownNames`. */
function parsePartnerInput(
  text: string,
  knownNames: string[],
): { completeNames: string[]; partialName: string } {
  const lastNameIndex = text.lastIndexOf(',') + 1;
  const lastName = text.slice(lastNameIndex).trim();
  return knownNames.map(normalizeText).includes(normalizeText(lastName))
    ? { completeNames: splitPartnerNames(text), partialName: '' }
    : { completeNames: splitPartnerNames(text.slice(0, lastNameIndex)), partialName: lastName };
}

/** Returns the `knownNames` that `text` lacks and that match the name being typed. */
export function suggestPartnerNames(text: string, knownNames: string[]): string[] {
  const { completeNames, partialName } = parsePartnerInput(text, knownNames);
  const usedKeys = completeNames.map(normalizeText);
  return knownNames
    .filter((name) => !usedKeys.includes(normalizeText(name)) && matchesSearch(name, partialName))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns `text` with `name` in place of the name being typed. */
export function addPartnerName(text: string, name: string, knownNames: string[]): string {
  return [...parsePartnerInput(text, knownNames).completeNames, name].join(', ');
}
