import { compact } from 'es-toolkit/array/compact';

import type { ColumnRole } from '@/constants/csv';
import { type Category, type MatchResult, MEDALS, type SessionType } from '@/constants/journal';

import { splitIntoSessions } from './categoryColumns';
import { isPlaceholder } from './cellText';
import {
  type Cell,
  type Column,
  filterCells,
  findColumnIndex,
  getCellText,
  LIST_ROLES,
} from './columns';
import { CsvRowError } from './csvErrors';
import type { RowContext } from './csvOptions';
import { countKnownColumns, type CsvRow, type CsvTable, getDateText } from './csvTable';
import { splitDateCell } from './dateCell';
import { parseRoundsCell } from './roundsCell';
import { readSessionLabels } from './sessionLabels';
import { readSessionTiming, type SessionTiming } from './sessionTiming';
import { mergeRepeatedTechniques, readTechniques } from './techniquesCell';
import type { JournalEntry } from '../journal/journalEntry';

type EntryFields = Pick<JournalEntry, 'techniques' | 'rounds' | 'eventName' | 'medal'>;

/** The values that `rows` state for one session, before defaults and validation. */
export interface SessionDraft extends EntryFields, Pick<SessionTiming, 'start' | 'statedTimes'> {
  /** `roundKey` identifies a round, as "2" or "Final" does. It is empty for any other row. */
  rows: { row: CsvRow; roundKey: string; durationMin: number | null }[];
  /** The header of the `categoryDuration` column, if any. Drafts merge only if it is equal. */
  durationHeader: string;
  category: Category | null;
  sessionType: SessionType | null;
  partners: string[];
  noteLines: string[];
}

// Excel's limit, which exceeds that of every entry field.
const MAX_CELL_LENGTH = 32_767;
const PARTNER_SEPARATOR_PATTERN = /^w\/|[,;&/+\n]|\sand\s/i;
const RESULT_PATTERNS: [MatchResult, RegExp][] = [
  ['win', /^(w|win|won)\b/i],
  ['loss', /^(l|loss|lose|lost)\b/i],
  ['draw', /^(d|draw|tied?)\b/i],
];

/** Returns whether an unquoted delimiter, as in 1,5 hours, moved `cellTexts` out of `columns`. */
function hasShiftedCells(cellTexts: string[], columns: Column[]): boolean {
  if (cellTexts.length <= columns.length) return false;
  const durationText = cellTexts.slice(findColumnIndex(columns, 'duration')).slice(0, 2).join();
  if (/^\d+,\d+ ?[a-z]*$/i.test(durationText)) return true;
  // Surplus cells continue the last column if no earlier column has free text.
  const textIndex = columns.findIndex(({ role }) => LIST_ROLES.includes(role));
  return textIndex !== columns.length - 1 && cellTexts.slice(columns.length).some(Boolean);
}

/** Returns the cells of a row that have a value and are not ignored, or throws a `CsvRowError`. */
export function listCells(
  { rowNumber, cellTexts }: CsvRow,
  { columns, headerRowNumber }: CsvTable,
  { isExport }: RowContext,
): Cell[] {
  if (rowNumber < headerRowNumber) throw new CsvRowError('It is above the column names');
  if (hasShiftedCells(cellTexts, columns)) {
    throw new CsvRowError('It has more cells than there are column names');
  }
  if (cellTexts.some((text) => text.length > MAX_CELL_LENGTH)) {
    throw new CsvRowError('One of its cells is too long');
  }
  const lastIndex = columns.length - 1;
  const texts = [...cellTexts.slice(0, lastIndex), compact(cellTexts.slice(lastIndex)).join(', ')];
  return columns.flatMap((column, index) => {
    const text = column.role === 'date' ? getDateText(cellTexts, columns) : texts[index];
    const isEmpty = !text || column.role === 'ignored' || (!isExport && isPlaceholder(text));
    return isEmpty ? [] : { column, text };
  });
}

/** Adds `dateTextAbove` to the `cells` of an undated session, if `options.missingDate` allows it. */
function fillMissingDate(cells: Cell[], dateTextAbove: string, context: RowContext): Cell[] {
  if (getCellText(cells, 'date') || !splitDateCell(dateTextAbove)) return cells;
  const text = getCellText(cells, 'startTime', 'category', 'sessionType', 'title', 'roundNumber');
  if (text === '' || /total/i.test(text)) return cells;

  context.onQuestion({ option: 'missingDate' });
  if (context.options.missingDate !== 'same_as_above') return cells;
  return [{ column: { header: '', role: 'date' }, text: dateTextAbove }, ...cells];
}

function readSessionDraft(row: CsvRow, cells: Cell[], context: RowContext): SessionDraft {
  const labels = readSessionLabels(cells);
  const { start, statedTimes, durationMin, unusedCells } = readSessionTiming(cells, context);
  const { techniques, unusedCells: techniqueCells } = readTechniques(cells, context);
  const partnerText = getCellText(cells, 'partner');
  const partners = (context.isExport ? [partnerText] : partnerText.split(PARTNER_SEPARATOR_PATTERN))
    .map((name) => name.trim())
    .filter(Boolean);
  const eventName = getCellText(cells, 'eventName') || null;
  const medalText = getCellText(cells, 'medal').toLowerCase();
  const medal = MEDALS.find((name) => medalText.includes(name)) ?? null;
  const sessionType = labels.sessionType ?? (eventName || medal ? 'competition' : null);
  const resultText = getCellText(cells, 'result');
  const result = RESULT_PATTERNS.find(([, pattern]) => pattern.test(resultText))?.[0] ?? null;
  // A competition row with a result is a match, even without a number.
  const matchKey = result && sessionType === 'competition' ? `row-${row.rowNumber}` : '';
  const roundKey = getCellText(cells, 'roundNumber') || matchKey;
  const rounds = roundKey
    ? [{ partner: partners[0] ?? null, techniques: mergeRepeatedTechniques(techniques), result }]
    : parseRoundsCell(getCellText(cells, 'rounds'));

  // A cell whose text no field holds becomes the note line "Header: text".
  const unusedRoles: ColumnRole[] = ['unknown', 'belt', 'promotionDate'];
  if (!rounds || roundKey) unusedRoles.push('rounds');
  if (!medal) unusedRoles.push('medal');
  if (!roundKey || !result || resultText.includes(' ')) unusedRoles.push('result');
  unusedCells.push(...labels.unusedCells, ...techniqueCells);
  const extraLines = cells
    .filter((cell) => unusedRoles.includes(cell.column.role) || unusedCells.includes(cell))
    .map(({ column, text }) => (column.header ? `${column.header}: ${text}` : text));

  return {
    rows: [{ row, roundKey, durationMin }],
    durationHeader: filterCells(cells, 'categoryDuration')[0]?.column.header ?? '',
    start,
    statedTimes,
    category: labels.category,
    sessionType,
    partners: partners.slice(roundKey ? 1 : 0),
    techniques: roundKey ? [] : techniques,
    rounds: rounds ?? [],
    eventName,
    medal,
    noteLines: filterCells(cells, 'notes')
      .map(({ text }) => text)
      .concat(extraLines),
  };
}

/** Returns a draft for each session in the `cells` of `row`, or throws a `CsvRowError`. */
export function convertRow(
  { row, cells, dateTextAbove }: { row: CsvRow; cells: Cell[]; dateTextAbove: string },
  { columns }: CsvTable,
  context: RowContext,
): SessionDraft[] {
  return splitIntoSessions(cells).map((undatedCells) => {
    const sessionCells = fillMissingDate(undatedCells, dateTextAbove, context);
    const draft = readSessionDraft(row, sessionCells, context);
    // A calendar-style log has a row with only a date for each day without training.
    const hasTiming = draft.statedTimes.length > 0 || draft.rows[0]?.durationMin;
    const valueCount = countKnownColumns(sessionCells.map(({ column }) => column));
    if (!hasTiming && valueCount === 1 && countKnownColumns(columns) > 2) {
      throw new CsvRowError('It has a date but no session');
    }
    return draft;
  });
}
