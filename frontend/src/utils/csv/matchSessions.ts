import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { groupBy } from 'es-toolkit/array/groupBy';

import { getTimestampTime } from '../dates';
import type { CsvSession } from './mergeSessions';
import type { JournalEntry } from '../journal/journalEntry';

export type SavedEntry = Pick<
  JournalEntry,
  'startedAt' | 'sessionType' | 'category' | 'durationMin' | 'partner' | 'notes'
>;

export interface PossibleDuplicate {
  entry: JournalEntry;
  /** The saved entry that `entry` may describe. */
  savedEntry: SavedEntry;
}

/** A session in neither list is paired with a saved entry. */
export interface SessionMatches {
  newEntries: JournalEntry[];
  possibleDuplicates: PossibleDuplicate[];
}

/** Returns `startedAt` in minutes from 1970 without its offset, which most files do not state. */
function getStartMinute({ startedAt }: SavedEntry): number {
  return Date.parse(`${startedAt.slice(0, 16)}:00Z`) / millisecondsInMinute;
}

function getDayIndex(entry: SavedEntry): number {
  return Math.floor(getStartMinute(entry) / minutesInDay);
}

function calculateOverlapMinutes(first: SavedEntry, second: SavedEntry): number {
  const offsetMinutes = getStartMinute(second) - getStartMinute(first);
  return (
    Math.min(first.durationMin, offsetMinutes + second.durationMin) - Math.max(0, offsetMinutes)
  );
}

function hasStatedValues(session: CsvSession, saved: SavedEntry): boolean {
  const { statedTimes } = session;
  return (
    (statedTimes.length === 0 || statedTimes.includes(getTimestampTime(saved.startedAt))) &&
    (['durationMin', 'category', 'sessionType'] as const).every(
      (field) => session[field] === null || session[field] === saved[field],
    )
  );
}

function hasStatedValuesAndText(session: CsvSession, saved: SavedEntry): boolean {
  const { partner, notes } = session.entry;
  return partner === saved.partner && notes === saved.notes && hasStatedValues(session, saved);
}

function countStatedValues(session: CsvSession): number {
  const { statedTimes, durationMin, category, sessionType } = session;
  return [statedTimes[0], durationMin, category, sessionType].filter(Boolean).length;
}

/** Pairs `sessions` with `savedEntries` one to one: on equal stated values, then on overlap. */
export function matchSessions(sessions: CsvSession[], savedEntries: SavedEntry[]): SessionMatches {
  const savedByDayIndex = groupBy(savedEntries, getDayIndex);
  const listSavedEntries = ({ entry }: CsvSession, dayOffset = 0): SavedEntry[] =>
    savedByDayIndex[getDayIndex(entry) + dayOffset] ?? [];
  const paired = new Set<CsvSession | SavedEntry>();
  const isUnpaired = (item: CsvSession | SavedEntry): boolean => !paired.has(item);

  // A session with fewer stated values matches more of `savedEntries`, so it is paired last.
  const sortedSessions = sessions
    .filter((session) => listSavedEntries(session).length > 0)
    .sort((first, second) => countStatedValues(second) - countStatedValues(first));
  for (const isMatch of [hasStatedValuesAndText, hasStatedValues]) {
    for (const session of sortedSessions.filter(isUnpaired)) {
      const match = listSavedEntries(session).find(
        (saved) => isUnpaired(saved) && isMatch(session, saved),
      );
      if (match) paired.add(session).add(match);
    }
  }

  const overlaps = sessions
    .filter((session) => isUnpaired(session) && session.statedTimes.length > 0)
    .flatMap((session) =>
      [-1, 0, 1]
        .flatMap((dayOffset) => listSavedEntries(session, dayOffset).filter(isUnpaired))
        .map((saved) => ({
          session,
          saved,
          overlapMinutes: calculateOverlapMinutes(session.entry, saved),
        }))
        .filter(({ overlapMinutes }) => overlapMinutes > 0),
    )
    .sort((first, second) => second.overlapMinutes - first.overlapMinutes);
  // Maps a session to an already paired entry that overlaps more than half of it.
  const coveringEntries = new Map<CsvSession, SavedEntry>();
  for (const { session, saved, overlapMinutes } of overlaps) {
    if (isUnpaired(session) && isUnpaired(saved)) paired.add(session).add(saved);
    else if (overlapMinutes > session.entry.durationMin / 2) coveringEntries.set(session, saved);
  }

  const matches: SessionMatches = { newEntries: [], possibleDuplicates: [] };
  for (const session of sessions.filter(isUnpaired)) {
    const savedEntry = coveringEntries.get(session) ?? listSavedEntries(session).find(isUnpaired);
    if (savedEntry) matches.possibleDuplicates.push({ entry: session.entry, savedEntry });
    else matches.newEntries.push(session.entry);
  }
  return matches;
}

/** Returns the entries to save: the new ones, and the possible duplicates in `includedIds`. */
export function selectEntries(
  { newEntries, possibleDuplicates }: SessionMatches,
  includedIds: ReadonlySet<string>,
): JournalEntry[] {
  const entries = possibleDuplicates.map(({ entry }) => entry);
  return [...newEntries, ...entries.filter(({ id }) => includedIds.has(id))];
}
