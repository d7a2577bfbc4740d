import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';

import { MAIN_POSITION_NAMES } from '@/constants/techniques';

import type { Day } from '../dates';
import { listMentionedNames } from '../techniques/mentions';
import { getTechniqueKey, listSpellings } from '../techniques/names';

export interface LessonHeading {
  title: string | null;
  focus: string | null;
}

interface TaughtTotal {
  taughtCount: number;
  lastTaughtDate: Day;
  lastTrainerName: string | null;
}

export interface TechniqueCoverage extends TaughtTotal {
  name: string;
}

export interface PositionGap {
  name: string;
  /** Null if it has never been taught. */
  lastTaughtDate: Day | null;
}

/** Returns the main positions that `technique` is named after: "Mount" for "Mount escape". */
function listNamedPositions(technique: string): string[] {
  return MAIN_POSITION_NAMES.filter((position) =>
    listSpellings(technique).some((spelling) => spelling.startsWith(`${position} `)),
  );
}

// A search reads the same titles and focuses again on every keystroke.
const listCachedNames = memoize((text: string) =>
  listMentionedNames(text).flatMap((name) => [name, ...listNamedPositions(name)]),
);
const getCachedKey = memoize(getTechniqueKey);

/** Returns the techniques that a lesson's focus or title names. An unknown focus is its own technique. */
function listLessonTechniques({ title, focus }: LessonHeading): string[] {
  const focusNames = listCachedNames(focus ?? '');
  const names = focus && focusNames.length === 0 ? [focus] : focusNames;
  return uniqBy([...names, ...listCachedNames(title ?? '')], (name) => getCachedKey(name));
}

export function coversTechnique(lesson: LessonHeading, technique: string): boolean {
  return listLessonTechniques(lesson).some(
    (name) => getCachedKey(name) === getCachedKey(technique),
  );
}

/** Sums `totals` by technique. Both `totals` and the result are sorted newest first. */
export function buildCoverage(totals: (LessonHeading & TaughtTotal)[]): TechniqueCoverage[] {
  const coverageByKey = new Map<string, TechniqueCoverage>();
  for (const { title, focus, ...total } of totals) {
    for (const name of listLessonTechniques({ title, focus })) {
      const coverage = coverageByKey.get(getCachedKey(name));
      if (coverage) coverage.taughtCount += total.taughtCount;
      else coverageByKey.set(getCachedKey(name), { name, ...total });
    }
  }
  return [...coverageByKey.values()];
}

/** Puts the technique that `searchQuery` names first, then those that contain it. The sort is stable. */
export function sortByRelevance(
  rows: TechniqueCoverage[],
  searchQuery: string,
): TechniqueCoverage[] {
  const queryKey = getTechniqueKey(searchQuery);
  function getRank({ name }: TechniqueCoverage): number {
    if (getCachedKey(name) === queryKey) return 0;
    return getCachedKey(name).includes(queryKey) ? 1 : 2;
  }
  return sortBy(rows, [getRank]);
}

/** Returns the main positions: those never taught, then those taught longest ago. */
export function listPositionGaps(rows: TechniqueCoverage[]): PositionGap[] {
  const gaps = MAIN_POSITION_NAMES.map((name) => ({
    name,
    lastTaughtDate: rows.find((row) => row.name === name)?.lastTaughtDate ?? null,
  }));
  return sortBy(gaps, [({ lastTaughtDate }) => lastTaughtDate ?? '']);
}
