import { max, sql } from 'drizzle-orm';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Category } from '@/constants/journal';
import type { Rank } from '@/utils/belt/ranks';
import type { Day } from '@/utils/dates';
import { getRecapRange, type RecapPeriod } from '@/utils/recap/recapPeriod';
import { type SubmissionTotal, sumOutcomes } from '@/utils/stats/rankings';
import type { SessionTotal } from '@/utils/stats/totals';

import { findRankOnDay } from '../belt/beltQueries';
import type { Reader } from '../database';
import { entryDay, isLiveEntryInRange, sessionTotalColumns } from '../journal/journalQueries';
import { journalEntries } from '../schema/journal';
import { listOutcomeTotals } from '../stats/rankingQueries';

/** The data of a public image. It must contain no partner name and no note. */
export interface Recap extends SessionTotal {
  period: RecapPeriod;
  roundCount: number;
  landedSubmissionCount: number;
  topSubmission: SubmissionTotal | null;
  /** `category` is that of the day's longest session. */
  trainingDays: { day: Day; category: Category }[];
  /** The rank held at the end of the period. */
  rank: Rank | null;
}

export async function getRecap(reader: Reader, period: RecapPeriod): Promise<Recap> {
  const range = getRecapRange(period);
  // SQLite takes the bare column `category` from the row that has the group's `max`.
  const trainingDays = await reader
    .select({
      day: entryDay,
      category: journalEntries.category,
      maxDurationMin: max(journalEntries.durationMin),
      roundCount: sql<number>`sum(${journalEntries.roundCount})`,
      ...sessionTotalColumns,
    })
    .from(journalEntries)
    .where(isLiveEntryInRange(range))
    .groupBy(entryDay);
  const submissions = await listOutcomeTotals(reader, { range, kind: 'submission' });
  const landedSubmissions = submissions.filter(({ landedCount }) => landedCount > 0);
  const promotion = await findRankOnDay(reader, range.endDay);

  return {
    period,
    sessionCount: sumBy(trainingDays, ({ sessionCount }) => sessionCount),
    totalMinutes: sumBy(trainingDays, ({ totalMinutes }) => totalMinutes),
    roundCount: sumBy(trainingDays, ({ roundCount }) => roundCount),
    landedSubmissionCount: sumOutcomes(submissions).landedCount,
    topSubmission: maxBy(landedSubmissions, ({ landedCount }) => landedCount) ?? null,
    trainingDays,
    rank: promotion && { belt: promotion.belt, stripeCount: promotion.stripeCount },
  };
}
