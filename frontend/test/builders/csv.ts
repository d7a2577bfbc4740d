import Papa from 'papaparse';

/** Returns the text of a file with one row per record, whose keys are the column names. */
export function buildCsv(...records) {
  return Papa.unparse(records);
}

/** `content` is text, which is saved as UTF-8, or bytes. */
export function buildDocument(content, overrides = {}) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    name: 'log.csv',
    byteCount: bytes.length,
    readBytes: async () => bytes,
    deleteCopy: jest.fn(),
    ...overrides,
  };
}

/** Returns `entry` as a session of which the file states every value. */
export function buildCsvSession(entry) {
  const { startedAt, durationMin, category, sessionType } = entry;
  return { entry, statedTimes: [startedAt.slice(11, 16)], durationMin, category, sessionType };
}
