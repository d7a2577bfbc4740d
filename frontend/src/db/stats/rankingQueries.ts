import { and, count, countDistinct, desc, max, notInArray, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math/sumBy';

import { GENERAL_TECHNIQUE_NAMES } from '@/constants/techniques';
import type { DayRange } from '@/utils/dates';
import { getPartnerKey } from '@/utils/journal/partners';
import type {
  CompetitionRecord,
  OutcomeTotal,
  PartnerSubmissions,
  PartnerTotal,
  TechniqueFrequency,
} from '@/utils/stats/rankings';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import {
  isInDayRange,
  type JournalFilter,
  matchesFilter,
  matchesTechniqueRow,
  techniqueKind,
} from '../journal/journalFilter';
import { journalEntries } from '../schema/journal';
import { entryPartners, entryTechniques } from '../schema/journalIndex';

const MOST_TRAINED_COUNT = 5;

export interface Rankings {
  outcomeTotals: OutcomeTotal[];
  mostTrainedTechniques: TechniqueFrequency[];
  partnerTotals: PartnerTotal[];
  partnerSubmissions: PartnerSubmissions[];
  competitionRecord: CompetitionRecord;
}

const techniqueName = sql<string>`min(${entryTechniques.name})`;
const landedCount = sql<number>`sum(${entryTechniques.landedCount})`;
const concededCount = sql<number>`sum(${entryTechniques.concededCount})`;

/** Returns the techniques that were landed or conceded, the most frequent first. */
export async function listOutcomeTotals(
  reader: Reader,
  filter: Pick<JournalFilter, 'range' | 'partnerName' | 'kind'>,
): Promise<OutcomeTotal[]> {
  return reader
    .select({
      name: techniqueName,
      kind: techniqueKind,
      landedCount,
      concededCount,
      hasRounds: sql`max(${entryTechniques.hasRounds})`.mapWith(Boolean),
    })
    .from(entryTechniques)
    .where(matchesTechniqueRow({ ...filter, outcome: 'either' }))
    .groupBy(entryTechniques.techniqueId)
    .orderBy(desc(sql`${landedCount} + ${concededCount}`), entryTechniques.techniqueId);
}

/** Ranks the techniques by the sessions that log or mention them, without the general names. */
async function listMostTrainedTechniques(
  reader: Reader,
  range: DayRange,
): Promise<TechniqueFrequency[]> {
  const sessionCount = countDistinct(entryTechniques.entryId);
  return reader
    .select({ name: techniqueName, sessionCount })
    .from(entryTechniques)
    .where(
      and(
        matchesTechniqueRow({ range }),
        notInArray(entryTechniques.name, GENERAL_TECHNIQUE_NAMES),
      ),
    )
    .groupBy(entryTechniques.techniqueId)
    .orderBy(desc(sessionCount), entryTechniques.techniqueId)
    .limit(MOST_TRAINED_COUNT);
}

/** Returns the training partners in `range`, the most frequent first. */
export async function listPartnerTotals(reader: Reader, range: DayRange): Promise<PartnerTotal[]> {
  // SQLite takes the bare column `name` from the row that has the group's `max`.
  return reader
    .select({
      name: entryPartners.name,
      sessionCount: count(),
      roundCount: sql<number>`sum(${entryPartners.roundCount})`,
    })
    .from(entryPartners)
    .where(isInDayRange(entryPartners.startedAt, range))
    .groupBy(entryPartners.partnerKey)
    .orderBy(desc(count()), desc(max(entryPartners.startedAt)));
}

/** Returns those of `partners` who landed a submission in `range`, by `concededCount` descending. */
async function listPartnerSubmissions(
  reader: Reader,
  range: DayRange,
  partners: PartnerTotal[],
): Promise<PartnerSubmissions[]> {
  const { partnerKey, techniqueId } = entryTechniques;
  const rows = await reader
    .select({ partnerKey, name: techniqueName, concededCount })
    .from(entryTechniques)
    .where(matchesTechniqueRow({ range, kind: 'submission', outcome: 'conceded' }))
    .groupBy(partnerKey, techniqueId)
    .orderBy(desc(concededCount), techniqueId);

  return partners
    .map(({ name: partnerName }) => {
      const key = getPartnerKey(partnerName);
      const submissions = rows.filter((row) => row.partnerKey === key);
      return {
        partnerName,
        concededCount: sumBy(submissions, (row) => row.concededCount),
        submissions,
      };
    })
    .filter(({ submissions }) => submissions.length > 0)
    .sort((first, second) => second.concededCount - first.concededCount);
}

async function getCompetitionRecord(reader: Reader, range: DayRange): Promise<CompetitionRecord> {
  const events = await reader
    .select({ medal: journalEntries.medal, rounds: journalEntries.rounds })
    .from(journalEntries)
    .where(and(isLive(journalEntries), matchesFilter({ range, sessionType: 'competition' })));
  const resultCounts = { win: 0, loss: 0, draw: 0 };
  const medalCounts = { gold: 0, silver: 0, bronze: 0 };
  for (const { medal, rounds } of events) {
    if (medal) medalCounts[medal] += 1;
    for (const { result } of rounds) if (result) resultCounts[result] += 1;
  }
  return { eventCount: events.length, resultCounts, medalCounts };
}

export async function getRankings(reader: Reader, range: DayRange): Promise<Rankings> {
  const partnerTotals = await listPartnerTotals(reader, range);
  return {
    outcomeTotals: await listOutcomeTotals(reader, { range }),
    mostTrainedTechniques: await listMostTrainedTechniques(reader, range),
    partnerTotals,
    partnerSubmissions: await listPartnerSubmissions(reader, range, partnerTotals),
    competitionRecord: await getCompetitionRecord(reader, range),
  };
}
