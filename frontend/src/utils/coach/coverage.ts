import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';
import { omit } from 'es-toolkit/object/omit';

import { POSITION_VARIANTS } from '@/constants/coach';
import { MAIN_POSITION_NAMES } from '@/constants/techniques';

import type { Day } from '../dates';
import { listMentionedNames } from '../techniques/mentions';
import { getTechniqueKey, listSpellings } from '../techniques/names';

interface LessonHeading {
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

interface PositionGap {
  name: string;
  /** Null if it has never been taught. */
  lastTaughtDate: Day | null;
}

/** Returns the main positions that `technique` belongs to: "Mount" for "Mount escape" and "S-mount". */
function listMainPositions(technique: string): string[] {
  return MAIN_POSITION_NAMES.filter(
    (position) =>
      POSITION_VARIANTS[position]?.includes(technique) ||
      listSpellings(technique).some((spelling) => spelling.startsWith(`${position} `)),
  );
}

// A search reads the same titles and focuses again on every keystroke.
const getCachedKey = memoize(getTechniqueKey);
const getCachedParser = memoize(
  (customNames: string[]) =>
    memoize((text: string) =>
      listMentionedNames(text, customNames).flatMap((name) => [name, ...listMainPositions(name)]),
    ),
  { getCacheKey: (customNames) => customNames.join('\n') },
);

/** Adds the techniques that each lesson's focus or title names. An unknown focus is its own technique. */
function addTechniqueNames<Lesson extends LessonHeading>(
  lessons: Lesson[],
  customNames: string[],
): (Lesson & { names: string[] })[] {
  const parseNames = getCachedParser(customNames);
  return lessons.map((lesson) => {
    const mentionedNames = parseNames(lesson.focus ?? '');
    const focusNames =
      lesson.focus && mentionedNames.length === 0 ? [lesson.focus] : mentionedNames;
    const names = [...focusNames, ...parseNames(lesson.title ?? '')];
    return { ...lesson, names: uniqBy(names, (name) => getCachedKey(name)) };
  });
}

export function filterByTechnique(
  lessons: LessonHeading[],
  technique: string,
  customNames: string[],
): LessonHeading[] {
  return addTechniqueNames(lessons, customNames).filter(({ names }) =>
    names.some((name) => getCachedKey(name) === getCachedKey(technique)),
  );
}

/** Sums `totals` by technique. Both `totals` and the result are sorted newest first. */
export function buildCoverage(
  totals: (LessonHeading & TaughtTotal)[],
  customNames: string[],
): TechniqueCoverage[] {
  const coverageByKey = new Map<string, TechniqueCoverage>();
  for (const { names, ...total } of addTechniqueNames(totals, customNames)) {
    for (const name of names) {
      const coverage = coverageByKey.get(getCachedKey(name));
      if (coverage) coverage.taughtCount += total.taughtCount;
      else coverageByKey.set(getCachedKey(name), { name, ...omit(total, ['title', 'focus']) });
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
