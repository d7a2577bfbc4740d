// Converts columns named after a category or type, such as "Gi" or "No-Gi hours", into titles.
import { type Cell, filterCells } from './columns';

const CHECKED_PATTERN = /^(?:x|y|yes|true|1|[✓✔✅☑]\ufe0f?)$/i;
const UNCHECKED_PATTERN = /^(?:n|no|false|0[0.,:]*|[☐❌])$/i;
const HEADER_SUFFIX_PATTERN = /[?(]|(?:time|hours?|hrs?|min(?:ute)?s?)\b/i;

export function isFlag(text: string): boolean {
  return CHECKED_PATTERN.test(text) || UNCHECKED_PATTERN.test(text);
}

/** Returns "Gi" for the headers "Gi (hours)" and "Gi?". */
function getHeaderLabel({ column: { header } }: Cell): string {
  return header.slice(0, HEADER_SUFFIX_PATTERN.exec(header)?.index).trim();
}

function getCheckboxLabel(cell: Cell): string {
  if (CHECKED_PATTERN.test(cell.text)) return getHeaderLabel(cell);
  return /^\d/.test(cell.text) ? `${getHeaderLabel(cell)}: ${cell.text}` : cell.text;
}

function buildTitleCells(text: string): Cell[] {
  return text ? [{ column: { header: '', role: 'title' }, text }] : [];
}

/** Returns the cells of each session in `rowCells`: one session per `categoryDuration` value. */
export function splitIntoSessions(rowCells: Cell[]): Cell[][] {
  const filledCells = rowCells.filter(({ text }) => !UNCHECKED_PATTERN.test(text));
  const cells = [
    ...rowCells.filter(
      ({ column: { role } }) => role !== 'checkbox' && role !== 'categoryDuration',
    ),
    ...buildTitleCells(filterCells(filledCells, 'checkbox').map(getCheckboxLabel).join(', ')),
  ];
  const sessions = filterCells(filledCells, 'categoryDuration').map((cell): Cell[] => [
    ...buildTitleCells(getHeaderLabel(cell)),
    cell,
    // A `duration` cell is the total of the row.
    ...cells.filter(({ column }) => column.role !== 'duration'),
  ]);
  return sessions.length > 0 ? sessions : [cells];
}
