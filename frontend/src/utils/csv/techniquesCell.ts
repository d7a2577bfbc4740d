import { groupBy, sumBy } from '../arrays';
import { isPlaceholder } from './cellText';
import type { EntryTechnique } from '../journal/journalEntry';
import { getTechniqueKey } from '../techniques';

const TECHNIQUE_PATTERN =
  / ?(?:"((?:[^"]|"")+)"|([^,;\n]+?))(?: \(landed (\d+), caught (\d+)\))?(?:[,;\n]|$)/g;

function formatTechnique({ name, landedCount, concededCount }: EntryTechnique): string {
  const needsQuotes = /[,;\n"]|\(landed/.test(name) || isPlaceholder(name);
  const quotedName = needsQuotes ? `"${name.replaceAll('"', '""')}"` : name;
  return landedCount + concededCount === 0
    ? quotedName
    : `${quotedName} (landed ${landedCount}, caught ${concededCount})`;
}

/** "Armbar (landed 2, caught 1); Knee cut". A name that contains a separator is quoted. */
export function formatTechniquesCell(techniques: EntryTechnique[]): string {
  return techniques.map(formatTechnique).join('; ');
}

/** An entry lists each technique once, under whichever spelling or alias came first. */
function mergeRepeatedTechniques(techniques: EntryTechnique[]): EntryTechnique[] {
  return Array.from(groupBy(techniques, ({ name }) => getTechniqueKey(name)).values(), (group) => ({
    name: group[0].name,
    landedCount: sumBy(group, ({ landedCount }) => landedCount),
    concededCount: sumBy(group, ({ concededCount }) => concededCount),
  }));
}

/** Reverses `formatTechniquesCell`, and also reads names separated by commas or line breaks. */
export function parseTechniquesCell(text: string): EntryTechnique[] {
  if (text === '' || isPlaceholder(text)) return [];
  const techniques = Array.from(
    text.matchAll(TECHNIQUE_PATTERN),
    ([, quotedName, plainName = '', landedCount = '0', concededCount = '0']) => ({
      name: (quotedName?.replaceAll('""', '"') ?? plainName).trim(),
      landedCount: Number(landedCount),
      concededCount: Number(concededCount),
    }),
  );
  return mergeRepeatedTechniques(techniques.filter(({ name }) => name !== ''));
}
