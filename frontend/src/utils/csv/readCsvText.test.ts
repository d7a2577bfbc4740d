import { buildDocument } from '@test/builders/csv';

import { readCsvText } from './readCsvText';

it('decodes UTF-8 without its byte order mark', async () => {
  expect(await readCsvText(buildDocument('\ufeffJoão 🥋'))).toBe('João 🥋');
});

it.each([
  ['Windows-1252', Buffer.from('João', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffDate', 'utf16le')],
])('refuses %s', async (_encoding, bytes) => {
  await expect(readCsvText(buildDocument(bytes))).rejects.toThrow('Save it as CSV UTF-8');
});

it('accepts a file of 20 MB', async () => {
  expect(await readCsvText(buildDocument('Date', { byteCount: 20_000_000 }))).toBe('Date');
});

it('refuses a larger file without reading it', async () => {
  const document = buildDocument('', { byteCount: 20_000_001, readBytes: jest.fn() });

  await expect(readCsvText(document)).rejects.toThrow('larger than 20 MB');
  expect(document.readBytes).not.toHaveBeenCalled();
});
