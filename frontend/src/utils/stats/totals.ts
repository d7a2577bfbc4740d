import { minutesInHour } from 'date-fns/constants';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Category } from '@/constants/journal';

import { type Day, DAYS_PER_WEEK } from '../dates';
import { formatNumber } from '../numberFormat';

export interface SessionTotal {
  sessionCount: number;
  totalMinutes: number;
}

export interface DayTotal extends SessionTotal {
  day: Day;
}

export interface WeekTotal extends SessionTotal {
  weekStart: Day;
}

export interface CategoryTotal {
  category: Category;
  sessionCount: number;
}

interface CategoryShare extends CategoryTotal {
  percent: number;
}

interface SessionMetrics {
  sessionCount: number;
  sessionsPerWeek: number;
  averageMinutes: number;
  totalHours: number;
}

/** A range shorter than one week counts as one week. */
export function calculateSessionMetrics(
  { sessionCount, totalMinutes }: SessionTotal,
  dayCount: number,
): SessionMetrics {
  return {
    sessionCount,
    sessionsPerWeek: sessionCount / Math.max(1, dayCount / DAYS_PER_WEEK),
    averageMinutes: sessionCount === 0 ? 0 : Math.round(totalMinutes / sessionCount),
    totalHours: totalMinutes / minutesInHour,
  };
}

/** Rounds by the largest remainder method, so that the percentages sum to 100. */
export function calculateCategoryShares(totals: CategoryTotal[]): CategoryShare[] {
  const sessionCount = sumBy(totals, (total) => total.sessionCount);
  const getRemainder = (total: CategoryTotal): number => (total.sessionCount * 100) % sessionCount;
  const shares = totals.map((total) => ({
    ...total,
    percent: Math.floor((total.sessionCount * 100) / sessionCount),
  }));
  const missingPercent = 100 - sumBy(shares, ({ percent }) => percent);
  const sharesByRemainder = [...shares].sort((a, b) => getRemainder(b) - getRemainder(a));
  for (const share of sharesByRemainder.slice(0, missingPercent)) share.percent += 1;
  return shares;
}

/** "+6 vs previous", "−2 min vs previous". */
export function formatMetricChange(
  value: number,
  previousValue: number,
  unitSuffix: string,
): string {
  const change = Number((value - previousValue).toFixed(1));
  if (change === 0) return 'Same as previous';
  return `${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))}${unitSuffix} vs previous`;
}
