import { memoize } from 'es-toolkit/function/memoize';

import { normalizeWords } from './cellText';
import type { CsvOptions } from './csvOptions';
import { type CsvTable, getDateText } from './csvTable';

export interface Sport {
  /** The first spelling in the file. */
  name: string;
  rowCount: number;
  isGrappling: boolean;
  /** `options.sports[name]`, which defaults to `isGrappling`. */
  isIncluded: boolean;
}

/** A `classTitle`, such as "Fundamentals", names no sport and counts as grappling. */
type LabelKind = 'otherSport' | 'grappling' | 'classTitle' | 'unknown';

interface Label {
  name: string;
  kind: LabelKind;
  isInSportColumn: boolean;
}

const EMPTY_LABEL: Label = { name: 'Not named', kind: 'unknown', isInSportColumn: false };
const MAX_SPORT_NAME_LENGTH = 60;
const SPORT_HEADER_PATTERN = /sport|activity|exercise|workout/i;
// A column with one of these values lists sports, whatever its header.
const SPORT_VALUE_PATTERN = /^(bjj|(brazilian )?jiu.?jitsu|grappling)$|martial.?arts$/i;

// In order of precedence: "Yoga for BJJ" is `otherSport`.
const LABEL_PATTERNS: [LabelKind, RegExp][] = [
  ['otherSport', /\b(golf|yoga|pilates|tennis|soccer|\w+ball$|cycling|biking|hik(e|ing)|dance)\b/],
  ['otherSport', /\b(climbing|ski(ing)?|surfing|\w*lifting|weights|weight training|strength)\b/],
  ['otherSport', /\b(cross ?fit|hiit|cardio|elliptical|\w*boxing|muay thai|karate|taekwondo)\b/],
  ['otherSport', /^(striking|krav maga|conditioning|fitness|mobility|stretching)\b/],
  // Anchored, because "leg ride" and "running escape" are techniques.
  [
    'otherSport',
    /^((morning|lunch|afternoon|evening|night|(in|out)door|trail|treadmill|pool|virtual|e bike|hk .* type) )?(run(ning)?|ride|walk(ing)?|swim(ming)?|rowing)$/,
  ],
  ['grappling', /j[iu]+ ?j[iu]+tsu|grappl|wrestl|martial ?art/],
  ['grappling', /\b(bjj|(no ?)?gi|kimono|judo|mma|sambo|luta livre|open ?mats?)\b/],
  ['classTitle', /^((morning|lunch|noon|evening|adults?|kids|regular|group) )?class\b|^rolling/],
  ['classTitle', /\b(fundamentals?|beginners?|intermediate|advanced|all levels|private|seminar)\b/],
  ['classTitle', /\b(rolls?|sparring|drill(s|ing)|techniques?|comp(etition)?|tournament)\b/],
  ['classTitle', /\b(belt|rank|promotion)\b/],
];

function classifyLabel(text: string): LabelKind {
  const words = normalizeWords(text);
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
}

/** Returns whether the column values `texts` are short names of grappling and of other sports. */
export function hasMixedSports(texts: string[]): boolean {
  if (texts.some(({ length }) => length > MAX_SPORT_NAME_LENGTH)) return false;
  const kinds = texts.map(classifyLabel).filter((kind) => kind !== 'unknown');
  const hasBothKinds = kinds.includes('otherSport') && kinds.includes('grappling');
  return hasBothKinds && kinds.length > texts.length / 2;
}

/** Returns the label that best names the sport of each of `rows`, by row index. */
function listRowLabels({ columns, rows }: CsvTable): (Label | undefined)[] {
  const labelColumns = ['category', 'sessionType', 'title'].flatMap((labelRole) =>
    columns.flatMap(({ role, header }, index) => {
      if (role !== labelRole) return [];
      const isInSportColumn =
        SPORT_HEADER_PATTERN.test(header) ||
        rows.some(({ cellTexts }) => SPORT_VALUE_PATTERN.test(cellTexts[index] ?? ''));
      return { index, isInSportColumn };
    }),
  );
  const getKind = memoize(classifyLabel);
  return rows.map(({ cellTexts }) => {
    const labels = labelColumns.flatMap(({ index, isInSportColumn }) => {
      const name = cellTexts[index];
      return name ? { name, kind: getKind(name), isInSportColumn } : [];
    });
    const sport = labels.find(({ kind }) => kind === 'otherSport' || kind === 'grappling');
    const grappling = labels.find(({ kind }) => kind === 'grappling');
    // "Cardio" titled "BJJ" gets its own name, so that it can be included without other cardio.
    if (sport && grappling && sport !== grappling) {
      return { ...sport, name: `${sport.name}: ${grappling.name}` };
    }
    return (
      sport ??
      labels.find(({ isInSportColumn }) => isInSportColumn) ??
      labels.find(({ kind }) => kind === 'classTitle') ??
      labels.at(-1) ??
      (/\d/.test(getDateText(cellTexts, columns)) ? EMPTY_LABEL : undefined)
    );
  });
}

/** Returns the sport of each row by row index, or an empty list if `table` has only grappling. */
export function listRowSports(table: CsvTable, options: CsvOptions): (Sport | undefined)[] {
  const labels = listRowLabels(table);
  const sportColumnKinds = labels.map((label) => label?.isInSportColumn && label.kind);
  const hasOtherSport =
    labels.some((label) => label?.kind === 'otherSport') ||
    (sportColumnKinds.includes('grappling') && sportColumnKinds.includes('unknown'));
  if (!hasOtherSport) return [];

  const choiceByName = new Map(Object.entries(options.sports ?? {}));
  const sportByKey = new Map<string, Sport>();
  return labels.map((label) => {
    if (!label) return undefined;
    const { name, kind } = label;
    const key = name.toLowerCase();
    const isGrappling = kind === 'grappling' || kind === 'classTitle';
    const isIncluded = choiceByName.get(name) ?? isGrappling;
    const sport = sportByKey.get(key) ?? { name, rowCount: 0, isGrappling, isIncluded };
    sport.rowCount += 1;
    sportByKey.set(key, sport);
    return sport;
  });
}
