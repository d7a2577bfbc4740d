import { and, count, desc, eq, gte, inArray, lt, lte, not, or, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';

import { GENERAL_TECHNIQUE_NAMES } from '@/constants/techniques';
import { type Challenge, getCountedRange } from '@/utils/challenges/challenge';
import type { ChallengeOverview } from '@/utils/challenges/challengeList';
import type { ManualLog } from '@/utils/challenges/manualLogs';
import {
  calculateProgress,
  type ChallengeProgress,
  type LandedSession,
} from '@/utils/challenges/progress';
import type { Day } from '@/utils/dates';
import { findCatalogueTechnique } from '@/utils/techniques/names';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { type JournalFilter, matchesTechniqueRow } from '../journal/journalFilter';
import { getRecordColumns } from '../recordColumns';
import { challengeLogs, challenges } from '../schema/challenges';
import { journalEntries } from '../schema/journal';
import { entryTechniques } from '../schema/journalIndex';

export const CHALLENGE_PAGE_SIZE = 10;

const challengeColumns = getRecordColumns(challenges);

const lastDay = sql<Day>`date(${challenges.startDate}, ${challenges.days} || ' days')`;

/** The SQL form of `isChallengeOpen`. It needs no count, so closed challenges can be paged. */
function isOpenOn(today: Day): SQL {
  return sql`(${challenges.abandonedAt} is null and ${lastDay} >= ${today})`;
}

/** A general name, such as "Sweep", counts every technique of its kind. */
function getTechniqueFilter(techniqueName: string): JournalFilter {
  const technique = findCatalogueTechnique(techniqueName);
  const isGeneral = technique && GENERAL_TECHNIQUE_NAMES.includes(technique.name);
  return isGeneral ? { kind: technique.kind } : { techniqueName };
}

/**
 * Rejects the sessions on the day of `abandonedAt` that were logged after it. `startedAt` cannot
 * identify them, because a new entry starts in the past by default.
 */
function isLoggedBeforeAbandonment(challenge: Challenge): SQL | undefined {
  if (challenge.abandonedAt === null) return undefined;
  const { startedAt, updatedAt, fieldUpdatedAt } = journalEntries;
  // A field that was never edited still has the timestamp of the entry's creation.
  const createdAt = sql`coalesce((select min(value) from json_each(${fieldUpdatedAt})), ${updatedAt})`;
  return or(
    lt(startedAt, getCountedRange(challenge).endDay),
    lte(createdAt, challenge.abandonedAt),
  );
}

export async function listLandedSessions(
  reader: Reader,
  challenge: Challenge,
): Promise<LandedSession[]> {
  return reader
    .select({
      id: journalEntries.id,
      startedAt: journalEntries.startedAt,
      category: journalEntries.category,
      sessionType: journalEntries.sessionType,
      landedCount: sql<number>`sum(${entryTechniques.landedCount})`,
    })
    .from(entryTechniques)
    .innerJoin(journalEntries, eq(journalEntries.id, entryTechniques.entryId))
    .where(
      and(
        matchesTechniqueRow({
          range: getCountedRange(challenge),
          ...getTechniqueFilter(challenge.technique),
          outcome: 'landed',
        }),
        isLoggedBeforeAbandonment(challenge),
      ),
    )
    .groupBy(entryTechniques.startedAt, entryTechniques.entryId);
}

export async function listManualLogs(reader: Reader, challengeIds: string[]): Promise<ManualLog[]> {
  const { id, challengeId, at, delta } = challengeLogs;
  return reader
    .select({ id, challengeId, at, delta })
    .from(challengeLogs)
    .where(and(isLive(challengeLogs), inArray(challengeId, challengeIds)));
}

async function listProgress(reader: Reader, rows: Challenge[]): Promise<ChallengeProgress[]> {
  const challengeIds = rows.map(({ id }) => id);
  const logsByChallengeId = groupBy(
    await listManualLogs(reader, challengeIds),
    (log) => log.challengeId,
  );
  return Promise.all(
    rows.map(async (challenge) => {
      const sessions = await listLandedSessions(reader, challenge);
      return calculateProgress(challenge, sessions, logsByChallengeId[challenge.id] ?? []);
    }),
  );
}

export async function findChallengeProgress(
  reader: Reader,
  id: string,
): Promise<ChallengeProgress | null> {
  const rows = await reader
    .select(challengeColumns)
    .from(challenges)
    .where(and(isLive(challenges), eq(challenges.id, id)));
  const [progress] = await listProgress(reader, rows);
  return progress ?? null;
}

/** Returns the challenges that `isChallengeOpen` accepts on `day`, the nearest last day first. */
export async function listOpenChallenges(reader: Reader, day: Day): Promise<ChallengeProgress[]> {
  const rows = await reader
    .select(challengeColumns)
    .from(challenges)
    .where(and(isLive(challenges), isOpenOn(day)))
    .orderBy(lastDay, challenges.id);
  return listProgress(reader, rows);
}

/** Returns the challenges whose last day is not before `day`, including abandoned ones. */
export async function listUnexpiredChallenges(
  reader: Reader,
  day: Day,
): Promise<ChallengeProgress[]> {
  const rows = await reader
    .select(challengeColumns)
    .from(challenges)
    .where(and(isLive(challenges), gte(lastDay, day)));
  return listProgress(reader, rows);
}

export async function getChallengeOverview(reader: Reader, today: Day): Promise<ChallengeOverview> {
  const [total] = await reader
    .select({ count: count() })
    .from(challenges)
    .where(isLive(challenges));
  const openChallenges = await listOpenChallenges(reader, today);
  return { openChallenges, totalCount: total?.count ?? 0 };
}

/** Returns a page of the challenges that are not open, the most recently closed first. */
export async function listClosedChallenges(
  reader: Reader,
  today: Day,
  offset: number,
): Promise<ChallengeProgress[]> {
  const rows = await reader
    .select(challengeColumns)
    .from(challenges)
    .where(and(isLive(challenges), not(isOpenOn(today))))
    .orderBy(desc(sql`coalesce(${challenges.abandonedAt}, ${lastDay})`), challenges.id)
    .limit(CHALLENGE_PAGE_SIZE)
    .offset(offset);
  return listProgress(reader, rows);
}
