import Papa from 'papaparse';

import { CATEGORY_LABELS, MEDAL_LABELS, SESSION_TYPE_LABELS } from '@/constants/journal';

import { getTimestampDay, getTimestampTime } from '../dates';
import { FORMULA_PATTERN } from './cellText';
import type { Column } from './columns';
import { formatRoundsCell } from './roundsCell';
import { formatTechniquesCell } from './techniquesCell';
import type { JournalEntry } from '../journal/journalEntry';

// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const CELL_FORMATTERS: Record<string, (entry: JournalEntry) => string | number> = {
  Date: ({ startedAt }) => getTimestampDay(startedAt),
  Time: ({ startedAt }) => getTimestampTime(startedAt),
  Type: ({ sessionType }) => SESSION_TYPE_LABELS[sessionType],
  Category: ({ category }) => CATEGORY_LABELS[category],
  'Duration (min)': ({ durationMin }) => durationMin,
  Partner: ({ partner }) => partner ?? '',
  Techniques: ({ techniques }) => formatTechniquesCell(techniques),
  Notes: ({ notes }) => notes,
  // A spreadsheet would take a bare "+09:00" for a formula.
  'UTC offset': ({ startedAt }) => `UTC${/[+-]\d\d:\d\d$/.exec(startedAt)?.[0] ?? ''}`,
  'Round details': ({ rounds }) => formatRoundsCell(rounds),
  'Competition name': ({ eventName }) => eventName ?? '',
  Medal: ({ medal }) => (medal ? MEDAL_LABELS[medal] : ''),
};

// The export of every release has these.
const IDENTIFYING_HEADERS = ['Date', 'Time', 'Type', 'Category', 'Duration (min)', 'UTC offset'];

export function hasExportColumns(columns: Column[]): boolean {
  return IDENTIFYING_HEADERS.every((name) => columns.some(({ header }) => header === name));
}

/** Returns a CSV file from which `parseJournalCsv` restores every field except id and photo. */
export function formatJournalCsv(entries: JournalEntry[]): string {
  const formatters = Object.values(CELL_FORMATTERS);
  const data = entries.map((entry) => formatters.map((formatCell) => formatCell(entry)));
  const fields = Object.keys(CELL_FORMATTERS);
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
