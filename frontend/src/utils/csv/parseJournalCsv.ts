import { chunk } from 'es-toolkit/array/chunk';

import { inferColumnFormats, resolveColumns, ROWS_PER_STEP } from './columnFormats';
import type { Column } from './columns';
import { convertRow } from './convertRow';
import { CsvFileError, CsvRowError } from './csvErrors';
import type { CsvOptions, CsvQuestion, RowContext } from './csvOptions';
import { countKnownColumns, type CsvRow, readCsvTable, readHeaderRow } from './csvTable';
import type { JournalEntry } from '../journal/journalEntry';

const MAX_EXCERPT_LENGTH = 120;
// The order in which a row raises them, so that an answer adds questions only below itself.
const QUESTION_ORDER = [
  'missingDate',
  'dateOrder',
  'durationUnit',
  'defaultDurationMin',
  'defaultCategory',
] as const;

export interface SkippedRow {
  rowNumber: number;
  reason: string;
  /** The start of the row's content. */
  excerpt: string;
}

/** A question as the first row raised it, with the number of rows that depend on the answer. */
export type CountedQuestion = CsvQuestion & { rowCount: number };

export interface ParsedJournalCsv {
  /** In file order. An id is unique within the file only; saving assigns the final one. */
  entries: JournalEntry[];
  /** Includes the rows that depend on an unanswered question. */
  skippedRows: SkippedRow[];
  questions: CountedQuestion[];
  columns: Column[];
  /** Why the whole file is refused. The lists are then empty. */
  fileError: string | null;
}

function countQuestions(rowQuestions: CsvQuestion[]): CountedQuestion[] {
  return QUESTION_ORDER.flatMap((option) => {
    const questions = rowQuestions.filter((question) => question.option === option);
    return questions[0] ? [{ ...questions[0], rowCount: questions.length }] : [];
  });
}

/** Rows below a different header would otherwise be read with the first header's units. */
function rejectSecondTable({ rowNumber, cellTexts }: CsvRow, columns: Column[]): void {
  const otherColumns = cellTexts.some((text) => /\d/.test(text)) ? null : readHeaderRow(cellTexts);
  if (!otherColumns || countKnownColumns(otherColumns) < 2) return;
  if (otherColumns.some(({ header }, index) => header !== (columns[index]?.header ?? ''))) {
    throw new CsvFileError(
      `Row ${rowNumber} starts a second table with other columns. Save each table as its own file.`,
    );
  }
}

function* convertText(text: string, options: CsvOptions): Generator<number, ParsedJournalCsv> {
  const table = readCsvTable(text);
  table.columns = resolveColumns(table);
  yield 0;

  const entries: JournalEntry[] = [];
  const skippedRows: SkippedRow[] = [];
  const rowQuestions: CsvQuestion[] = [];
  const context: RowContext = {
    ...(yield* inferColumnFormats(table)),
    options,
    onQuestion: (question) => rowQuestions.push(question),
  };

  let convertedRowCount = 0;
  for (const rows of chunk(table.rows, ROWS_PER_STEP)) {
    for (const row of rows) {
      try {
        entries.push(...convertRow(row, table, context));
      } catch (error) {
        if (!(error instanceof CsvRowError)) throw error;
        rejectSecondTable(row, table.columns);
        const excerpt = row.cellTexts.filter(Boolean).join(' · ').slice(0, MAX_EXCERPT_LENGTH);
        skippedRows.push({ rowNumber: row.rowNumber, reason: error.message, excerpt });
      }
    }
    convertedRowCount += rows.length;
    yield convertedRowCount / table.rows.length;
  }

  const questions = countQuestions(rowQuestions);
  return { entries, skippedRows, questions, columns: table.columns, fileError: null };
}

/** `parseJournalCsv` in short steps, between which a screen can draw. Yields progress, 0 to 1. */
export function* parseJournalCsvInSteps(
  text: string,
  options: CsvOptions,
): Generator<number, ParsedJournalCsv> {
  try {
    return yield* convertText(text, options);
  } catch (error) {
    if (!(error instanceof CsvFileError)) throw error;
    return { entries: [], skippedRows: [], questions: [], columns: [], fileError: error.message };
  }
}

/** Reads a training log. Every row below the header becomes entries or a skipped row. */
export function parseJournalCsv(text: string, options: CsvOptions = {}): ParsedJournalCsv {
  const steps = parseJournalCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
