import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

import { isPlaceholder } from './cellText';
import type { Cell } from './columns';
import type { RowContext } from './csvOptions';
import type { EntryTechnique } from '../journal/journalEntry';
import {
  findCatalogueTechnique,
  getCanonicalTechniqueName,
  getTechniqueKey,
} from '../techniques/names';

const TECHNIQUE_PATTERN =
  / ?(?:"((?:[^"]|"")+)"|([^,;\n]+?))(?: \(landed (\d+), caught (\d+)\))?(?:[,;\n]|$)/g;

// "2x kimura", "Armbar x2", "Armbar 2x" and "Triangle (3)".
const MARKED_COUNT_PATTERN =
  /^\d{1,3} ?[x×] |(?: x| ?×) ?\d{1,3}$| \d{1,3} ?[x×]$| ?\([x×]?\d{1,3}[x×]?\)$/i;
// "3 RNC" has a count and "2 on 1" has none, so this counts only beside a catalogue name.
const BARE_COUNT_PATTERN = /^\d\d? | \d\d?$/;

interface CountedTechnique extends EntryTechnique {
  /** The count written beside the name. */
  writtenCount: number | null;
}

interface RowTechniques {
  techniques: EntryTechnique[];
  /** The cells that say more than `techniques` holds, such as a description or repetitions. */
  unusedCells: Cell[];
}

export function quoteName(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

function formatTechnique({ name, landedCount, concededCount }: EntryTechnique): string {
  const needsQuotes = /[,;\n"]|\(landed/.test(name) || isPlaceholder(name);
  const quotedName = needsQuotes ? quoteName(name) : name;
  return landedCount + concededCount === 0
    ? quotedName
    : `${quotedName} (landed ${landedCount}, caught ${concededCount})`;
}

/** "Armbar (landed 2, caught 1); Knee cut". A name that contains a separator is quoted. */
export function formatTechniquesCell(techniques: EntryTechnique[]): string {
  return techniques.map(formatTechnique).join('; ');
}

/** An entry lists each technique once, under whichever spelling or alias came first. */
export function mergeRepeatedTechniques(techniques: EntryTechnique[]): EntryTechnique[] {
  return Object.values(groupBy(techniques, ({ name }) => getTechniqueKey(name))).flatMap((group) =>
    group.slice(0, 1).map(({ name }) => ({
      name,
      landedCount: sumBy(group, ({ landedCount }) => landedCount),
      concededCount: sumBy(group, ({ concededCount }) => concededCount),
    })),
  );
}

/** Reverses `formatTechniquesCell`, and also reads names separated by commas or line breaks. */
export function parseTechniquesCell(text: string): EntryTechnique[] {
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

function splitCount({ name, landedCount, concededCount }: EntryTechnique): CountedTechnique {
  const hasBareCount =
    BARE_COUNT_PATTERN.test(name) && findCatalogueTechnique(name.replace(BARE_COUNT_PATTERN, ''));
  const pattern = hasBareCount ? BARE_COUNT_PATTERN : MARKED_COUNT_PATTERN;
  const countText = pattern.exec(name)?.[0];
  return {
    landedCount,
    concededCount,
    name: getCanonicalTechniqueName(name.replace(pattern, '').trim() || name),
    writtenCount: countText ? Number(countText.replace(/\D/g, '')) : null,
  };
}

function addCount(
  { name, landedCount, concededCount }: EntryTechnique,
  outcome: string,
  count: number,
): EntryTechnique {
  return {
    name,
    landedCount: landedCount + (outcome === 'landed' ? count : 0),
    concededCount: concededCount + (outcome === 'conceded' ? count : 0),
  };
}

/** Reads "Armbar x2, 3 RNC, kimura", unless an item is no known technique, such as a person. */
function readSubmissionsCell(cell: Cell): RowTechniques {
  const items = parseTechniquesCell(cell.text).map(splitCount);
  if (!items.every(({ name }) => findCatalogueTechnique(name))) {
    return { techniques: [], unusedCells: [cell] };
  }
  const techniques = items.map((item) => addCount(item, cell.column.role, item.writtenCount ?? 1));
  return { techniques, unusedCells: [] };
}

function readTechniquesCell(cell: Cell, context: RowContext): RowTechniques {
  const writtenTechniques = parseTechniquesCell(cell.text);
  if (writtenTechniques.some(({ name }) => name.length > MAX_SINGLE_LINE_LENGTH)) {
    return { techniques: [], unusedCells: [cell] };
  }
  if (context.isExport) return { techniques: writtenTechniques, unusedCells: [] };

  const items = writtenTechniques.map(splitCount);
  const hasCount = items.some(({ writtenCount }) => writtenCount !== null);
  if (hasCount) context.onQuestion({ option: 'techniqueCounts', cellText: cell.text });
  const { techniqueCounts = 'drilled' } = context.options;
  return {
    techniques: items.map((item) => addCount(item, techniqueCounts, item.writtenCount ?? 0)),
    unusedCells: hasCount && techniqueCounts === 'drilled' ? [cell] : [],
  };
}

export function readTechniques(cells: Cell[], context: RowContext): RowTechniques {
  const results = cells.flatMap((cell) => {
    const { role } = cell.column;
    if (role === 'techniques') return readTechniquesCell(cell, context);
    return role === 'landed' || role === 'conceded' ? readSubmissionsCell(cell) : [];
  });
  return {
    techniques: results.flatMap(({ techniques }) => techniques),
    unusedCells: results.flatMap(({ unusedCells }) => unusedCells),
  };
}
