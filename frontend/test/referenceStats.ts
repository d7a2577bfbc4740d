// A plain calculation of the figures from whole entries. It shares no code with the app.

import { MENTIONS_BY_NOTE, PARTNERS_BY_SPELLING, resolveTechnique } from './randomJournal';

export const getDay = (entry) => entry.startedAt.slice(0, 10);

export const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

export const listIds = (items) => [...new Set(items.map(({ id }) => id))].sort();

export function filterByRange(entries, { startDay, endDay }) {
  return entries.filter((entry) => getDay(entry) >= startDay && getDay(entry) <= endDay);
}

export function listRoundPartners(entry) {
  if (entry.sessionType === 'competition') return [];
  return entry.rounds.map(({ partner }) => PARTNERS_BY_SPELLING[partner]);
}

/** An unnamed round adds `undefined`. */
export function listPartners(entry) {
  if (entry.sessionType === 'competition') return [];
  const fieldNames = entry.partner?.split(', ').map((name) => PARTNERS_BY_SPELLING[name]) ?? [];
  return [...new Set([...fieldNames, ...listRoundPartners(entry)])];
}

function listLoggedTechniques(entry) {
  const partners = listPartners(entry);
  const solePartner = partners.length === 1 ? partners[0] : undefined;
  const roundTechniques = entry.rounds.flatMap(({ techniques }, index) =>
    techniques.map((item) => ({
      ...item,
      partner: listRoundPartners(entry)[index],
    })),
  );
  return [
    ...entry.techniques.map((item) => ({ ...item, partner: solePartner })),
    ...roundTechniques,
  ].map((item) => ({
    ...item,
    ...resolveTechnique(item.name),
    id: entry.id,
    hasRounds: entry.rounds.length > 0,
  }));
}

export function listTrainedNames(entry) {
  const loggedNames = listLoggedTechniques(entry).map(({ name }) => name);
  return [...new Set([...loggedNames, ...MENTIONS_BY_NOTE[entry.notes]])];
}

/** Returns the techniques with a count whose fields equal those of `conditions`. */
export function listOutcomes(entries, conditions = {}) {
  return entries
    .flatMap(listLoggedTechniques)
    .filter(({ landedCount, concededCount }) => landedCount + concededCount > 0)
    .filter((item) => Object.entries(conditions).every(([field, value]) => item[field] === value));
}

export function sumCounts(outcomes) {
  return {
    landedCount: sumField(outcomes, 'landedCount'),
    concededCount: sumField(outcomes, 'concededCount'),
  };
}
