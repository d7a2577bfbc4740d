import { CHALLENGE_STATUS_LABELS } from '@/constants/challenges';
import { CATEGORY_LABELS, SESSION_TYPE_LABELS } from '@/constants/journal';
import type { TechniqueKind } from '@/constants/techniques';

import { type ChallengeGoal, getCountedRange, getLastDay } from './challenge';
import { calculatePaceDifference, getDayIndex } from './pace';
import {
  type ChallengeProgress,
  findCompletionDay,
  getChallengeStatus,
  type LandedSession,
} from './progress';
import { formatDayRange, formatShortDay } from '../dateFormat';
import { countDays, type Day } from '../dates';
import { formatCount, formatNumber } from '../numberFormat';

/** "10 submissions in 30 days". */
export function formatGoal({ targetCount, days }: ChallengeGoal, kind: TechniqueKind): string {
  const targetText = formatCount(targetCount, kind, kind === 'pass' ? 'passes' : undefined);
  return `${targetText} in ${formatCount(days, 'day')}`;
}

/** Describes the dates of a challenge of `days` that starts `today`. */
export function formatStartNotice(days: number, today: Day): string {
  const lastDayText = formatShortDay(getLastDay({ startDate: today, days }), today);
  return `Starts today, and the last day is ${lastDayText}. Today’s sessions count, unless they counted for a finished challenge with this technique.`;
}

/** "12 days left" or "Last day" while active, otherwise the dates: "1 Dec – 31 Dec". */
export function formatTimeframe(progress: ChallengeProgress, today: Day): string {
  const range = getCountedRange(progress.challenge);
  if (getChallengeStatus(progress, today) !== 'active') return formatDayRange(range, today);
  const remainingDayCount = countDays({ startDay: today, endDay: range.endDay }) - 1;
  return remainingDayCount === 0 ? 'Last day' : `${formatCount(remainingDayCount, 'day')} left`;
}

/** "2 ahead of pace" while active, otherwise the margin: "4 days to spare", "3 short". */
export function formatPace(progress: ChallengeProgress, today: Day): string {
  const { challenge, count } = progress;
  const status = getChallengeStatus(progress, today);
  // Another device can add the last +1 before it receives the abandonment.
  if (status === 'abandoned' && count >= challenge.targetCount) return 'Stopped early';
  const completionDay = findCompletionDay(progress);
  if (completionDay !== null) {
    const spareDayCount = challenge.days - getDayIndex(challenge, completionDay);
    return spareDayCount === 0
      ? 'On the last day'
      : `${formatCount(spareDayCount, 'day')} to spare`;
  }
  if (status !== 'active') {
    return `${formatNumber(challenge.targetCount - count)} short`;
  }
  const difference = calculatePaceDifference(progress, today);
  if (difference === 0) return 'On pace';
  return `${formatNumber(Math.abs(difference))} ${difference > 0 ? 'ahead of' : 'behind'} pace`;
}

/** "Armbar 7/10 · 12 days left", "Armbar 10/10 · Completed". */
export function formatProgressSummary(progress: ChallengeProgress, today: Day): string {
  const { challenge, count } = progress;
  const status = getChallengeStatus(progress, today);
  const statusText =
    status === 'active' ? formatTimeframe(progress, today) : CHALLENGE_STATUS_LABELS[status];
  return `${challenge.technique} ${count}/${challenge.targetCount} · ${statusText}`;
}

export function formatShareText(
  progress: ChallengeProgress,
  kind: TechniqueKind,
  today: Day,
): string {
  return [
    `My Underhook challenge: ${formatGoal(progress.challenge, kind)}`,
    `${formatProgressSummary(progress, today)} · ${formatPace(progress, today)}`,
  ].join('\n');
}

/** "No-Gi class", "Gi session", "Open mat". */
export function formatSessionTitle({ category, sessionType }: LandedSession): string {
  const typeLabel = sessionType === 'other' ? 'Session' : SESSION_TYPE_LABELS[sessionType];
  if (category === 'other') return typeLabel;
  return `${CATEGORY_LABELS[category]} ${typeLabel.toLowerCase()}`;
}
