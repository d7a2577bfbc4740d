import { once } from 'es-toolkit/function/once';

import type { TechniqueKind } from '@/constants/techniques';

import { getFormatLocale } from '../formatLocale';
import { formatCount } from '../numberFormat';
import type { Month } from './months';

export type Denominator = 'round' | 'session';

export interface OutcomeCounts {
  landedCount: number;
  concededCount: number;
}

export interface MonthOutcome extends OutcomeCounts {
  month: Month;
  /** The month's rounds or sessions, or null for a trend of plain counts. */
  denominatorCount: number | null;
}

const getRateFormatter = once(
  () => new Intl.NumberFormat(getFormatLocale(), { maximumFractionDigits: 2 }),
);

/** Formats `rate` with at most two decimals: "0.25", "3". */
export function formatRate(rate: number): string {
  return Number.isInteger(rate) ? String(rate) : getRateFormatter().format(rate);
}

/** Divides both counts by `denominatorCount`, unless that is null or 0. */
export function calculateRates(outcome: MonthOutcome): { landed: number; conceded: number } {
  const divisor = outcome.denominatorCount || 1;
  return { landed: outcome.landedCount / divisor, conceded: outcome.concededCount / divisor };
}

export function getConcededLabel(kind: TechniqueKind = 'submission'): string {
  return kind === 'submission' ? 'Caught in' : 'Conceded';
}

/** "Landed 3 · Caught in 1", or "Landed 0.25 · Caught in 0.5 per round, over 12 rounds". */
export function describeMonthOutcome(
  outcome: MonthOutcome,
  kind?: TechniqueKind,
  denominator?: Denominator,
): string {
  const { landed, conceded } = calculateRates(outcome);
  const text = `Landed ${formatRate(landed)} · ${getConcededLabel(kind)} ${formatRate(conceded)}`;
  if (!denominator) return text;
  if (!outcome.denominatorCount) return `No ${denominator}s logged`;
  return `${text} per ${denominator}, over ${formatCount(outcome.denominatorCount, denominator)}`;
}
