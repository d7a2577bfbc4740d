import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

import { isPlaceholder } from './cellText';
import { type Cell, filterCells } from './columns';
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
// "3 RNC" has a count and "2 on 1" has none, so this applies only beside a catalogue name.
const BARE_COUNT_PATTERN = /^\d\d? | \d\d?$/;

interface RowTechniques {
  techniques: EntryTechnique[];
  /** The cells with content that `techniques` lacks, such as a description or a drill count. */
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

/** Sums the counts of the `techniques` that share a technique key, under the first one's name. */
export function mergeRepeatedTechniques(techniques: EntryTechnique[]): EntryTechnique[] {
  const totalByKey = new Map<string, EntryTechnique>();
  for (const { name, landedCount, concededCount } of techniques) {
    const key = getTechniqueKey(name);
    const total = totalByKey.get(key) ?? { name, landedCount: 0, concededCount: 0 };
    total.landedCount += landedCount;
    total.concededCount += concededCount;
    totalByKey.set(key, total);
  }
  return [...totalByKey.values()];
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

/** Splits "2x kimura" into the canonical `name` and `count`. */
function splitCount(text: string): { name: string; count: number | null } {
  const hasBareCount =
    BARE_COUNT_PATTERN.test(text) && findCatalogueTechnique(text.replace(BARE_COUNT_PATTERN, ''));
  const pattern = hasBareCount ? BARE_COUNT_PATTERN : MARKED_COUNT_PATTERN;
  const countText = pattern.exec(text)?.[0];
  return {
    name: getCanonicalTechniqueName(text.replace(pattern, '').trim() || text),
    count: countText ? Number(countText.replace(/\D/g, '')) : null,
  };
}

function readTechniquesCell(cell: Cell, context: RowContext): RowTechniques {
  const writtenTechniques = parseTechniquesCell(cell.text);
  const isOutcome = cell.column.role !== 'techniques';
  if (context.isExport && !isOutcome) return { techniques: writtenTechniques, unusedCells: [] };

  const items = writtenTechniques.map((item) => ({ ...item, ...splitCount(item.name) }));
  // A `landed` or `conceded` column, such as "Tapped by", can also hold people or totals.
  const areTechniques = items.every(({ name }) =>
    isOutcome ? findCatalogueTechnique(name) : name.length <= MAX_SINGLE_LINE_LENGTH,
  );
  if (!areTechniques) return { techniques: [], unusedCells: [cell] };

  const isAmbiguous = !isOutcome && items.some(({ count }) => count !== null);
  if (isAmbiguous) context.onQuestion({ option: 'techniqueCounts', cellText: cell.text });
  const outcome = isOutcome ? cell.column.role : (context.options.techniqueCounts ?? 'drilled');
  const defaultCount = isOutcome ? 1 : 0;
  const techniques = items.map(({ name, landedCount, concededCount, count }) => ({
    name,
    landedCount: landedCount + (outcome === 'landed' ? (count ?? defaultCount) : 0),
    concededCount: concededCount + (outcome === 'conceded' ? (count ?? defaultCount) : 0),
  }));
  return { techniques, unusedCells: isAmbiguous && outcome === 'drilled' ? [cell] : [] };
}

export function readTechniques(cells: Cell[], context: RowContext): RowTechniques {
  const techniqueCells = filterCells(cells, 'techniques', 'landed', 'conceded');
  const results = techniqueCells.map((cell) => readTechniquesCell(cell, context));
  return {
    techniques: results.flatMap(({ techniques }) => techniques),
    unusedCells: results.flatMap(({ unusedCells }) => unusedCells),
  };
}
