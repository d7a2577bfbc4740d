import { sumBy } from 'es-toolkit/math/sumBy';

import { MAX_SUBMISSION_COUNT, MAX_TECHNIQUES_PER_ENTRY } from '@/constants/limits';

import { listMentionedNames } from './mentions';
import { getTechniqueKey } from './names';
import type { EntryTechnique, JournalEntry } from '../journal/journalEntry';
import { listLoggedNames } from '../journal/searchText';

/** Replaces the items named `oldName` or `newName` with one item that has their summed counts. */
function mergeTechniques(
  techniques: EntryTechnique[],
  oldName: string,
  newName: string,
): EntryTechnique[] {
  const keys = [oldName, newName].map(getTechniqueKey);
  const matches = techniques.filter(({ name }) => keys.includes(getTechniqueKey(name)));
  const mergedTechnique = {
    name: newName,
    landedCount: sumBy(matches, ({ landedCount }) => landedCount),
    concededCount: sumBy(matches, ({ concededCount }) => concededCount),
  };
  return techniques
    .map((technique) => (technique === matches[0] ? mergedTechnique : technique))
    .filter((technique) => !matches.includes(technique));
}

/**
 * Renames a technique in an `entry` that logs or mentions it. `notes` is never rewritten, so an
 * entry that only mentions `oldName` logs `newName` with zero counts to remain one of its sessions.
 */
export function renameEntryTechnique(
  entry: JournalEntry,
  oldName: string,
  newName: string,
): JournalEntry {
  const renamedEntry = {
    ...entry,
    techniques: mergeTechniques(entry.techniques, oldName, newName),
    rounds: entry.rounds.map((round) => ({
      ...round,
      techniques: mergeTechniques(round.techniques, oldName, newName),
    })),
  };
  const hasNewName =
    listLoggedNames(renamedEntry).includes(newName) ||
    listMentionedNames(entry.notes, [newName]).includes(newName);
  if (!hasNewName)
    renamedEntry.techniques.push({ name: newName, landedCount: 0, concededCount: 0 });
  return renamedEntry;
}

export function isWithinTechniqueLimits(entry: JournalEntry): boolean {
  const counts = [entry, ...entry.rounds]
    .flatMap(({ techniques }) => techniques)
    .flatMap(({ landedCount, concededCount }) => [landedCount, concededCount]);
  return (
    entry.techniques.length <= MAX_TECHNIQUES_PER_ENTRY &&
    counts.every((count) => count <= MAX_SUBMISSION_COUNT)
  );
}
