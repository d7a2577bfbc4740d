import { compact } from 'es-toolkit/array/compact';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { convertRow, listCells } from './convertRow';
import { CsvRowError, quoteCell } from './csvErrors';
import type { RowContext } from './csvOptions';
import {
  checkLimit,
  type CsvRow,
  type CsvTable,
  getDateText,
  rejectSecondHeader,
} from './csvTable';
import { buildSession, type CsvSession, DraftMerger } from './mergeSessions';
import { type CsvPromotion, isOnlyPromotion, readPromotion } from './promotions';
import { listRowSports, type Sport } from './sports';
import { formatRank } from '../belt/ranks';
import { joinDetails } from '../text';

const MAX_SESSION_COUNT = 50_000;
// Rounds, techniques, partners and note lines take far more memory than their text in the file.
const MAX_DETAIL_COUNT = 500_000;
// Note lines repeat the headers of `unknown` columns, so they can be longer than the file.
const MAX_TOTAL_NOTES_LENGTH = 20_000_000;
const MAX_EXCERPT_LENGTH = 120;
const ROWS_PER_STEP = 200;

export interface SkippedRow {
  rowNumber: number;
  reason: string;
  /** The first `MAX_EXCERPT_LENGTH` characters of the row. */
  excerpt: string;
}

export interface ConvertedTable {
  /** In file order. */
  sessions: CsvSession[];
  /** The earliest promotion to each rank, oldest first. */
  promotions: CsvPromotion[];
  /** Grappling first, then by `rowCount`. Empty if the file has only grappling. */
  sports: Sport[];
  /** Includes the rows that depend on an unanswered question. */
  skippedRows: SkippedRow[];
}

/** Converts and empties `table.rows`, or throws a `CsvFileError`. Yields progress, 0 to 1. */
export function* convertTable(
  table: CsvTable,
  context: RowContext,
  promotionContext: RowContext,
): Generator<number, ConvertedTable> {
  const rowSports = listRowSports(table, context.options);
  const merger = new DraftMerger();
  const { drafts } = merger;
  const sessions: CsvSession[] = [];
  const promotions: (CsvPromotion | null)[] = [];
  const skippedRows: SkippedRow[] = [];
  let detailCount = 0;
  let notesLength = 0;

  /** Calls `convert`, and adds `rows` to `skippedRows` if it throws a `CsvRowError`. */
  function convertOrSkipRows(rows: CsvRow[], convert: () => void): void {
    try {
      convert();
    } catch (error) {
      if (!(error instanceof CsvRowError)) throw error;
      for (const row of rows) {
        rejectSecondHeader(row, table.columns);
        const excerpt = joinDetails(row.cellTexts).slice(0, MAX_EXCERPT_LENGTH);
        skippedRows.push({ rowNumber: row.rowNumber, reason: error.message, excerpt });
      }
    }
  }

  function readRow(row: CsvRow, sport: Sport | undefined, dateTextAbove: string): void {
    const cells = listCells(row, table, context);
    if (sport?.isIncluded === false) throw new CsvRowError(`${quoteCell(sport.name)} isn’t ticked`);
    const hasSession = !isOnlyPromotion(cells);
    // An invalid promotion does not skip the session in its row.
    convertOrSkipRows(hasSession ? [] : [row], () =>
      promotions.push(readPromotion(cells, promotionContext)),
    );
    if (!hasSession) return;

    for (const draft of convertRow({ row, cells, dateTextAbove }, table, context)) {
      const { rounds, techniques, partners, noteLines } = draft;
      detailCount += sumBy(rounds, (round) => 1 + round.techniques.length);
      detailCount += techniques.length + partners.length + noteLines.length;
      notesLength += sumBy(noteLines, ({ length }) => length);
      if (context.isExport) drafts.push(draft);
      else merger.addDraft(draft);
    }
    checkLimit(drafts.length, MAX_SESSION_COUNT, 'sessions');
    checkLimit(detailCount, MAX_DETAIL_COUNT, 'rounds, techniques, partners and notes');
    checkLimit(notesLength, MAX_TOTAL_NOTES_LENGTH, 'characters of notes');
  }

  let dateTextAbove = '';
  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / table.rows.length / 2;
    // A date does not carry over an empty row.
    if (table.rows[index - 1]?.rowNumber !== row.rowNumber - 1) dateTextAbove = '';
    convertOrSkipRows([row], () => readRow(row, rowSports[index], dateTextAbove));
    dateTextAbove = getDateText(row.cellTexts, table.columns) || dateTextAbove;
  }

  // From here only the drafts reference the rows, so each row is freed with its draft.
  table.rows.length = 0;
  const draftCount = drafts.length;
  for (const draft of merger.drainDrafts()) {
    if (drafts.length % ROWS_PER_STEP === 0) yield 1 - drafts.length / draftCount / 2;
    const rows = draft.rows.map(({ row }) => row);
    convertOrSkipRows(rows, () => sessions.push(buildSession(draft, context)));
  }
  return {
    sessions,
    promotions: uniqBy(sortBy(compact(promotions), ['date']), formatRank),
    sports: orderBy(compact([...new Set(rowSports)]), ['isGrappling', 'rowCount'], ['desc']),
    skippedRows: uniqBy(sortBy(skippedRows, ['rowNumber']), ({ rowNumber }) => rowNumber),
  };
}
