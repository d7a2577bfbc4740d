import Papa from 'papaparse';

import type { ColumnRole } from '@/constants/csv';

import { formatNumber } from '../numberFormat';
import { unescapeFormula } from './cellText';
import { type Column, findColumnIndex, identifyColumns } from './columns';
import { CsvFileError } from './csvErrors';
import { joinDateParts, splitDateCell } from './dateCell';
import { ENCODING_MESSAGE } from './readCsvText';

const MAX_ROW_COUNT = 150_000;
// Includes empty rows. Excel can write this many.
const MAX_ROW_NUMBER = 1_048_576;
const MAX_COLUMN_COUNT = 500;
const MAX_CELL_COUNT = 1_500_000;
const MAX_HEADER_LENGTH = 500;
// In characters. A chunk without a complete row is refused, which bounds the memory of one row.
const CHUNK_LENGTH = 250_000;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];
// The roles that `countKnownColumns` omits, because they fill no field of a session.
const UNCOUNTED_ROLES: ColumnRole[] = ['unknown', 'ignored', 'month', 'year', 'belt', 'stripes'];

export interface CsvRow {
  /** 1-based, including title and empty rows. */
  rowNumber: number;
  cellTexts: string[];
}

export interface CsvTable {
  columns: Column[];
  headerRowNumber: number;
  /** Every row except the header, titles and empty rows. */
  rows: CsvRow[];
}

interface Header {
  delimiter: string;
  newline: '\r' | '\n';
  rowNumber: number;
  columns: Column[];
}

/** papaparse reads `60, "Sam, Ana"` as three cells. A doubled quote is cell content and stays. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
}

function cleanCell(rawText: string): string {
  return rawText === ' ""' ? '' : unescapeFormula(rawText.trim());
}

/** Returns the date cell of a row, joined with its month and year cells. */
export function getDateText(cellTexts: string[], columns: Column[]): string {
  const getText = (role: ColumnRole): string => cellTexts[findColumnIndex(columns, role)] ?? '';
  return joinDateParts(getText('date'), getText('month'), getText('year'));
}

function hasDate(cellTexts: string[], columns: Column[]): boolean {
  return splitDateCell(getDateText(cellTexts, columns)) !== null;
}

export function countKnownColumns(columns: Column[]): number {
  return columns.filter(({ role }) => !UNCOUNTED_ROLES.includes(role)).length;
}

/** Returns the columns if `cellTexts` is a header: it names a date column and holds no date. */
function readHeaderRow(cellTexts: string[]): Column[] | null {
  const headers = cellTexts.slice(0, MAX_COLUMN_COUNT).map((text) => text.trim());
  const columns = identifyColumns(headers);
  return findColumnIndex(columns, 'date') === -1 || headers.some(splitDateCell) ? null : columns;
}

/** Throws a `CsvFileError` if `cellTexts` is a header that differs from `columns`. */
export function rejectSecondHeader({ rowNumber, cellTexts }: CsvRow, columns: Column[]): void {
  const otherColumns = cellTexts.some((text) => /\d/.test(text)) ? null : readHeaderRow(cellTexts);
  if (!otherColumns || countKnownColumns(otherColumns) < 2) return;
  if (otherColumns.some(({ header }, index) => header !== (columns[index]?.header ?? ''))) {
    throw new CsvFileError(
      `Row ${rowNumber} starts a second table with other columns. Save each table as its own file.`,
    );
  }
}

function listHeaderCandidates(text: string, delimiter: string): Header[] {
  const { data, meta } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
    delimiter,
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  // Splitting at LF also reads CRLF and a mix of both, because cells are trimmed.
  const newline = meta.linebreak === '\r' ? '\r' : '\n';
  const candidates: Header[] = [];
  for (const [index, cellTexts] of data.entries()) {
    if (candidates.some(({ columns }) => hasDate(cellTexts, columns))) break;
    const columns = readHeaderRow(cellTexts);
    if (columns) candidates.push({ delimiter, newline, rowNumber: index + 1, columns });
  }
  return candidates;
}

/** Tries each of `DELIMITERS`, since papaparse's detection fails on titles and decimal commas. */
function findHeader(text: string): Header {
  const [header] = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter)).sort(
    (first, second) =>
      countKnownColumns(second.columns) - countKnownColumns(first.columns) ||
      second.rowNumber - first.rowNumber ||
      second.columns.length - first.columns.length,
  );
  if (!header) {
    throw new CsvFileError(
      'No Date column was found. Add a first row that names the columns, such as Date, Category and Minutes.',
    );
  }
  return header;
}

/** Throws a `CsvFileError` if `count` exceeds `limit`. */
export function checkLimit(count: number, limit: number, noun: string): void {
  if (count <= limit) return;
  throw new CsvFileError(
    `This file has more than ${formatNumber(limit)} ${noun}. Split it and import each part.`,
  );
}

function createRowError(rowNumber: number, problem: string): CsvFileError {
  return new CsvFileError(`Row ${rowNumber} ${problem}. Correct it and choose the file again.`);
}

/** Splits `text` into its columns and rows, or throws a `CsvFileError`. */
export function readCsvTable(text: string): CsvTable {
  if (text.trim() === '') throw new CsvFileError('This file is empty.');
  // UTF-16 without a byte order mark can be valid UTF-8.
  if (text.slice(0, 2).includes('\u0000')) throw new CsvFileError(ENCODING_MESSAGE);

  const { delimiter, newline, columns, rowNumber: headerRowNumber } = findHeader(text);
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let cellCount = 0;

  function addRow(rawTexts: string[]): void {
    rowNumber += 1;
    if (rawTexts.slice(MAX_COLUMN_COUNT).some(cleanCell)) {
      throw createRowError(rowNumber, `has more than ${MAX_COLUMN_COUNT} columns`);
    }
    const isHeader = rowNumber === headerRowNumber;
    if (isHeader && rawTexts.some(({ length }) => length > MAX_HEADER_LENGTH)) {
      throw createRowError(rowNumber, `has a column name of over ${MAX_HEADER_LENGTH} characters`);
    }
    const cellTexts = rawTexts.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
    const isTitleOrHeader = rowNumber <= headerRowNumber && !hasDate(cellTexts, columns);
    if (cellTexts.some(Boolean) && !isTitleOrHeader) {
      rows.push({ rowNumber, cellTexts });
      cellCount += cellTexts.length;
    }
    checkLimit(cellCount, MAX_CELL_COUNT, 'cells');
    checkLimit(rows.length, MAX_ROW_COUNT, 'rows');
    checkLimit(rowNumber, MAX_ROW_NUMBER, 'lines');
  }

  const config = {
    delimiter,
    newline,
    chunkSize: CHUNK_LENGTH,
    chunk({ data, errors }: Papa.ParseResult<string[]>): void {
      if (data.length === 0) {
        throw createRowError(rowNumber + 1, 'is too long, or has a stray quotation mark (")');
      }
      for (const [index, rawTexts] of data.entries()) {
        // An unmatched quotation mark joins the following rows into one cell.
        if (errors[0]?.row === index) {
          throw createRowError(rowNumber + 1, 'has a stray quotation mark (")');
        }
        addRow(rawTexts);
      }
    },
  };
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), config);

  if (rows.length === 0) throw new CsvFileError('This file has column names but no sessions.');
  return { columns, headerRowNumber, rows };
}
