import { type Cell, type Column, filterCells, findCell } from './columns';
import { CsvRowError } from './csvErrors';
import { DEFAULT_CATEGORY, type RowContext } from './csvOptions';
import { countKnownColumns, type CsvRow, type CsvTable } from './csvTable';
import { readSessionLabels } from './sessionLabels';
import { readSessionTiming } from './sessionTiming';
import { parseTechniquesCell } from './techniquesCell';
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

/** An unquoted delimiter, as in 1,5 hours, moves every later cell into the next column. */
function hasShiftedCells(cellTexts: string[], columns: Column[]): boolean {
  if (cellTexts.length <= columns.length) return false;
  const hasSplitDuration = columns.some(
    ({ role }, index) =>
      role === 'duration' && /^\d,\d+$/.test(cellTexts.slice(index, index + 2).join()),
  );
  return hasSplitDuration || cellTexts.slice(columns.length).some(Boolean);
}

function listCells(
  { rowNumber, cellTexts }: CsvRow,
  { columns, headerRowNumber }: CsvTable,
): Cell[] {
  if (rowNumber < headerRowNumber) throw new CsvRowError('It is above the column names');
  if (hasShiftedCells(cellTexts, columns)) {
    throw new CsvRowError('It has more cells than there are column names');
  }
  if (cellTexts.some((text) => text.length > MAX_CELL_LENGTH)) {
    throw new CsvRowError('One of its cells is too long');
  }
  return columns
    .map((column, index) => ({ column, text: cellTexts[index] ?? '' }))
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

/** Converts a row under the rules of the entry form, or throws a `CsvRowError`. */
export function convertRow(row: CsvRow, table: CsvTable, context: RowContext): JournalEntry {
  const cells = listCells(row, table);
  const labels = readSessionLabels(cells);
  const { day, time, utcOffset, ...timing } = readSessionTiming(cells, context);

  // A calendar-style log has a row for every day, trained or not. One empty cell proves nothing.
  const hasOnlyDate =
    !timing.hasTime &&
    timing.durationMin === null &&
    countKnownColumns(cells.map(({ column }) => column)) === 1;
  if (hasOnlyDate && countKnownColumns(table.columns) > 2) {
    throw new CsvRowError('It has a date but no session');
  }

  const values = validateFormValues({
    day,
    time,
    durationMin: String(timing.durationMin ?? askForDuration(context)),
    sessionType: labels.sessionType,
    category: labels.category ?? askForCategory(context),
    partner: filterCells(cells, 'partner')
      .map(({ text }) => text)
      .join(', '),
    notes: buildNotes(cells, [...labels.unusedCells, ...timing.unusedCells]),
    imageKey: null,
    techniques: parseTechniquesCell(findCell(cells, 'techniques')?.text ?? ''),
  });
  const writtenStartedAt = utcOffset ? `${day}T${time}:00${utcOffset}` : undefined;
  return convertFormValuesToEntry(`row-${row.rowNumber}`, values, writtenStartedAt);
}
