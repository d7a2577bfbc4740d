import { uniqBy } from 'es-toolkit/array/uniqBy';

import { normalizeText } from '../text';
import type { JournalEntry } from './journalEntry';

const MAX_SUGGESTION_COUNT = 8;
const MAX_COMPLETION_COUNT = 20;

interface EntryPartner {
  partnerKey: string;
  name: string;
  roundCount: number;
}

function trimName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Returns a key that is equal for names that differ only in case, accents or spacing. */
export function getPartnerKey(name: string): string {
  return normalizeText(trimName(name));
}

/** Splits a comma-separated partner field into distinct, trimmed names. */
export function splitPartnerNames(partner: string | null): string[] {
  return uniqBy((partner ?? '').split(',').map(trimName).filter(Boolean), normalizeText);
}

/** Returns the training partners in `partner` and in `rounds`. A competition has only opponents. */
export function listEntryPartners(
  entry: Pick<JournalEntry, 'sessionType' | 'partner' | 'rounds'>,
): EntryPartner[] {
  if (entry.sessionType === 'competition') return [];
  const partners = new Map<string, EntryPartner>();
  function addPartner(name: string, roundCount: number): void {
    const partnerKey = getPartnerKey(name);
    const partner = partners.get(partnerKey);
    if (partner) partner.roundCount += roundCount;
    else if (partnerKey) partners.set(partnerKey, { partnerKey, name: trimName(name), roundCount });
  }
  for (const name of entry.partner?.split(',') ?? []) addPartner(name, 0);
  for (const round of entry.rounds) addPartner(round.partner ?? '', 1);
  return [...partners.values()];
}

/** Returns whether a word of `name` starts with `partialName`. */
function completesName(name: string, partialName: string): boolean {
  return ` ${getPartnerKey(name)}`.includes(` ${getPartnerKey(partialName)}`);
}

/** Returns the `knownNames` that complete `partialName`, or none if it is one of them. */
export function completePartnerName(partialName: string, knownNames: string[]): string[] {
  if (knownNames.map(getPartnerKey).includes(getPartnerKey(partialName))) return [];
  return knownNames
    .filter((name) => completesName(name, partialName))
    .slice(0, MAX_COMPLETION_COUNT);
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

/** Returns the `knownNames` that `text` lacks: those that complete its last name, else all. */
export function suggestPartnerNames(text: string, knownNames: string[]): string[] {
  const { completeNames, partialName } = parsePartnerInput(text, knownNames);
  const usedKeys = completeNames.map(normalizeText);
  const unusedNames = knownNames.filter((name) => !usedKeys.includes(normalizeText(name)));
  const completions = unusedNames.filter((name) => completesName(name, partialName));
  return (completions.length > 0 ? completions : unusedNames).slice(0, MAX_SUGGESTION_COUNT);
}

/** Appends `name` to `text`. It replaces the name being typed only if it completes that name. */
export function addPartnerName(text: string, name: string, knownNames: string[]): string {
  const { completeNames, partialName } = parsePartnerInput(text, knownNames);
  const keptNames = completesName(name, partialName) ? completeNames : splitPartnerNames(text);
  return [...keptNames, name].join(', ');
}
