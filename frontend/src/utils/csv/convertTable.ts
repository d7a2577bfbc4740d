import { orderBy } from 'es-toolkit/array/orderBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Column } from './columns';
import { convertRow, listCells } from './convertRow';
import { CsvFileError, CsvRowError, quoteCell } from './csvErrors';
import type { RowContext } from './csvOptions';
import {
  countKnownColumns,
  createSizeError,
  type CsvRow,
  type CsvTable,
  getDateText,
  readHeaderRow,
} from './csvTable';
import { createPartGrouper, type CsvSession, mergeParts } from './mergeSessions';
import {
  type CsvPromotion,
  isOnlyPromotion,
  readPromotion,
  selectFirstPromotions,
} from './promotions';
import { identifySports, type Sport } from './sports';
import { mapInSteps } from './steps';

const MAX_SESSION_COUNT = 50_000;
// Notes repeat the headers of unknown columns, so they can be much longer than the file.
const MAX_TOTAL_NOTES_LENGTH = 30_000_000;
const MAX_EXCERPT_LENGTH = 120;

export interface SkippedRow {
  rowNumber: number;
  reason: string;
  /** The start of the row's content. */
  excerpt: string;
}

export interface ConvertedTable {
  /** In file order. */
  sessions: CsvSession[];
  /** One for each rank, oldest first. */
  promotions: CsvPromotion[];
  /** Grappling first, then by frequency. Empty if the file names no other sport than grappling. */
  sports: Sport[];
  /** Includes the rows that depend on an unanswered question. */
  skippedRows: SkippedRow[];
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

/** Converts every row of `table`, or throws a `CsvFileError`. Yields progress, 0 to 1. */
export function* convertTable(
  table: CsvTable,
  context: RowContext,
): Generator<number, ConvertedTable> {
  const sportByRow = yield* identifySports(table, context.options);
  const { groups, addPart } = createPartGrouper();
  const promotions: CsvPromotion[] = [];
  const skipReasonByRow = new Map<CsvRow, string>();
  let previousRow = { rowNumber: 0, dateText: '' };
  let notesLength = 0;

  /** Returns the result of `convert`. If that throws a `CsvRowError`, it skips `rows` instead. */
  function convertOrSkip<Result>(rows: CsvRow[], convert: () => Result): Result | null {
    try {
      return convert();
    } catch (error) {
      if (!(error instanceof CsvRowError)) throw error;
      for (const row of rows) {
        rejectSecondTable(row, table.columns);
        skipReasonByRow.set(row, error.message);
      }
      return null;
    }
  }

  function readRow(row: CsvRow): void {
    // An empty row in between ends a day.
    const dateTextAbove = previousRow.rowNumber === row.rowNumber - 1 ? previousRow.dateText : '';
    const dateText = getDateText(row.cellTexts, table.columns) || dateTextAbove;
    previousRow = { rowNumber: row.rowNumber, dateText };

    const cells = listCells(row, table);
    const sport = sportByRow.get(row);
    if (sport?.isIncluded === false) throw new CsvRowError(`${quoteCell(sport.name)} isn’t ticked`);
    const hasSession = !isOnlyPromotion(cells);
    const promotion = convertOrSkip(hasSession ? [] : [row], () => readPromotion(cells, context));
    if (promotion) promotions.push(promotion);
    if (!hasSession) return;

    for (const part of convertRow({ row, cells, dateTextAbove }, table.columns, context)) {
      if (context.isExport) groups.push([part]);
      else addPart(part);
      notesLength += sumBy(part.noteLines, ({ length }) => length);
    }
    if (groups.length > MAX_SESSION_COUNT) throw createSizeError(MAX_SESSION_COUNT, 'sessions');
    if (notesLength > MAX_TOTAL_NOTES_LENGTH) {
      throw createSizeError(MAX_TOTAL_NOTES_LENGTH, 'characters of notes');
    }
  }

  yield* mapInSteps(table.rows, (row) => convertOrSkip([row], () => readRow(row)), {
    startProgress: 0,
    endProgress: 0.5,
  });
  const sessions = yield* mapInSteps(
    groups,
    (parts) =>
      convertOrSkip(
        parts.map(({ row }) => row),
        () => mergeParts(parts, context),
      ),
    { startProgress: 0.5, endProgress: 1 },
  );
  return {
    sessions: sessions.filter((session) => session !== null),
    promotions: selectFirstPromotions(promotions),
    sports: orderBy([...new Set(sportByRow.values())], ['isGrappling', 'rowCount'], ['desc']),
    skippedRows: Array.from(skipReasonByRow, ([{ rowNumber, cellTexts }, reason]) => ({
      rowNumber,
      reason,
      excerpt: cellTexts.filter(Boolean).join(' · ').slice(0, MAX_EXCERPT_LENGTH),
    })).sort((first, second) => first.rowNumber - second.rowNumber),
  };
}
