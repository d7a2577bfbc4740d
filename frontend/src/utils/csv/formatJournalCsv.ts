import Papa from 'papaparse';

import { CATEGORY_LABELS, MEDAL_LABELS, SESSION_TYPE_LABELS } from '@/constants/journal';

import { getTimestampDay, getTimestampTime } from '../dates';
import { FORMULA_PATTERN } from './cellText';
import type { Column } from './columns';
import { formatRoundsCell } from './roundsCell';
import { formatTechniquesCell } from './techniquesCell';
import type { JournalEntry } from '../journal/journalEntry';

// Excel decodes a file without a byte order mark in the system code page instead of UTF-8.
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
  // Without the prefix "UTC", "+09:00" would match `FORMULA_PATTERN`.
  'UTC offset': ({ startedAt }) => `UTC${/[+-]\d\d:\d\d$/.exec(startedAt)?.[0] ?? ''}`,
  'Round details': ({ rounds }) => formatRoundsCell(rounds),
  'Competition name': ({ eventName }) => eventName ?? '',
  Medal: ({ medal }) => (medal ? MEDAL_LABELS[medal] : ''),
};

// The headers common to the exports of all releases.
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
