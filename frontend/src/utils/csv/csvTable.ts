import Papa from 'papaparse';

import { formatNumber } from '../numberFormat';
import { unescapeFormula } from './cellText';
import { type Column, findColumnIndex, identifyColumns } from './columns';
import { CsvFileError } from './csvErrors';
import { splitDateCell } from './dateCell';
import { ENCODING_MESSAGE } from './readCsvText';

const MAX_ROW_COUNT = 50_000;
// A spreadsheet can write every row of its sheet, used or not.
const MAX_ROW_NUMBER = 1_048_576;
const MAX_COLUMN_COUNT = 500;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];
// Fast mode splits the whole text into lines before a row limit can stop it.
const PARSER_CONFIG = { fastMode: false };

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting title and empty rows. */
  rowNumber: number;
  cellTexts: string[];
  /** The nearest filled date cell above. Empty if an empty row lies in between. */
  dateTextAbove: string;
}

export interface CsvTable {
  columns: Column[];
  delimiter: string;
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

/** Lets papaparse see the quotes in `60, "Sam, Ana"`. Inside a cell, a quotation mark is doubled. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
}

function cleanCell(rawText: string): string {
  return rawText === ' ""' ? '' : unescapeFormula(rawText.trim());
}

export function hasDate(cellTexts: string[], columns: Column[]): boolean {
  return splitDateCell(cellTexts[findColumnIndex(columns, 'date')] ?? '') !== null;
}

export function countKnownColumns(columns: Column[]): number {
  return columns.filter(({ role }) => role !== 'unknown').length;
}

/** Returns the columns if `cellTexts` is a header: it names a date column and holds no date. */
export function readHeaderRow(cellTexts: string[]): Column[] | null {
  const headers = cellTexts.slice(0, MAX_COLUMN_COUNT).map((text) => text.trim());
  const columns = identifyColumns(headers);
  return findColumnIndex(columns, 'date') === -1 || headers.some(splitDateCell) ? null : columns;
}

function listHeaderCandidates(text: string, delimiter: string): Header[] {
  const { data, meta } = Papa.parse<string[]>(text, {
    ...PARSER_CONFIG,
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

/** The header decides the delimiter: titles and decimal commas mislead papaparse's own guess. */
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

/** Splits `text` into its columns and rows, or throws a `CsvFileError`. */
export function readCsvTable(text: string): CsvTable {
  if (text.trim() === '') throw new CsvFileError('This file is empty.');
  // UTF-16 without a byte order mark can be valid UTF-8.
  if (text.slice(0, 2).includes('\u0000')) throw new CsvFileError(ENCODING_MESSAGE);

  const { delimiter, newline, columns, rowNumber: headerRowNumber } = findHeader(text);
  const rows: CsvRow[] = [];
  const dateIndex = findColumnIndex(columns, 'date');
  let rowNumber = 0;
  let dateTextAbove = '';

  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    ...PARSER_CONFIG,
    delimiter,
    newline,
    step({ data, errors }) {
      rowNumber += 1;
      // An unmatched quotation mark joins the following rows into one cell.
      if (errors.length > 0) {
        throw new CsvFileError(
          `Row ${rowNumber} has a stray quotation mark ("). Remove it and choose the file again.`,
        );
      }
      const cellTexts = data.map(cleanCell);
      const isTitleOrHeader = rowNumber <= headerRowNumber && !hasDate(cellTexts, columns);
      const isEmpty = !cellTexts.some(Boolean);
      if (!isEmpty && !isTitleOrHeader) rows.push({ rowNumber, cellTexts, dateTextAbove });
      dateTextAbove = isEmpty ? '' : cellTexts[dateIndex] || dateTextAbove;
      if (rows.length > MAX_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) {
        throw new CsvFileError(
          `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it and import each part.`,
        );
      }
    },
  });

  if (rows.length === 0) throw new CsvFileError('This file has column names but no sessions.');
  return { columns, delimiter, headerRowNumber, rows };
}
