import { type DayRange, getTimestampDay } from '../dates';
import type { JournalEntry } from '../journal/journalEntry';
import { formatCount } from '../numberFormat';

export interface RecordCounts {
  entryCount: number;
  promotionCount: number;
}

/** Returns the first and last day of `entries`, which may be in any order. */
export function getEntryDayRange(entries: JournalEntry[]): DayRange | null {
  const days = entries.map(({ startedAt }) => getTimestampDay(startedAt)).sort();
  const [startDay, endDay] = [days[0], days.at(-1)];
  return startDay && endDay ? { startDay, endDay } : null;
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
