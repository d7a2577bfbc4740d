import { sumBy } from 'es-toolkit/math/sumBy';

import { CATEGORIES } from '@/constants/journal';

import { type DayRange, getTimestampDay } from '../dates';
import type { JournalEntry } from '../journal/journalEntry';
import { formatCount } from '../numberFormat';
import type { CategoryTotal, SessionTotal } from '../stats/totals';

export interface ImportSummary extends SessionTotal {
  dayRange: DayRange | null;
  categoryTotals: CategoryTotal[];
}

export interface RecordCounts {
  entryCount: number;
  promotionCount: number;
}

/** Returns the first and last day of `entries`, which may be in any order. */
export function getEntryDayRange(entries: JournalEntry[]): DayRange | null {
  if (entries.length === 0) return null;
  const days = entries.map(({ startedAt }) => getTimestampDay(startedAt));
  return {
    startDay: days.reduce((earliestDay, day) => (day < earliestDay ? day : earliestDay)),
    endDay: days.reduce((latestDay, day) => (day > latestDay ? day : latestDay)),
  };
}

export function summarizeEntries(entries: JournalEntry[]): ImportSummary {
  return {
    sessionCount: entries.length,
    totalMin: sumBy(entries, ({ durationMin }) => durationMin),
    dayRange: getEntryDayRange(entries),
    categoryTotals: CATEGORIES.map((category) => ({
      category,
      sessionCount: entries.filter((entry) => entry.category === category).length,
    })).filter(({ sessionCount }) => sessionCount > 0),
  };
}

/** "2 sessions", "1 promotion" or "2 sessions and 1 promotion". */
export function formatRecordCounts({ entryCount, promotionCount }: RecordCounts): string {
  return [
    entryCount > 0 && formatCount(entryCount, 'session'),
    promotionCount > 0 && formatCount(promotionCount, 'promotion'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** A short `formatRecordCounts` for a button: it names promotions only if there is no session. */
export function formatMainCount(counts: RecordCounts): string {
  return formatRecordCounts(counts.entryCount > 0 ? { ...counts, promotionCount: 0 } : counts);
}
