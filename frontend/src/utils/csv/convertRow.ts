import { type MatchResult, type Medal, MEDALS } from '@/constants/journal';

import { convertCheckboxCells, splitIntoSessions } from './categoryColumns';
import { isPlaceholder, normalizeWords } from './cellText';
import { type Cell, type Column, type ColumnRole, filterCells, findCell } from './columns';
import { CsvRowError } from './csvErrors';
import type { RowContext } from './csvOptions';
import { countKnownColumns, type CsvRow, type CsvTable, getDateText } from './csvTable';
import { splitDateCell } from './dateCell';
import { parseRoundsCell } from './roundsCell';
import { readSessionLabels, type SessionLabels } from './sessionLabels';
import { readSessionTiming, type SessionTiming } from './sessionTiming';
import { mergeRepeatedTechniques, readTechniques } from './techniquesCell';
import type { EntryRound, EntryTechnique } from '../journal/journalEntry';

/** What one row states about a session, before merging, defaults and validation. */
export interface SessionPart extends Omit<SessionLabels & SessionTiming, 'unusedCells'> {
  row: CsvRow;
  /** The header of the duration's column. Sessions of different columns are never merged. */
  durationHeader: string | null;
  /** As written, such as "2" or "Final". Null if the row is no round. */
  roundNumber: string | null;
  partners: string[];
  techniques: EntryTechnique[];
  rounds: EntryRound[];
  eventName: string | null;
  medal: Medal | null;
  noteLines: string[];
}

// Excel's own limit, which is above that of every field.
const MAX_CELL_LENGTH = 32_767;
const PARTNER_SEPARATOR_PATTERN = /^w\/|[,;&/+\n]|\sand\s/i;
const RESULT_PATTERNS: [MatchResult, RegExp][] = [
  ['win', /^(w|win|won)\b/i],
  ['loss', /^(l|loss|lose|lost)\b/i],
  ['draw', /^(d|draw|tied?)\b/i],
];

const SESSION_ROLES: ColumnRole[] = [
  'startTime',
  'category',
  'sessionType',
  'title',
  'roundNumber',
];
const FREE_TEXT_ROLES: ColumnRole[] = ['title', 'partner', 'techniques', 'notes', 'unknown'];

/** Surplus cells can only continue the notes if those are last and the only free text. */
function canNotesOverflow(columns: Column[]): boolean {
  const freeTextColumns = columns.filter(({ role }) => FREE_TEXT_ROLES.includes(role));
  return freeTextColumns.length === 1 && columns.at(-1)?.role === 'notes';
}

/** An unquoted delimiter, as in 1,5 hours, moves every later cell into the next column. */
function hasShiftedCells(cellTexts: string[], columns: Column[]): boolean {
  if (cellTexts.length <= columns.length) return false;
  const hasSplitDuration = columns.some(
    ({ role }, index) =>
      role === 'duration' && /^\d+,\d+ ?[a-z]*$/i.test(cellTexts.slice(index, index + 2).join()),
  );
  const hasSurplusText = cellTexts.slice(columns.length).some(Boolean);
  return hasSplitDuration || (hasSurplusText && !canNotesOverflow(columns));
}

/** Returns the filled cells of a row that are not ignored, or throws a `CsvRowError`. */
export function listCells(
  { rowNumber, cellTexts }: CsvRow,
  { columns, delimiter, headerRowNumber }: CsvTable,
): Cell[] {
  if (rowNumber < headerRowNumber) throw new CsvRowError('It is above the column names');
  if (hasShiftedCells(cellTexts, columns)) {
    throw new CsvRowError('It has more cells than there are column names');
  }
  if (cellTexts.some((text) => text.length > MAX_CELL_LENGTH)) {
    throw new CsvRowError('One of its cells is too long');
  }
  const lastIndex = columns.length - 1;
  const lastText = cellTexts.slice(lastIndex).filter(Boolean).join(`${delimiter} `);
  const getText = ({ role }: Column, index: number): string => {
    if (role === 'date') return getDateText(cellTexts, columns);
    return index === lastIndex ? lastText : (cellTexts[index] ?? '');
  };
  return columns
    .map((column, index) => ({ column, text: getText(column, index) }))
    .filter(({ column, text }) => text !== '' && column.role !== 'ignored');
}

/** The second session of a day often has no date, as when its date cells were merged. */
function fillMissingDate(cells: Cell[], dateTextAbove: string, context: RowContext): Cell[] {
  if (findCell(cells, 'date') || !splitDateCell(dateTextAbove)) return cells;
  // A row of totals has no date either.
  const describesSession = cells.some(
    ({ column, text }) => SESSION_ROLES.includes(column.role) && !/total/i.test(text),
  );
  if (!describesSession) return cells;

  context.onQuestion({ option: 'missingDate' });
  if (context.options.missingDate !== 'same_as_above') return cells;
  return [{ column: { header: '', role: 'date' }, text: dateTextAbove }, ...cells];
}

/** Adds each cell that has no field of its own as "Header: text", so that none is lost. */
function listNoteLines(cells: Cell[], unusedCells: (Cell | undefined)[]): string[] {
  const extraLines = cells
    .filter((cell) => cell.column.role === 'unknown' || unusedCells.includes(cell))
    .map(({ column, text }) => (column.header ? `${column.header}: ${text}` : text));
  return [...filterCells(cells, 'notes').map(({ text }) => text), ...extraLines];
}

/** Moves the first partner and the techniques of `part` into a round. */
function convertToRound(part: SessionPart, result: MatchResult | null): SessionPart {
  const [partner = null, ...partners] = part.partners;
  const round = { partner, techniques: mergeRepeatedTechniques(part.techniques), result };
  return { ...part, partners, techniques: [], rounds: [round] };
}

function readSessionPart(
  row: CsvRow,
  cells: Cell[],
  columns: Column[],
  context: RowContext,
): SessionPart {
  const { unusedCells: labelCells, category, sessionType } = readSessionLabels(cells);
  const timing = readSessionTiming(cells, context);

  // A calendar-style log has a row for every day, trained or not. One empty cell proves nothing.
  const hasOnlyDate =
    timing.statedTimes.length === 0 &&
    timing.durationMin === null &&
    countKnownColumns(cells.map(({ column }) => column)) === 1;
  if (hasOnlyDate && countKnownColumns(columns) > 2) {
    throw new CsvRowError('It has a date but no session');
  }

  const { techniques, unusedCells: techniqueCells } = readTechniques(cells, context);
  const valueCells = cells.filter(({ text }) => context.isExport || !isPlaceholder(text));
  const getText = (role: ColumnRole): string => findCell(valueCells, role)?.text ?? '';
  const roundNumber = getText('roundNumber') || null;
  const rounds = parseRoundsCell(getText('rounds'));
  const eventName = getText('eventName') || null;
  const medal = MEDALS.find((name) => normalizeWords(getText('medal')).includes(name)) ?? null;
  const result = RESULT_PATTERNS.find(([, pattern]) => pattern.test(getText('result')))?.[0];
  const isResultUsed = roundNumber && result && !getText('result').includes(' ');
  const hasCategoryDurations = columns.some(({ role }) => role === 'categoryDuration');

  const part: SessionPart = {
    day: timing.day,
    time: timing.time,
    utcOffset: timing.utcOffset,
    statedTimes: timing.statedTimes,
    durationMin: timing.durationMin,
    row,
    category,
    sessionType: sessionType ?? (eventName || medal ? 'competition' : null),
    durationHeader: (hasCategoryDurations && findCell(cells, 'duration')?.column.header) || null,
    roundNumber,
    partners: filterCells(valueCells, 'partner')
      .flatMap(({ text }) => (context.isExport ? text : text.split(PARTNER_SEPARATOR_PATTERN)))
      .map((name) => name.trim())
      .filter(Boolean),
    techniques,
    rounds: rounds ?? [],
    eventName,
    medal,
    noteLines: listNoteLines(cells, [
      ...labelCells,
      ...timing.unusedCells,
      ...techniqueCells,
      findCell(valueCells, 'belt'),
      findCell(valueCells, 'promotionDate'),
      rounds ? undefined : findCell(valueCells, 'rounds'),
      medal ? undefined : findCell(valueCells, 'medal'),
      isResultUsed ? undefined : findCell(valueCells, 'result'),
    ]),
  };
  return roundNumber ? convertToRound(part, result ?? null) : part;
}

/** Reads the sessions that a row describes, or throws a `CsvRowError`. */
export function convertRow(
  { row, cells, dateTextAbove }: { row: CsvRow; cells: Cell[]; dateTextAbove: string },
  columns: Column[],
  context: RowContext,
): SessionPart[] {
  const datedCells = fillMissingDate(convertCheckboxCells(cells, columns), dateTextAbove, context);
  return splitIntoSessions(datedCells).map((sessionCells) =>
    readSessionPart(row, sessionCells, columns, context),
  );
}
