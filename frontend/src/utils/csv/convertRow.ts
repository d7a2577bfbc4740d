import { type Cell, filterCells, findCell } from './columns';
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

function listCells({ rowNumber, cellTexts }: CsvRow, table: CsvTable): Cell[] {
  if (rowNumber < table.headerRowNumber) throw new CsvRowError('It is above the column names');
  return cellTexts
    .map((text, index) => {
      const column = table.columns[index];
      // An unquoted delimiter moves every later cell into another column.
      if (!column) throw new CsvRowError('It has more cells than there are column names');
      if (text.length > MAX_CELL_LENGTH) throw new CsvRowError('One of its cells is too long');
      return { column, text };
    })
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
