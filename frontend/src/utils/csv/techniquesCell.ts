import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

import { isPlaceholder } from './cellText';
import type { Cell } from './columns';
import type { EntryTechnique } from '../journal/journalEntry';
import { findCatalogueTechnique, getTechniqueKey } from '../techniques/names';

const TECHNIQUE_PATTERN =
  / ?(?:"((?:[^"]|"")+)"|([^,;\n]+?))(?: \(landed (\d+), caught (\d+)\))?(?:[,;\n]|$)/g;

const COUNT_PATTERN = /^(\d\d?) ?[x×]? | \(?[x×]? ?(\d\d?)[x×]?\)?$/i;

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
  return Object.values(groupBy(techniques, ({ name }) => getTechniqueKey(name))).flatMap((group) =>
    group.slice(0, 1).map(({ name }) => ({
      name,
      landedCount: sumBy(group, ({ landedCount }) => landedCount),
      concededCount: sumBy(group, ({ concededCount }) => concededCount),
    })),
  );
}

/** Reverses `formatTechniquesCell`, and also reads names separated by commas or line breaks. */
function parseTechniquesCell(text: string): EntryTechnique[] {
  if (isPlaceholder(text)) return [];
  const techniques = Array.from(
    text.matchAll(TECHNIQUE_PATTERN),
    ([, quotedName, plainName = '', landedCount = '0', concededCount = '0']) => ({
      name: (quotedName?.replaceAll('""', '"') ?? plainName).trim(),
      landedCount: Number(landedCount),
      concededCount: Number(concededCount),
    }),
  );
  return techniques.filter(({ name }) => name !== '');
}

/** Reads "Armbar x2, 3 RNC, kimura". Null if an item is no known technique, such as a person. */
function parseSubmissionsCell({ column, text }: Cell): EntryTechnique[] | null {
  const techniques = parseTechniquesCell(text).map(({ name }) => {
    const [, leadingCount, trailingCount] = COUNT_PATTERN.exec(name) ?? [];
    const count = Number(leadingCount ?? trailingCount ?? 1);
    return {
      name: name.replace(COUNT_PATTERN, ''),
      landedCount: column.role === 'landed' ? count : 0,
      concededCount: column.role === 'conceded' ? count : 0,
    };
  });
  return techniques.every(({ name }) => findCatalogueTechnique(name)) ? techniques : null;
}

/** Null if `cell` belongs to a technique column but holds something else, such as a description. */
function parseCell(cell: Cell): EntryTechnique[] | null {
  const { role } = cell.column;
  if (role === 'landed' || role === 'conceded') return parseSubmissionsCell(cell);
  if (role !== 'techniques') return [];
  const techniques = parseTechniquesCell(cell.text);
  return techniques.every(({ name }) => name.length <= MAX_SINGLE_LINE_LENGTH) ? techniques : null;
}

export function readTechniques(cells: Cell[]): {
  techniques: EntryTechnique[];
  unusedCells: Cell[];
} {
  const techniques: EntryTechnique[] = [];
  const unusedCells: Cell[] = [];
  for (const cell of cells) {
    const cellTechniques = parseCell(cell);
    if (cellTechniques) techniques.push(...cellTechniques);
    else unusedCells.push(cell);
  }
  return { techniques: mergeRepeatedTechniques(techniques), unusedCells };
}
