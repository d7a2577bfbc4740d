// Some logs have a column per category or type, which holds either check marks or durations.
import { isPlaceholder } from './cellText';
import { buildTitleCell, type Cell, type Column, filterCells } from './columns';

const CHECK_MARK_PATTERN = /^(?:x|y|yes|true|1|[✓✔✅☑]\ufe0f?)$/i;
const UNCHECKED_PATTERN = /^(?:n|no|false|0[0.,:]*|[☐❌])$/i;
const HEADER_SUFFIX_PATTERN = /[?(]|(?:time|hours?|hrs?|min(?:ute)?s?)\b/i;

function hasValue({ text }: Cell): boolean {
  return !UNCHECKED_PATTERN.test(text) && !isPlaceholder(text);
}

/** "Gi (hours)" and "Gi?" give "Gi". */
function getHeaderLabel({ header }: Column): string {
  return header.slice(0, HEADER_SUFFIX_PATTERN.exec(header)?.index).trim();
}

function isChecked(cell: Cell): boolean {
  return hasValue(cell) && (CHECK_MARK_PATTERN.test(cell.text) || /^\d/.test(cell.text));
}

function isGiOnlyCheckbox(columns: Column[]): boolean {
  const labels = columns.filter(({ role }) => role === 'checkbox').map(getHeaderLabel);
  return labels.join().toLowerCase() === 'gi';
}

/** Replaces check marks with one title that lists their headers. Other text is its own title. */
export function convertCheckboxCells(cells: Cell[], columns: Column[]): Cell[] {
  const checkboxCells = filterCells(cells, 'checkbox');
  if (checkboxCells.length === 0) return cells;

  const isNoGi =
    isGiOnlyCheckbox(columns) && checkboxCells.every(({ text }) => UNCHECKED_PATTERN.test(text));
  const labels = isNoGi
    ? ['No-Gi']
    : checkboxCells.filter(isChecked).map(({ column }) => getHeaderLabel(column));
  const textCells = checkboxCells
    .filter((cell) => hasValue(cell) && !CHECK_MARK_PATTERN.test(cell.text))
    .map(({ column, text }): Cell => ({ column: { ...column, role: 'title' }, text }));
  return [
    ...cells.filter((cell) => !checkboxCells.includes(cell)),
    ...(labels.length > 0 ? [buildTitleCell(labels.join(', '))] : []),
    ...textCells,
  ];
}

/** Returns the cells of each session in a row: "Gi hours" 1 and "No-Gi hours" 2 are two. */
export function splitIntoSessions(cells: Cell[]): Cell[][] {
  const sharedCells = cells.filter(({ column }) => column.role !== 'categoryDuration');
  const sessions = filterCells(cells, 'categoryDuration')
    .filter(hasValue)
    .map(({ column, text }): Cell[] => [
      buildTitleCell(getHeaderLabel(column)),
      { column: { ...column, role: 'duration' }, text },
      // Another duration column is the total of the row.
      ...sharedCells.filter((cell) => cell.column.role !== 'duration'),
    ]);
  return sessions.length > 0 ? sessions : [sharedCells];
}
