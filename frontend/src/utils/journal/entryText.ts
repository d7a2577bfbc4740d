import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { MATCH_RESULTS, MEDAL_LABELS, SESSION_TYPE_LABELS } from '@/constants/journal';

import { formatClockTime } from '../dateFormat';
import { formatMinuteOfDay, getTimestampTime } from '../dates';
import { formatCount } from '../numberFormat';
import type { EntryRound, JournalEntry } from './journalEntry';
import { listEntryPartners } from './partners';

/** Exceeds the number of characters in two lines of an `EntryCard`. */
const MAX_PREVIEW_LENGTH = 140;
/** The code units that can continue an emoji: surrogates, symbols, the joiner and the selector. */
const EMOJI_CONTINUATION = /[\ud800-\udfff]|[\u20e3-\u2bff]|\u200d|\ufe0f/;

/** Returns a competition's event name, else the label of the session type. */
export function getEntryTitle({ sessionType, eventName }: JournalEntry): string {
  return sessionType === 'competition' && eventName ? eventName : SESSION_TYPE_LABELS[sessionType];
}

/** "2 wins, 1 loss", or "3 matches" if none has a result. */
function formatMatchRecord(matches: EntryRound[]): string {
  const parts = MATCH_RESULTS.flatMap((result) => {
    const matchCount = matches.filter((match) => match.result === result).length;
    const plural = result === 'loss' ? 'losses' : undefined;
    return matchCount > 0 ? formatCount(matchCount, result, plural) : [];
  });
  return parts.join(', ') || formatCount(matches.length, 'match', 'matches');
}

/** Returns the round count and partners of a session, or the record and medal of a competition. */
export function listEntryDetails(entry: JournalEntry): string[] {
  const { sessionType, partner, rounds, medal } = entry;
  if (sessionType === 'competition') {
    return [
      rounds.length > 0 ? formatMatchRecord(rounds) : '',
      medal ? MEDAL_LABELS[medal] : '',
    ].filter(Boolean);
  }
  if (rounds.length === 0) return partner ? [partner] : [];
  const partnerNames = listEntryPartners(entry).map(({ name }) => name);
  return [formatCount(rounds.length, 'round'), partnerNames.join(', ')].filter(Boolean);
}

/** Returns the start of `notes` as one line. It never ends inside an emoji. */
export function getNotesPreview(notes: string): string {
  let endIndex = MAX_PREVIEW_LENGTH;
  while (EMOJI_CONTINUATION.test(notes.charAt(endIndex))) endIndex += 1;
  return notes.slice(0, endIndex).replace(/\s+/g, ' ') + (endIndex < notes.length ? '…' : '');
}

/** "6:30 PM – 8:00 PM". */
export function formatEntryTimeRange({ startedAt, durationMin }: JournalEntry): string {
  const startTime = getTimestampTime(startedAt);
  const [hours = 0, minutes = 0] = startTime.split(':').map(Number);
  const endTime = formatMinuteOfDay((hours * minutesInHour + minutes + durationMin) % minutesInDay);
  return `${formatClockTime(startTime)} – ${formatClockTime(endTime)}`;
}
