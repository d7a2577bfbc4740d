import { memoize } from 'es-toolkit/function/memoize';

import type { TechniqueKind } from '@/constants/techniques';

import type { EntryTechnique, JournalEntry } from './journalEntry';
import { getPartnerKey, listEntryPartners } from './partners';
import { findTechniqueMentions } from '../techniques/mentions';
import { findCatalogueTechnique, getTechniqueId } from '../techniques/names';

interface TechniqueIdentity {
  techniqueId: string;
  name: string;
  catalogueKind: TechniqueKind | null;
}

export interface TechniqueRow extends TechniqueIdentity, EntryTechnique {
  entryId: string;
  startedAt: string;
  partnerKey: string;
  isLogged: boolean;
  hasRounds: boolean;
}

const NO_PARTNER_KEY = '';
const TRAILING_ARTICLE = /\b(?:an?|the) $/i;

/** An entry's own counts belong to a partner only if it has one partner and no unnamed round. */
function getSolePartnerKey(entry: JournalEntry): string {
  const [partner, secondPartner] = listEntryPartners(entry);
  return !secondPartner && partner?.roundCount === entry.rounds.length
    ? partner.partnerKey
    : NO_PARTNER_KEY;
}

function identifyTechnique(name: string): TechniqueIdentity {
  const technique = findCatalogueTechnique(name);
  return {
    techniqueId: getTechniqueId(name),
    name: technique?.name ?? name,
    catalogueKind: technique?.kind ?? null,
  };
}

/** Skips a partner's name: with the partner Ezekiel, "Ezekiel" is a person and "an Ezekiel" a choke. */
function listNoteTechniqueNames(entry: JournalEntry, customNames: readonly string[]): string[] {
  const { notes } = entry;
  const firstNames = listEntryPartners(entry).map(({ name }) => name.toLowerCase().split(' ')[0]);
  return findTechniqueMentions(notes, customNames)
    .filter(
      ({ startIndex, endIndex }) =>
        !firstNames.includes(notes.slice(startIndex, endIndex).toLowerCase()) ||
        TRAILING_ARTICLE.test(notes.slice(0, startIndex).slice(-' the '.length)),
    )
    .map(({ name }) => name);
}

function buildEntryRows(
  entry: JournalEntry,
  customNames: readonly string[],
  getIdentity: (name: string) => TechniqueIdentity,
): TechniqueRow[] {
  const { id: entryId, startedAt } = entry;
  const rows = new Map<string, TechniqueRow>();

  function getOrAddRow(name: string, partnerKey: string): TechniqueRow {
    const identity = getIdentity(name);
    const rowKey = `${identity.techniqueId}:${partnerKey}`;
    const row = rows.get(rowKey) ?? {
      entryId,
      startedAt,
      partnerKey,
      isLogged: false,
      landedCount: 0,
      concededCount: 0,
      hasRounds: entry.rounds.length > 0,
      ...identity,
    };
    rows.set(rowKey, row);
    return row;
  }

  function addCounts(technique: EntryTechnique, partnerKey: string): void {
    const row = getOrAddRow(technique.name, partnerKey);
    row.isLogged = true;
    row.landedCount += technique.landedCount;
    row.concededCount += technique.concededCount;
  }

  const solePartnerKey = getSolePartnerKey(entry);
  for (const technique of entry.techniques) addCounts(technique, solePartnerKey);

  for (const { partner, techniques } of entry.rounds) {
    const partnerKey =
      partner && entry.sessionType !== 'competition' ? getPartnerKey(partner) : NO_PARTNER_KEY;
    for (const technique of techniques) addCounts(technique, partnerKey);
  }

  const loggedIds = new Set([...rows.values()].map(({ techniqueId }) => techniqueId));
  for (const name of listNoteTechniqueNames(entry, customNames)) {
    if (!loggedIds.has(getIdentity(name).techniqueId)) getOrAddRow(name, NO_PARTNER_KEY);
  }
  return [...rows.values()];
}

/** Returns a row for each entry, technique and partner that `entries` log or mention. */
export function buildTechniqueRows(
  entries: JournalEntry[],
  customNames: readonly string[],
): TechniqueRow[] {
  const getIdentity = memoize(identifyTechnique);
  return entries.flatMap((entry) => buildEntryRows(entry, customNames, getIdentity));
}
