import { and, eq, gte, lte, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math/sumBy';

import { resolveBreak, type ResolvedBreak } from '@/utils/belt/breaks';
import { type Promotion, sortPromotions } from '@/utils/belt/ranks';
import { calculateWeekStreaks, type WeekStreaks } from '@/utils/belt/streaks';
import { type BeltOverview, buildBeltOverview } from '@/utils/belt/timeline';
import type { Day } from '@/utils/dates';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { entryDay, listEntries, sessionTotalColumns } from '../journal/journalQueries';
import { getPreferences } from '../preferenceQueries';
import { getRecordColumns } from '../recordColumns';
import { promotions, trainingBreaks } from '../schema/belt';
import { journalEntries } from '../schema/journal';
import { listWeekTotals } from '../stats/statsQueries';

export interface LifetimeStats extends WeekStreaks {
  /** Includes `earlierMatMinutes`. */
  totalMinutes: number;
}

export interface CurrentRank {
  promotion: Promotion;
  /** The sessions from the day of `promotion` on. */
  sessionCount: number;
}

/** Returns the promotions up to `lastDay`, or all of them, oldest first. */
async function listPromotions(reader: Reader, lastDay?: Day): Promise<Promotion[]> {
  const rows = await reader
    .select(getRecordColumns(promotions))
    .from(promotions)
    .where(and(isLive(promotions), lastDay ? lte(promotions.date, lastDay) : undefined));
  return sortPromotions(rows);
}

/** Returns the promotion to the rank held on `day`, or null before the first promotion. */
export async function findRankOnDay(reader: Reader, day: Day): Promise<Promotion | null> {
  return (await listPromotions(reader, day)).at(-1) ?? null;
}

export async function findCurrentRank(reader: Reader): Promise<CurrentRank | null> {
  const promotion = (await listPromotions(reader)).at(-1);
  if (!promotion) return null;
  const [total] = await reader
    .select(sessionTotalColumns)
    .from(journalEntries)
    .where(and(isLive(journalEntries), gte(journalEntries.startedAt, promotion.date)));
  return { promotion, sessionCount: total?.sessionCount ?? 0 };
}

async function listBreaks(reader: Reader, today: Day): Promise<ResolvedBreak[]> {
  // A session on `startDate` does not end the break: it is often the one that caused the injury.
  const nextSessionDay = sql<Day | null>`(
    select substr(min(entry.started_at), 1, 10) from ${journalEntries} as entry
    where entry.deleted = 0 and entry.started_at >= date(${trainingBreaks.startDate}, '+1 day'))`;
  const rows = await reader
    .select({ trainingBreak: getRecordColumns(trainingBreaks), nextSessionDay })
    .from(trainingBreaks)
    .where(isLive(trainingBreaks));
  return rows.map((row) => resolveBreak(row.trainingBreak, row.nextSessionDay, today));
}

export async function getLifetimeStats(reader: Reader, today: Day): Promise<LifetimeStats> {
  const { weekStartsOn, earlierMatMinutes } = await getPreferences(reader);
  const weekTotals = await listWeekTotals(reader, weekStartsOn);
  const breakRanges = (await listBreaks(reader, today)).map(({ range }) => range);
  return {
    ...calculateWeekStreaks(weekTotals, breakRanges, today, weekStartsOn),
    totalMinutes: earlierMatMinutes + sumBy(weekTotals, ({ totalMinutes }) => totalMinutes),
  };
}

export async function getBeltOverview(reader: Reader, today: Day): Promise<BeltOverview> {
  const isCompetition = eq(journalEntries.sessionType, 'competition');
  const history = {
    promotions: await listPromotions(reader),
    breaks: await listBreaks(reader, today),
    competitions: (await listEntries(reader, { condition: isCompetition })).reverse(),
    dayTotals: await reader
      .select({ day: entryDay, ...sessionTotalColumns })
      .from(journalEntries)
      .where(isLive(journalEntries))
      .groupBy(entryDay)
      .orderBy(entryDay),
    earlierMatMinutes: (await getPreferences(reader)).earlierMatMinutes,
  };
  return buildBeltOverview(history, today);
}
