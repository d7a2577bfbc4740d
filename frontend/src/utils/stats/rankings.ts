import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { splitPartnerNames } from '../journal/partners';
import { getCanonicalTechniqueName, getTechniqueKey } from '../techniques/names';
import { normalizeText } from '../text';

export interface SubmissionTotal {
  name: string;
  landedCount: number;
  concededCount: number;
}

export interface PartnerTotal {
  name: string;
  sessionCount: number;
}

function countSubmissions({ landedCount, concededCount }: SubmissionTotal): number {
  return landedCount + concededCount;
}

/** Merges the spellings and aliases of each technique, and omits those that were only drilled. */
export function mergeSubmissionTotals(totalsBySpelling: SubmissionTotal[]): SubmissionTotal[] {
  const groups = groupBy(totalsBySpelling, ({ name }) => getTechniqueKey(name));
  return Object.values(groups)
    .flatMap((group) =>
      group.slice(0, 1).map(({ name }) => ({
        name: getCanonicalTechniqueName(name),
        landedCount: sumBy(group, ({ landedCount }) => landedCount),
        concededCount: sumBy(group, ({ concededCount }) => concededCount),
      })),
    )
    .filter((total) => countSubmissions(total) > 0)
    .sort((a, b) => countSubmissions(b) - countSubmissions(a));
}

/** Totals each name in the comma-separated partner fields, under its first spelling. */
export function mergePartnerTotals(
  totalsByField: { partner: string | null; sessionCount: number }[],
): PartnerTotal[] {
  const totalsBySpelling = totalsByField.flatMap(({ partner, sessionCount }) =>
    splitPartnerNames(partner).map((name) => ({ name, sessionCount })),
  );
  const groups = groupBy(totalsBySpelling, ({ name }) => normalizeText(name));
  return Object.values(groups)
    .flatMap((group) =>
      group.slice(0, 1).map(({ name }) => ({
        name,
        sessionCount: sumBy(group, ({ sessionCount }) => sessionCount),
      })),
    )
    .sort((a, b) => b.sessionCount - a.sessionCount);
}
