import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Challenge } from './challenge';
import type { ChallengeProgress } from './progress';
import { countDays, type Day } from '../dates';

interface PacePoint {
  dayIndex: number;
  /** The cumulative count at the end of the day. */
  count: number;
}

/** Returns 0 for the start date and `days` for the last day. Days outside them are clamped. */
export function getDayIndex({ startDate, days }: Challenge, day: Day): number {
  const dayIndex = countDays({ startDay: startDate, endDay: day }) - 1;
  return Math.min(Math.max(dayIndex, 0), days);
}

/** Returns how far the count is above an even pace to the target. Negative means behind. */
export function calculatePaceDifference(
  { challenge, count }: ChallengeProgress,
  today: Day,
): number {
  const { targetCount, days } = challenge;
  return count - Math.floor((targetCount * getDayIndex(challenge, today)) / days);
}

/** Returns one point for each day with events, oldest first. */
export function listPacePoints({ challenge, events }: ChallengeProgress): PacePoint[] {
  const points: PacePoint[] = [];
  let count = 0;
  for (const [day, dayEvents] of Object.entries(groupBy(events, (event) => event.day))) {
    count += sumBy(dayEvents, ({ delta }) => delta);
    points.push({ dayIndex: getDayIndex(challenge, day), count });
  }
  return points;
}
