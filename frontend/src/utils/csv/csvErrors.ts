const MAX_QUOTED_LENGTH = 40;

/** No row of the file can be imported. `message` is shown to the user. */
export class CsvFileError extends Error {}

/** One row cannot be imported. `message` is shown to the user. */
export class CsvRowError extends Error {}

/** Quotes the text of a cell for a message. */
export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
