import { CHALLENGE_TEMPLATES } from '@/constants/challengeTemplates';
import type { Transaction } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { saveRecords } from '@/db/syncedRecords';
import type { ChallengeGoal } from '@/utils/challenges/challenge';
import { getLocalDay } from '@/utils/dates';
import { subDays } from 'date-fns/subDays';

import type { SampleContext } from './sampleContext';
import { createSeededRandom } from './seededRandom';

const DEFAULT_PAST_CHALLENGE_COUNT = 4;
const PAST_CHALLENGE_INTERVAL_DAYS = 7;
const NEWEST_PAST_CHALLENGE_AGE_DAYS = 120;

/** Ages are in days before today. */
interface SampleChallenge extends ChallengeGoal {
  startAge: number;
  /** Each element is one manual +1. The sample journal adds to the count. */
  logAges: number[];
  abandonedAge?: number;
}

const RECENT_CHALLENGES: SampleChallenge[] = [
  { technique: 'Armbar', targetCount: 10, days: 30, startAge: 18, logAges: [17, 15, 11, 6, 4, 1] },
  { technique: 'D’Arce choke', targetCount: 20, days: 60, startAge: 15, logAges: [13, 8, 2] },
  {
    technique: 'Rear naked choke',
    targetCount: 25,
    days: 180,
    startAge: 80,
    logAges: [77, 64, 51, 44, 30, 23, 9],
  },
  { technique: 'Americana', targetCount: 5, days: 30, startAge: 45, logAges: [43, 38, 36, 29, 22] },
  { technique: 'Omoplata', targetCount: 5, days: 30, startAge: 70, logAges: [66, 52, 45] },
  {
    technique: 'Gogoplata',
    targetCount: 5,
    days: 60,
    startAge: 90,
    logAges: [83],
    abandonedAge: 62,
  },
];

function buildPastChallenges(challengeCount: number): SampleChallenge[] {
  const random = createSeededRandom(5);
  return Array.from({ length: challengeCount }, (_, index) => ({
    technique: random.drawItem(CHALLENGE_TEMPLATES.intermediate).technique,
    targetCount: random.drawItem([2, 3, 5]),
    days: 30,
    startAge: NEWEST_PAST_CHALLENGE_AGE_DAYS + index * PAST_CHALLENGE_INTERVAL_DAYS,
    logAges: [],
  }));
}

/** `?sample&challenges=500` sets the number of older, finished challenges. */
export async function insertChallengeSample(
  transaction: Transaction,
  { searchParams }: SampleContext,
): Promise<void> {
  const now = new Date();
  const pastCount = Number(searchParams.get('challenges')) || DEFAULT_PAST_CHALLENGE_COUNT;
  const samples = [...RECENT_CHALLENGES, ...buildPastChallenges(pastCount)].map((sample) => ({
    ...sample,
    id: crypto.randomUUID(),
  }));
  const challenges = samples.map(
    ({ id, technique, targetCount, days, startAge, abandonedAge }) => ({
      id,
      technique,
      targetCount,
      days,
      startDate: getLocalDay(subDays(now, startAge)),
      abandonedAt: abandonedAge === undefined ? null : subDays(now, abandonedAge).toISOString(),
      excludedEntryIds: [],
    }),
  );
  const logs = samples.flatMap(({ id: challengeId, logAges }) =>
    logAges.map((age) => ({
      id: crypto.randomUUID(),
      challengeId,
      at: subDays(now, age).toISOString(),
      delta: 1 as const,
    })),
  );
  await saveRecords(transaction, ENTITIES.challenge, challenges);
  await saveRecords(transaction, ENTITIES.challenge_log, logs);
}
