import { uniq } from 'es-toolkit/array/uniq';

import type { ColumnRole } from '@/constants/csv';

import { isFlag } from './categoryColumns';
import { isPlaceholder, normalizeCell } from './cellText';
import { type Column, findColumnIndex, LIST_ROLES } from './columns';
import type { CsvOptions, RowContext } from './csvOptions';
import type { CsvTable } from './csvTable';
import { inferDurationUnit } from './durationCell';
import { hasExportColumns } from './formatJournalCsv';
import { hasMixedSports } from './sports';
import { parseTimeCell } from './timeCell';

const SAMPLE_SIZE = 200;
// Matches a number, a coordinate, a timestamp, a measurement or a bare unit.
const METRIC_PATTERN =
  /^(?:utcz?)?(?:[-+\d.,:;%°'"()[\]/$€£ ]|\B[etz])*(?:bpm|k?cal|kj|k?m|min?|kg|lbs?)?$/;
// Matches the durations that are no plausible start time: "01:12:33", "90", "1.5" and "2h".
const ELAPSED_TIME_PATTERN =
  /^(?:0?[0-3]:\d\d:[\d.]+|[3-9]\d|1\d\d|\d[.,]\d|[0-3](?:[.,]\d+)? ?h.*|\d+ ?min\w*)$/;

type ClockFormats = Pick<RowContext, 'uses24HourClock' | 'hasOnlyMidnightTimes'>;

export function listColumnTexts({ rows }: CsvTable, columnIndex: number): string[] {
  const texts = rows.map(({ cellTexts }) => cellTexts[columnIndex] ?? '');
  return texts.filter((text) => text !== '' && !isPlaceholder(text));
}

function isTrueOfMost(texts: string[], predicate: (text: string) => boolean): boolean {
  return texts.map(normalizeCell).filter(predicate).length > texts.length / 2;
}

/** Returns the `role` from the header, unless the sampled `texts` contradict it. */
function inferRole({ header, role }: Column, texts: string[], columns: Column[]): ColumnRole {
  if ((role === 'unknown' || /^description$/i.test(header)) && hasMixedSports(texts))
    return 'title';
  if (role === 'unknown' || (role === 'eventName' && !hasExportColumns(columns))) {
    const isText = isTrueOfMost(texts, (text) => !isFlag(text) && !METRIC_PATTERN.test(text));
    return isText ? role : 'ignored';
  }
  const isPlainTime =
    role === 'startTime' && /^(\w+ing |session |class |workout )?time$/i.test(header);
  if (isPlainTime && isTrueOfMost(texts, (text) => ELAPSED_TIME_PATTERN.test(text))) {
    return findColumnIndex(columns, 'duration') === -1 ? 'duration' : 'ignored';
  }
  return role;
}

/** Applies `columnRoles` over the inferred roles. The column that had a reassigned role is ignored. */
export function resolveColumns(table: CsvTable, { columnRoles = {} }: CsvOptions): Column[] {
  const reassignedRoles = Object.values(columnRoles).filter((role) => !LIST_ROLES.includes(role));
  // Strava writes "Activity Date" in UTC, without an offset.
  const isStrava =
    table.columns[0]?.header === 'Activity ID' && table.columns[1]?.header === 'Activity Date';
  return table.columns.map((column, index) => {
    const texts = listColumnTexts(table, index).slice(0, SAMPLE_SIZE);
    const role = inferRole(column, texts, table.columns);
    return {
      header: column.header,
      role: columnRoles[index] ?? (reassignedRoles.includes(role) ? 'ignored' : role),
      unit: column.unit ?? inferDurationUnit(texts),
      isUtc: isStrava || /(utc|gmt)\)?$/i.test(column.header),
      sampleText: texts[0],
    };
  });
}

export function inferClockFormats(table: CsvTable): ClockFormats {
  const listDistinctTexts = (role: ColumnRole): string[] =>
    uniq(listColumnTexts(table, findColumnIndex(table.columns, role)));
  const dateTexts = listDistinctTexts('date').filter((text) => text.includes(':'));
  const startTexts = listDistinctTexts('startTime');
  const timeTexts = startTexts.length > 0 ? startTexts : dateTexts;
  return {
    uses24HourClock: timeTexts.some((text) => !/[ap]m/i.test(text) && parseTimeCell(text).is24Hour),
    hasOnlyMidnightTimes:
      dateTexts.length > 0 && dateTexts.every((text) => !parseTimeCell(text).startMinutes[0]),
  };
}
