/** The gap lets a move write one row, so it cannot overwrite another device's edits of others. */
export const SORT_INDEX_GAP = 2 ** 20;
// Far smaller than `SORT_INDEX_GAP`, so that respacing updates only the nearest rows.
const RESPACING_STEP = 2 ** 10;

interface SortableRow {
  id: string;
  sortIndex: number;
}

export interface Move {
  id: string;
  /** The row that precedes the moved one afterwards. Null moves it to the start. */
  previousId: string | null;
}

/** Returns the move that puts the row with `id` at `targetIndex` of `rows`. */
export function buildMove(rows: { id: string }[], id: string, targetIndex: number): Move {
  const otherRows = rows.filter((row) => row.id !== id);
  return { id, previousId: otherRows[targetIndex - 1]?.id ?? null };
}

/** Returns the rows whose `sortIndex` must change for `move`. `rows` is in ascending order. */
export function calculateMoveUpdates<Row extends SortableRow>(rows: Row[], move: Move): Row[] {
  const movedRow = rows.find(({ id }) => id === move.id);
  if (!movedRow) return [];
  const otherRows = rows.filter((row) => row !== movedRow);
  const insertionIndex = otherRows.findIndex(({ id }) => id === move.previousId) + 1;
  const lowerBound = otherRows[insertionIndex - 1]?.sortIndex;
  const upperBound = otherRows[insertionIndex]?.sortIndex;

  if (lowerBound === undefined) {
    return [{ ...movedRow, sortIndex: (upperBound ?? 0) - SORT_INDEX_GAP }];
  }
  if (upperBound === undefined) return [{ ...movedRow, sortIndex: lowerBound + SORT_INDEX_GAP }];
  if (upperBound - lowerBound > 1) {
    return [{ ...movedRow, sortIndex: Math.floor((lowerBound + upperBound) / 2) }];
  }

  let sortIndex = lowerBound + RESPACING_STEP;
  const updatedRows = [{ ...movedRow, sortIndex }];
  for (const row of otherRows.slice(insertionIndex)) {
    if (row.sortIndex > sortIndex) break;
    sortIndex += RESPACING_STEP;
    updatedRows.push({ ...row, sortIndex });
  }
  return updatedRows;
}
