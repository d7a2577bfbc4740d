import type { EntityRecord } from '@/types/api';

import { addDaysToDay, type Day, type DayRange, getLocalDay } from '../dates';

export type Challenge = EntityRecord<'challenge'>;

/** The fields that the challenge form edits. */
export type ChallengeGoal = Pick<Challenge, 'technique' | 'targetCount' | 'days'>;

export function getLastDay({ startDate, days }: Pick<Challenge, 'startDate' | 'days'>): Day {
  return addDaysToDay(startDate, days);
}

/** An open challenge is neither abandoned nor past its last day. It may be completed. */
export function isChallengeOpen(challenge: Challenge, today: Day): boolean {
  return challenge.abandonedAt === null && today <= getLastDay(challenge);
}

/** Returns the days whose sessions count. Abandoning a challenge ends the range on that day. */
export function getCountedRange(challenge: Challenge): DayRange {
  const { startDate: startDay, abandonedAt } = challenge;
  const lastDay = getLastDay(challenge);
  if (abandonedAt === null) return { startDay, endDay: lastDay };

  // Another time zone or clock can put `abandonedAt` outside the challenge's dates.
  const abandonedDay = getLocalDay(new Date(abandonedAt));
  if (abandonedDay < startDay) return { startDay, endDay: startDay };
  return { startDay, endDay: abandonedDay < lastDay ? abandonedDay : lastDay };
}
