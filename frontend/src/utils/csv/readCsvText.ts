import { CsvFileError } from './csvErrors';

const MAX_FILE_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1_000_000;

export const ENCODING_MESSAGE =
  'This file isn’t UTF-8 text. Save it as CSV UTF-8 in your spreadsheet app and choose it again.';

interface CsvFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Throws a `CsvFileError` for a file that is not UTF-8 or, without reading it, too large. */
export async function readCsvText(file: CsvFile): Promise<string> {
  if (file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new CsvFileError(
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`,
    );
  }
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new CsvFileError(ENCODING_MESSAGE, { cause });
  }
}
