import { partition } from 'es-toolkit/array/partition';

import { MAX_SUBMISSION_COUNT, MAX_TECHNIQUES_PER_ENTRY } from '@/constants/limits';
import { GENERAL_TECHNIQUE_NAMES } from '@/constants/techniques';
import type { ColorName } from '@/constants/theme';

import type { EntryTechnique, JournalEntry } from './journalEntry';
import { listMentionedNames } from '../techniques/mentions';
import { getTechniqueKey } from '../techniques/names';

export type CountProperty = 'landedCount' | 'concededCount';

interface TechniqueBadge {
  name: string;
  /** "+2 Armbar", "−1 Triangle", or only the name of a drilled technique. */
  label: string;
  color: ColorName;
}

export function hasCounts({ landedCount, concededCount }: EntryTechnique): boolean {
  return landedCount + concededCount > 0;
}

export function findTechnique(
  techniques: EntryTechnique[],
  name: string,
): EntryTechnique | undefined {
  const key = getTechniqueKey(name);
  return techniques.find((technique) => getTechniqueKey(technique.name) === key);
}

/** Appends `name` with zero counts, unless `techniques` is full or has it in any spelling. */
export function addTechnique(techniques: EntryTechnique[], name: string): EntryTechnique[] {
  return techniques.length >= MAX_TECHNIQUES_PER_ENTRY || findTechnique(techniques, name)
    ? techniques
    : [...techniques, { name, landedCount: 0, concededCount: 0 }];
}

/** Adds 1 to `property` of the technique `name`, which is appended if `techniques` lacks it. */
export function incrementCount(
  techniques: EntryTechnique[],
  name: string,
  property: CountProperty,
): EntryTechnique[] {
  const allTechniques = addTechnique(techniques, name);
  const target = findTechnique(allTechniques, name);
  return allTechniques.map((technique) =>
    technique === target
      ? { ...technique, [property]: Math.min(technique[property] + 1, MAX_SUBMISSION_COUNT) }
      : technique,
  );
}

/** Returns each technique of `entry` once, with the entry's own counts plus those of its rounds. */
export function sumEntryTechniques(
  entry: Pick<JournalEntry, 'techniques' | 'rounds'>,
): EntryTechnique[] {
  if (entry.rounds.length === 0) return entry.techniques;
  const totals = new Map<string, EntryTechnique>();
  for (const technique of [entry, ...entry.rounds].flatMap(({ techniques }) => techniques)) {
    const key = getTechniqueKey(technique.name);
    const total = totals.get(key) ?? { name: technique.name, landedCount: 0, concededCount: 0 };
    total.landedCount += technique.landedCount;
    total.concededCount += technique.concededCount;
    totals.set(key, total);
  }
  return [...totals.values()];
}

/** Returns the techniques that the notes of `entry` mention but that it does not log. */
export function suggestTechniqueNames(
  entry: Pick<JournalEntry, 'notes' | 'techniques' | 'rounds'>,
  customNames?: readonly string[],
): string[] {
  if (entry.notes === '' || entry.techniques.length >= MAX_TECHNIQUES_PER_ENTRY) return [];
  const loggedKeys = sumEntryTechniques(entry).map(({ name }) => getTechniqueKey(name));
  return listMentionedNames(entry.notes, customNames).filter(
    (name) => !loggedKeys.includes(getTechniqueKey(name)),
  );
}

/** Returns badges in the order landed, conceded, drilled, with the general names last. */
export function listTechniqueBadges(techniques: EntryTechnique[]): TechniqueBadge[] {
  const landed: TechniqueBadge[] = [];
  const conceded: TechniqueBadge[] = [];
  const drilled: TechniqueBadge[] = [];
  for (const { name, landedCount, concededCount } of techniques) {
    if (landedCount > 0) landed.push({ name, label: `+${landedCount} ${name}`, color: 'brand' });
    if (concededCount > 0) {
      conceded.push({ name, label: `−${concededCount} ${name}`, color: 'destructive' });
    }
    if (landedCount + concededCount === 0) drilled.push({ name, label: name, color: 'gray' });
  }
  return partition(
    [...landed, ...conceded, ...drilled],
    ({ name }) => !GENERAL_TECHNIQUE_NAMES.includes(name),
  ).flat();
}
