import { convertCheckboxCells, splitIntoSessions } from './categoryColumns';
import { isPlaceholder } from './cellText';
import { type Cell, type Column, type ColumnRole, filterCells, findCell } from './columns';
import { CsvRowError } from './csvErrors';
import { DEFAULT_CATEGORY, type RowContext } from './csvOptions';
import { countKnownColumns, type CsvRow, type CsvTable } from './csvTable';
import { splitDateCell } from './dateCell';
import { readSessionLabels } from './sessionLabels';
import { readSessionTiming } from './sessionTiming';
import { readTechniques } from './techniquesCell';
import {
  convertFormValuesToEntry,
  entryFormSchema,
  type EntryFormValues,
  type ValidEntryFormValues,
} from '../journal/entryForm';
import type { JournalEntry } from '../journal/journalEntry';

// Excel's own limit, which is above that of every field.
const MAX_CELL_LENGTH = 32_767;

// The form shows these fields' messages beside the field, so they do not name it.
const MESSAGE_PREFIXES: Record<string, string> = {
  partner: 'Partner: ',
  notes: 'Notes: ',
  techniques: 'Techniques: ',
};

const SESSION_ROLES: ColumnRole[] = ['startTime', 'category', 'sessionType', 'title'];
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

function listCells(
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
  return columns
    .map((column, index) => ({
      column,
      text: index === lastIndex ? lastText : (cellTexts[index] ?? ''),
    }))
    .filter(({ text }) => text !== '');
}

function askForDuration(context: RowContext): number {
  context.onQuestion({ option: 'defaultDurationMin' });
  const { defaultDurationMin = null } = context.options;
  if (defaultDurationMin === null) throw new CsvRowError('The duration is missing');
  return defaultDurationMin;
}

function askForCategory(context: RowContext): JournalEntry['category'] {
  context.onQuestion({ option: 'defaultCategory' });
  return context.options.defaultCategory ?? DEFAULT_CATEGORY;
}

/** The second session of a day often has no date, as when its date cells were merged. */
function fillMissingDate(cells: Cell[], { dateTextAbove }: CsvRow, context: RowContext): Cell[] {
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

/** "N/A" is no partner, except in an export, which has a UTC offset and is restored as typed. */
function readPartner(cells: Cell[]): string {
  const isExported = findCell(cells, 'utcOffset') !== undefined;
  return filterCells(cells, 'partner')
    .map(({ text }) => text)
    .filter((text) => isExported || !isPlaceholder(text))
    .join(', ');
}

/** Appends each cell that has no field of its own as "Header: text", so that none is lost. */
function buildNotes(cells: Cell[], unusedCells: Cell[]): string {
  const extraLines = cells
    .filter((cell) => cell.column.role === 'unknown' || unusedCells.includes(cell))
    .map(({ column, text }) => (column.header ? `${column.header}: ${text}` : text));
  return [...filterCells(cells, 'notes').map(({ text }) => text), ...extraLines].join('\n');
}

function validateFormValues(values: EntryFormValues): ValidEntryFormValues {
  const result = entryFormSchema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message }) => (MESSAGE_PREFIXES[String(path[0])] ?? '') + message,
  );
  throw new CsvRowError([...new Set(messages)].join('. '));
}

function convertSession(
  id: string,
  cells: Cell[],
  columns: Column[],
  context: RowContext,
): JournalEntry {
  const labels = readSessionLabels(cells);
  const { day, time, utcOffset, ...timing } = readSessionTiming(cells, context);

  // A calendar-style log has a row for every day, trained or not. One empty cell proves nothing.
  const hasOnlyDate =
    !timing.hasTime &&
    timing.durationMin === null &&
    countKnownColumns(cells.map(({ column }) => column)) === 1;
  if (hasOnlyDate && countKnownColumns(columns) > 2) {
    throw new CsvRowError('It has a date but no session');
  }

  const { techniques, unusedCells } = readTechniques(cells);
  const values = validateFormValues({
    day,
    time,
    durationMin: String(timing.durationMin ?? askForDuration(context)),
    sessionType: labels.sessionType,
    category: labels.category ?? askForCategory(context),
    partner: readPartner(cells),
    notes: buildNotes(cells, [...labels.unusedCells, ...timing.unusedCells, ...unusedCells]),
    imageKey: null,
    rounds: [],
    eventName: '',
    medal: null,
    techniques,
  });
  const writtenStartedAt = utcOffset ? `${day}T${time}:00${utcOffset}` : undefined;
  return convertFormValuesToEntry(id, values, writtenStartedAt);
}

/** Converts a row under the rules of the entry form, or throws a `CsvRowError`. */
export function convertRow(row: CsvRow, table: CsvTable, context: RowContext): JournalEntry[] {
  const writtenCells = convertCheckboxCells(listCells(row, table), table.columns);
  const cells = fillMissingDate(writtenCells, row, context);
  return splitIntoSessions(cells).map((sessionCells, index) =>
    convertSession(`row-${row.rowNumber}-${index}`, sessionCells, table.columns, context),
  );
}
