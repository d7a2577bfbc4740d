import { once } from 'es-toolkit/function/once';

import type { TechniqueKind } from '@/constants/techniques';

import { formatDay } from '../dateFormat';
import { getFormatLocale } from '../formatLocale';
import { formatCount } from '../numberFormat';
import { getMonthStart, type Month } from './months';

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

/** With a `denominator`, `title` gives its count and `subtitle` gives rates instead of counts. */
export function describeMonthOutcome(
  outcome: MonthOutcome,
  kind?: TechniqueKind,
  denominator?: Denominator,
): { title: string; subtitle: string } {
  const { landed, conceded } = calculateRates(outcome);
  const title = formatDay(getMonthStart(outcome.month), 'monthYear');
  const subtitle = `Landed ${formatRate(landed)} · ${getConcededLabel(kind)} ${formatRate(conceded)}`;
  if (!denominator) return { title, subtitle };
  if (!outcome.denominatorCount) return { title, subtitle: `No ${denominator}s logged` };
  return {
    title: `${title} · ${formatCount(outcome.denominatorCount, denominator)}`,
    subtitle: `${subtitle} per ${denominator}`,
  };
}
