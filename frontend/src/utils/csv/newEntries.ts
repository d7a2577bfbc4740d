import { groupBy } from 'es-toolkit/array/groupBy';

import { getTimestampDay, getTimestampTime } from '../dates';
import type { JournalEntry } from '../journal/journalEntry';

export type MatchFields = Pick<
  JournalEntry,
  'startedAt' | 'sessionType' | 'category' | 'durationMin' | 'partner' | 'notes'
>;

function getMatchKey({ startedAt, sessionType, category, durationMin }: MatchFields): string {
  return `${getTimestampDay(startedAt)} ${getTimestampTime(startedAt)} ${sessionType} ${category} ${durationMin}`;
}

function getTextKey({ partner, notes }: MatchFields): string {
  return `${partner}\n${notes}`;
}

/** Pairs each saved entry with one of `entries`, first with those that have the same text. */
function listAlreadySaved(entries: JournalEntry[], savedEntries: MatchFields[]): JournalEntry[] {
  if (entries.length <= savedEntries.length) return entries;
  const unpairedByText = groupBy(savedEntries, getTextKey);
  const sameTextEntries = entries.filter((entry) => unpairedByText[getTextKey(entry)]?.pop());
  return [...new Set([...sameTextEntries, ...entries])].slice(0, savedEntries.length);
}

/**
 * Entries match on day, time, type, category and duration. Of n matching `entries` and m
 * `savedEntries`, max(0, n − m) are new.
 */
export function selectNewEntries(
  entries: JournalEntry[],
  savedEntries: MatchFields[],
): JournalEntry[] {
  if (savedEntries.length === 0) return entries;
  const entriesByKey = groupBy(entries, getMatchKey);
  const alreadySaved = new Set(
    Object.entries(groupBy(savedEntries, getMatchKey)).flatMap(([key, savedMatches]) =>
      listAlreadySaved(entriesByKey[key] ?? [], savedMatches),
    ),
  );
  return entries.filter((entry) => !alreadySaved.has(entry));
}
