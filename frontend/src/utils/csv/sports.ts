// A fitness tracker or a gym lists grappling among other sports, which are not imported.
import { memoize } from 'es-toolkit/function/memoize';

import { normalizeWords } from './cellText';
import type { ColumnRole } from './columns';
import type { CsvOptions } from './csvOptions';
import type { CsvRow, CsvTable } from './csvTable';
import { mapInSteps } from './steps';

export interface Sport {
  /** As the file first writes it. */
  name: string;
  rowCount: number;
  isGrappling: boolean;
  /** `isGrappling`, unless `options.sports` has `name`. */
  isIncluded: boolean;
}

/** `classTitle` names no sport, but is how a grappling gym names a class. */
type LabelKind = 'otherSport' | 'grappling' | 'classTitle' | 'unknown';

interface SportLabel {
  name: string;
  kind: LabelKind;
  isInSportColumn: boolean;
}

const LABEL_ROLES: ColumnRole[] = ['category', 'sessionType', 'title'];
const MAX_SPORT_NAME_LENGTH = 50;
const SPORT_HEADER_PATTERN = /sport|activity|exercise|workout/i;

// The first match counts, so "Yoga for BJJ" is another sport.
const LABEL_PATTERNS: [LabelKind, RegExp][] = [
  [
    'otherSport',
    /\b(golf|yoga|pilates|tennis|soccer|\w+ball|cycling|biking|hik(e|ing)|climbing|ski(ing)?|surfing|\w*lifting|weights|weight training|strength|cross ?fit|hiit|cardio|\w*boxing|muay thai|karate|taekwondo)\b/,
  ],
  // Only as the whole value, because a "leg ride" and a "running escape" are techniques.
  [
    'otherSport',
    /^((morning|lunch|afternoon|evening|night|indoor|outdoor|trail|treadmill|pool) )?(run(ning)?|ride|walk(ing)?|swim(ming)?|rowing)$/,
  ],
  [
    'grappling',
    /j[iu]+ ?j[iu]+tsu|grappl|wrestl|martial ?art|\b(bjj|(no ?)?gi|kimono|judo|mma|sambo|luta livre|open ?mats?)\b/,
  ],
  [
    'classTitle',
    /\b(class|fundamentals?|beginners?|intermediate|advanced|all levels|private|rolls?|sparring|drilling|comp(etition)?|tournament|seminar|belt|rank|promotion)\b|^rolling/,
  ],
];

function classifyLabel(text: string): LabelKind {
  const words = normalizeWords(text);
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
}

/** Returns whether `texts`, the values of a column, are short names of grappling and other sports. */
export function mixesSports(texts: string[]): boolean {
  if (texts.some(({ length }) => length > MAX_SPORT_NAME_LENGTH)) return false;
  const kinds = texts.map(classifyLabel).filter((kind) => kind !== 'unknown');
  return (
    kinds.includes('otherSport') && kinds.includes('grappling') && kinds.length > texts.length / 2
  );
}

function selectSportLabel(labels: SportLabel[]): SportLabel | undefined {
  return (
    labels.find(({ kind }) => kind === 'otherSport' || kind === 'grappling') ??
    labels.find(({ isInSportColumn }) => isInSportColumn) ??
    labels.find(({ kind }) => kind === 'classTitle') ??
    labels.at(-1)
  );
}

function hasOtherSports(labels: SportLabel[]): boolean {
  const hasInSportColumn = (expectedKind: LabelKind): boolean =>
    labels.some(({ kind, isInSportColumn }) => isInSportColumn && kind === expectedKind);
  return (
    labels.some(({ kind }) => kind === 'otherSport') ||
    (hasInSportColumn('grappling') && hasInSportColumn('unknown'))
  );
}

/** Returns the sport of each row that names one. It is empty if `table` has only grappling. */
export function* identifySports(
  { columns, rows }: CsvTable,
  options: CsvOptions,
): Generator<number, Map<CsvRow, Sport>> {
  const labelColumns = LABEL_ROLES.flatMap((labelRole) =>
    columns.flatMap(({ role, header }, index) =>
      role === labelRole ? { index, isInSportColumn: SPORT_HEADER_PATTERN.test(header) } : [],
    ),
  );
  const getKind = memoize(classifyLabel);
  const rowLabels = yield* mapInSteps(rows, ({ cellTexts }) =>
    selectSportLabel(
      labelColumns.flatMap(({ index, isInSportColumn }) => {
        const name = cellTexts[index];
        return name ? { name, kind: getKind(name), isInSportColumn } : [];
      }),
    ),
  );

  const sportByRow = new Map<CsvRow, Sport>();
  if (!hasOtherSports(rowLabels.filter((label) => label !== undefined))) return sportByRow;

  const choiceByName = new Map(Object.entries(options.sports ?? {}));
  const sportByKey = new Map<string, Sport>();
  for (const [index, row] of rows.entries()) {
    const label = rowLabels[index];
    if (!label) continue;
    const { name, kind } = label;
    const isGrappling = kind === 'grappling' || kind === 'classTitle';
    const isIncluded = choiceByName.get(name) ?? isGrappling;
    const sport = sportByKey.get(name.toLowerCase()) ?? {
      name,
      rowCount: 0,
      isGrappling,
      isIncluded,
    };
    sport.rowCount += 1;
    sportByKey.set(name.toLowerCase(), sport);
    sportByRow.set(row, sport);
  }
  return sportByRow;
}
