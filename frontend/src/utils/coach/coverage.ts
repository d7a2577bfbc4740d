import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Day } from '../dates';
import { getCanonicalTechniqueName, getTechniqueKey } from '../techniques/names';

export interface FocusTotal {
  focus: string;
  taughtCount: number;
  lastTaughtDate: Day;
  lastTrainerName: string | null;
}

export interface FocusCoverage extends FocusTotal {
  /** Every recorded spelling and alias of `focus`. */
  spellings: string[];
}

/** Merges the totals of one technique's spellings. `totals` must be sorted newest first. */
export function mergeFocusTotals(totals: FocusTotal[]): FocusCoverage[] {
  const groups = groupBy(totals, ({ focus }) => getTechniqueKey(focus));
  return Object.values(groups).flatMap((group) =>
    group.slice(0, 1).map((latest) => ({
      ...latest,
      focus: getCanonicalTechniqueName(latest.focus),
      taughtCount: sumBy(group, ({ taughtCount }) => taughtCount),
      spellings: group.map(({ focus }) => focus),
    })),
  );
}

/** Puts the focus that `searchQuery` names first, then those that contain it. The sort is stable. */
export function sortByRelevance(rows: FocusCoverage[], searchQuery: string): FocusCoverage[] {
  const queryKey = getTechniqueKey(searchQuery);
  function getRank({ focus }: FocusCoverage): number {
    const focusKey = getTechniqueKey(focus);
    if (focusKey === queryKey) return 0;
    return focusKey.includes(queryKey) ? 1 : 2;
  }
  return [...rows].sort((first, second) => getRank(first) - getRank(second));
}
