import { isPlaceholder, normalizeCell } from './cellText';
import { type Column, type ColumnRole, findColumnIndex } from './columns';
import type { CsvOptions, RowContext } from './csvOptions';
import { type CsvTable, getDateText } from './csvTable';
import { type DateCell, inferDateOrders, splitDateCell } from './dateCell';
import { inferDurationUnit, isLikelyDuration } from './durationCell';
import { hasExportColumns } from './formatJournalCsv';
import { mixesSports } from './sports';
import { mapInSteps } from './steps';
import { splitTimeCell, type TimeCell } from './timeCell';

const SAMPLE_SIZE = 200;
const TIME_HEADER_PATTERN = /^(?:(?:session|training|class|workout).?)?time(?: \(h?h:mm\))?$/i;
const FLAG_PATTERN = /^(?:[xyn]|yes|no|true|false|[✓✔✅☑☐❌]\ufe0f?)$/;
// Includes coordinates, timestamps and measurements.
const NUMBER_PATTERN = /^(?:utc)?[-+\d.,:;%°'"()[\]/$€£ etz]+(?:bpm|k?cal|kj|k?m|mi|kg|lbs?)?$/;
const DURATION_ROLES: ColumnRole[] = ['duration', 'categoryDuration'];
const MULTI_COLUMN_ROLES: ColumnRole[] = [
  'title',
  'checkbox',
  'categoryDuration',
  'status',
  'partner',
  'techniques',
  'landed',
  'conceded',
  'notes',
  'unknown',
];

type ColumnFormats = Pick<
  RowContext,
  'dateOrders' | 'promotionDateOrders' | 'uses24HourClock' | 'hasOnlyMidnightTimes' | 'inferredUnit'
>;

function listTexts({ columns, rows }: CsvTable, predicate: (column: Column) => boolean): string[] {
  return columns.flatMap((column, index) =>
    predicate(column) ? rows.map(({ cellTexts }) => cellTexts[index] ?? '').filter(Boolean) : [],
  );
}

function listSampleTexts({ rows }: CsvTable, columnIndex: number): string[] {
  return rows
    .map(({ cellTexts }) => cellTexts[columnIndex] ?? '')
    .filter(Boolean)
    .slice(0, SAMPLE_SIZE);
}

function isTrueOfMost(texts: string[], predicate: (text: string) => boolean): boolean {
  const values = texts.filter((text) => !isPlaceholder(text));
  return values.filter(predicate).length > values.length / 2;
}

function isNumberOrFlag(cellText: string): boolean {
  const text = normalizeCell(cellText);
  return FLAG_PATTERN.test(text) || (/\d/.test(text) && NUMBER_PATTERN.test(text));
}

function readTime(text: string): TimeCell {
  return splitTimeCell(splitDateCell(text)?.remainder ?? normalizeCell(text));
}

/** Corrects the role from the header of `column` where the column's values contradict it. */
function inferRole({ header, role, unit }: Column, index: number, table: CsvTable): ColumnRole {
  const { columns } = table;
  if (role === 'unknown' || role === 'eventName') {
    const texts = listSampleTexts(table, index);
    if (!isTrueOfMost(texts, (text) => !isNumberOrFlag(text))) return 'ignored';
    return mixesSports(texts) ? 'title' : role;
  }
  if (role === 'checkbox' && unit) return 'categoryDuration';

  // A column named "Time" may say how long a session was instead of when it started.
  if (!TIME_HEADER_PATTERN.test(header)) return role;
  if (!isTrueOfMost(listSampleTexts(table, index), isLikelyDuration)) return role;
  if (!columns.some((other) => other.role === 'duration' || other.role === 'endTime')) {
    return 'duration';
  }
  const dateTexts = listSampleTexts(table, findColumnIndex(columns, 'date'));
  return isTrueOfMost(dateTexts, (text) => Boolean(readTime(text).startMin)) ? 'ignored' : role;
}

/** Returns the final columns. A role in `columnRoles` is taken from the column that had it. */
export function resolveColumns(table: CsvTable, { columnRoles = {} }: CsvOptions): Column[] {
  const takenRoles = Object.values(columnRoles).filter(
    (role) => !MULTI_COLUMN_ROLES.includes(role),
  );
  const isExport = hasExportColumns(table.columns);
  return table.columns.map((column, index) => {
    const inferredRole =
      isExport && column.role !== 'unknown' ? column.role : inferRole(column, index, table);
    return {
      ...column,
      role: columnRoles[index] ?? (takenRoles.includes(inferredRole) ? 'ignored' : inferredRole),
      sampleText: table.rows.find(({ cellTexts }) => cellTexts[index])?.cellTexts[index],
    };
  });
}

function* splitDistinctDates(texts: string[]): Generator<number, DateCell[]> {
  const dateCells = yield* mapInSteps([...new Set(texts)], splitDateCell);
  return dateCells.filter((dateCell) => dateCell !== null);
}

/** Infers the date, clock and duration formats from every row of `table`. */
export function* inferColumnFormats(table: CsvTable): Generator<number, ColumnFormats> {
  const { columns, rows } = table;
  const dateCells = yield* splitDistinctDates(
    rows.map((row) => getDateText(row.cellTexts, columns)),
  );
  const promotionCells = yield* splitDistinctDates(
    listTexts(table, ({ role }) => role === 'promotionDate'),
  );
  const dateTimes = yield* mapInSteps(
    [...new Set(dateCells.map(({ remainder }) => remainder))],
    splitTimeCell,
  );
  const startTexts = listTexts(table, ({ role }) => role === 'startTime');
  const startTimes = yield* mapInSteps([...new Set(startTexts)], readTime);
  const dateOrders = inferDateOrders(dateCells);
  return {
    dateOrders,
    promotionDateOrders:
      promotionCells.length > 0 ? inferDateOrders([...dateCells, ...promotionCells]) : dateOrders,
    uses24HourClock: (startTimes.length > 0 ? startTimes : dateTimes).some(
      ({ isStart24Hour }) => isStart24Hour,
    ),
    hasOnlyMidnightTimes: dateTimes.every(
      ({ startMin, endMin, remainder }) => startMin === 0 && endMin === null && remainder === '',
    ),
    inferredUnit: inferDurationUnit(
      listTexts(table, ({ role, unit }) => DURATION_ROLES.includes(role) && !unit),
    ),
  };
}
