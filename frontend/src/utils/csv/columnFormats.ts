import { splitIntoChunks } from '../arrays';
import { type Column, findColumnIndex } from './columns';
import type { RowContext } from './csvOptions';
import type { CsvTable } from './csvTable';
import { type DateCell, inferDateOrders, splitDateCell } from './dateCell';
import { inferDurationUnit, isLikelyDuration } from './durationCell';
import { splitTimeCell } from './timeCell';

export const ROWS_PER_STEP = 100;
const TIME_COLUMN_SAMPLE_SIZE = 200;

type ColumnFormats = Pick<RowContext, 'dateOrders' | 'hasOnlyMidnightTimes' | 'inferredUnit'>;

function listColumnTexts({ rows }: CsvTable, columnIndex: number): string[] {
  return rows.map(({ cellTexts }) => cellTexts[columnIndex] ?? '').filter(Boolean);
}

function isAtMidnight(dateCell: DateCell): boolean {
  const { startMin, endMin, remainder } = splitTimeCell(dateCell.remainder);
  return startMin === 0 && endMin === null && remainder === '';
}

/** In a log without another source of durations, "Time" may mean how long instead of when. */
export function resolveTimeColumn(table: CsvTable): Column[] {
  const { columns } = table;
  if (columns.some(({ role }) => role === 'duration' || role === 'endTime')) return columns;
  return columns.map((column, index) => {
    if (!/^(?:(?:session|training|class|workout).?)?time\b/i.test(column.header)) return column;
    const texts = listColumnTexts(table, index).slice(0, TIME_COLUMN_SAMPLE_SIZE);
    const holdsDurations = texts.filter(isLikelyDuration).length > texts.length / 2;
    return holdsDurations ? { ...column, role: 'duration' } : column;
  });
}

/** Infers what no single cell shows. Yields a progress of 0 after every few rows. */
export function* inferColumnFormats(table: CsvTable): Generator<number, ColumnFormats> {
  const dateTexts = new Set(listColumnTexts(table, findColumnIndex(table.columns, 'date')));
  const dateCells: DateCell[] = [];
  for (const texts of splitIntoChunks([...dateTexts], ROWS_PER_STEP)) {
    dateCells.push(...texts.map(splitDateCell).filter((dateCell) => dateCell !== null));
    yield 0;
  }
  return {
    dateOrders: inferDateOrders(dateCells),
    hasOnlyMidnightTimes: dateCells.every(isAtMidnight),
    inferredUnit: inferDurationUnit(
      table.columns.flatMap(({ role, unit }, index) =>
        role === 'duration' && !unit ? listColumnTexts(table, index) : [],
      ),
    ),
  };
}
