import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { groupBy } from 'es-toolkit/array/groupBy';

import { type DayRange, getLocalDay, getTimestampDay } from '../dates';
import type { JournalEntry } from './journalEntry';
import type { SessionTotal } from '../stats/totals';

export interface MonthTotal extends SessionTotal {
  /** `yyyy-MM`. */
  month: string;
}

export interface JournalPage {
  entries: JournalEntry[];
  /** Totals of whole months, including their entries on other pages. */
  monthTotals: MonthTotal[];
}

export type JournalListItem =
  | { type: 'month'; key: string; total: MonthTotal }
  | { type: 'entry'; key: string; entry: JournalEntry };

function getEntryMonth(entry: JournalEntry): string {
  return entry.startedAt.slice(0, 7);
}

/** Returns the whole months that cover `entries`, which are sorted newest first. */
export function getMonthSpan(entries: JournalEntry[]): DayRange | null {
  const newestEntry = entries.at(0);
  const oldestEntry = entries.at(-1);
  if (!newestEntry || !oldestEntry) return null;
  return {
    startDay: `${getEntryMonth(oldestEntry)}-01`,
    endDay: getLocalDay(endOfMonth(parseISO(getTimestampDay(newestEntry.startedAt)))),
  };
}

/** Flattens `pages` into list rows, with a header before each month. */
export function buildJournalListItems(pages: JournalPage[]): JournalListItem[] {
  const totals = pages.flatMap(({ monthTotals }) => monthTotals);
  const entries = pages.flatMap((page) => page.entries);
  const items: JournalListItem[] = [];
  for (const [month, monthEntries] of Object.entries(groupBy(entries, getEntryMonth))) {
    const total = totals.find((candidate) => candidate.month === month);
    if (total) items.push({ type: 'month', key: month, total });
    for (const entry of monthEntries) items.push({ type: 'entry', key: entry.id, entry });
  }
  return items;
}
