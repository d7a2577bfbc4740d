import { chunk } from 'es-toolkit/array/chunk';

import { type Column, findColumnIndex } from './columns';
import type { RowContext } from './csvOptions';
import { type CsvTable, hasDate } from './csvTable';
import { type DateCell, inferDateOrders, splitDateCell } from './dateCell';
import { inferDurationUnit, isLikelyDuration } from './durationCell';
import { splitTimeCell } from './timeCell';

export const ROWS_PER_STEP = 100;
const SAMPLE_SIZE = 200;
const TIME_HEADER_PATTERN = /^(?:(?:session|training|class|workout).?)?time(?: \(h?h:mm\))?$/i;

type ColumnFormats = Pick<RowContext, 'dateOrders' | 'hasOnlyMidnightTimes' | 'inferredUnit'>;

function listColumnTexts({ rows }: CsvTable, columnIndex: number): string[] {
  return rows.map(({ cellTexts }) => cellTexts[columnIndex] ?? '').filter(Boolean);
}

function isAtMidnight(dateCell: DateCell): boolean {
  const { startMin, endMin, remainder } = splitTimeCell(dateCell.remainder);
  return startMin === 0 && endMin === null && remainder === '';
}

function hasTimeOfDay(dateText: string): boolean {
  return Boolean(splitTimeCell(splitDateCell(dateText)?.remainder ?? '').startMin);
}

function isDurationRatherThanCount(text: string): boolean {
  return text.length > 1 && isLikelyDuration(text);
}

function isTrueOfMostCells(
  table: CsvTable,
  columnIndex: number,
  predicate: (text: string) => boolean,
): boolean {
  const texts = listColumnTexts(table, columnIndex).slice(0, SAMPLE_SIZE);
  return texts.filter(predicate).length > texts.length / 2;
}

/** A column named "Time" may say how long a session was instead of when it started. */
function resolveTimeColumn(table: CsvTable): Column[] {
  const { columns } = table;
  const hasOtherDuration = columns.some(({ role }) => role === 'duration' || role === 'endTime');
  return columns.map((column, index) => {
    const holdsDurations =
      TIME_HEADER_PATTERN.test(column.header) && isTrueOfMostCells(table, index, isLikelyDuration);
    if (!holdsDurations) return column;
    if (!hasOtherDuration) return { ...column, role: 'duration' };
    const hasOtherStart = isTrueOfMostCells(table, findColumnIndex(columns, 'date'), hasTimeOfDay);
    return hasOtherStart ? { ...column, role: 'unknown' } : column;
  });
}

/** Without another duration, columns such as "Gi hours" or a "Gi" with 1.5 in it hold durations. */
function resolveCategoryColumns(table: CsvTable): Column[] {
  const { columns } = table;
  const hasOtherDuration = columns.some(
    ({ role, header }) => role === 'endTime' || (role === 'duration' && !/^total/i.test(header)),
  );
  if (hasOtherDuration || findColumnIndex(columns, 'checkbox') === -1) return columns;

  // The total below a column of check marks is a number, but no duration.
  const datedRows = table.rows.filter(({ cellTexts }) => hasDate(cellTexts, columns));
  const listTexts = (index: number): string[] =>
    listColumnTexts({ ...table, rows: datedRows }, index);
  const hasUnitHeader = columns.some(({ role, unit }) => role === 'checkbox' && unit);
  const hasDurationCell = columns.some(
    ({ role }, index) => role === 'checkbox' && listTexts(index).some(isDurationRatherThanCount),
  );
  if (!hasUnitHeader && !hasDurationCell) return columns;

  const holdsDurations = ({ unit }: Column, index: number): boolean =>
    hasUnitHeader ? unit !== undefined : listTexts(index).some(isLikelyDuration);
  return columns.map((column, index) => {
    if (column.role === 'checkbox' && holdsDurations(column, index)) {
      return { ...column, role: 'categoryDuration' };
    }
    return column.role === 'duration' ? { ...column, role: 'unknown' } : column;
  });
}

/** Corrects the roles that a header alone does not decide. */
export function resolveColumns(table: CsvTable): Column[] {
  return resolveCategoryColumns({ ...table, columns: resolveTimeColumn(table) });
}

/** Infers what no single cell shows. Yields a progress of 0 after every few rows. */
export function* inferColumnFormats(table: CsvTable): Generator<number, ColumnFormats> {
  const dateTexts = new Set(listColumnTexts(table, findColumnIndex(table.columns, 'date')));
  const dateCells: DateCell[] = [];
  for (const texts of chunk([...dateTexts], ROWS_PER_STEP)) {
    dateCells.push(...texts.map(splitDateCell).filter((dateCell) => dateCell !== null));
    yield 0;
  }
  return {
    dateOrders: inferDateOrders(dateCells),
    hasOnlyMidnightTimes: dateCells.every(isAtMidnight),
    inferredUnit: inferDurationUnit(
      table.columns.flatMap(({ role, unit }, index) =>
        (role === 'duration' || role === 'categoryDuration') && !unit
          ? listColumnTexts(table, index)
          : [],
      ),
    ),
  };
}
