import { type DayRange, getTimestampDay } from '../dates';
import type { JournalEntry } from './journalEntry';
import { getMonth, getMonthRange, getMonthStart, type Month } from '../stats/months';
import type { SessionTotal } from '../stats/totals';

export interface MonthTotal extends SessionTotal {
  month: Month;
}

export interface JournalRow extends JournalEntry {
  /** Includes the month's entries on other pages. */
  monthTotal: MonthTotal | undefined;
  /** The number of matches on all pages. Only the first page of a search has it. */
  matchCount?: number;
}

export type JournalListItem =
  | { type: 'month'; key: string; total: MonthTotal }
  | { type: 'entry'; key: string; entry: JournalEntry };

export function getEntryMonth(entry: JournalEntry): Month {
  return getMonth(getTimestampDay(entry.startedAt));
}

/** Returns the whole months that cover `entries`, which are sorted newest first. */
export function getMonthSpan(entries: JournalEntry[]): DayRange | null {
  const newestEntry = entries.at(0);
  const oldestEntry = entries.at(-1);
  if (!newestEntry || !oldestEntry) return null;
  return {
    startDay: getMonthStart(getEntryMonth(oldestEntry)),
    endDay: getMonthRange(getEntryMonth(newestEntry)).endDay,
  };
}

/** Inserts a header before the first of `rows` in each month. */
export function buildJournalListItems(rows: JournalRow[]): JournalListItem[] {
  const items: JournalListItem[] = [];
  let previousMonth: string | undefined;
  for (const { monthTotal, matchCount: _matchCount, ...entry } of rows) {
    if (monthTotal && monthTotal.month !== previousMonth) {
      items.push({ type: 'month', key: monthTotal.month, total: monthTotal });
      previousMonth = monthTotal.month;
    }
    items.push({ type: 'entry', key: entry.id, entry });
  }
  return items;
}
