import type { JournalEntry } from './journalEntry';

/** Returns the technique names of `entry` and of its rounds, as typed and with repeats. */
export function listLoggedNames(entry: JournalEntry): string[] {
  return [entry, ...entry.rounds].flatMap(({ techniques }) => techniques.map(({ name }) => name));
}

/** Returns the texts of `entry` that a journal search reads. */
export function listSearchableTexts(entry: JournalEntry): (string | null)[] {
  const names = [...entry.rounds.map(({ partner }) => partner), ...listLoggedNames(entry)];
  return [entry.notes, entry.partner, entry.eventName, ...new Set(names)];
}
