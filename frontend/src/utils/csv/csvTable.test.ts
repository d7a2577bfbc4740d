import { readCsvTable } from './csvTable';

const LINES = ['Date,Minutes,Notes', '2025-10-01,60,"a, b"', '2025-10-02,45,c'];
const TEXT = LINES.join('\n');
const listCells = (text) =>
  readCsvTable(text).rows.map(({ cellTexts }) => cellTexts.filter(Boolean));
const buildLongText = (rowCount) => `Date\n${'2025-10-01\n\n'.repeat(rowCount)}`;

it.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['CRLF', LINES.join('\r\n')],
  ['CR', LINES.join('\r')],
  ['mixed line endings', `${LINES[0]}\r\n${LINES[1]}\n${LINES[2]}\r\n`],
  ['semicolons', TEXT.replace(/,(?! )/g, ';')],
  ['tabs and unquoted commas', TEXT.replace(/,(?! )/g, '\t').replaceAll('"', '')],
  ['Excel’s separator line', `sep=,\n${TEXT}`],
  ['a title that mentions a date', `Attendance\nDate range: all time\n\n${TEXT}`],
  ['empty rows and columns', LINES.map((line) => `${line},,\n,,,,`).join('\n')],
  ['a space after each comma', TEXT.replace(/,(?! )/g, ', ')],
  ['padded cells', TEXT.replace(',45,', ' , 45 , ')],
])('reads a file with %s', (_description, text) => {
  expect(listCells(text)).toEqual([
    ['2025-10-01', '60', 'a, b'],
    ['2025-10-02', '45', 'c'],
  ]);
});

it('numbers rows as a spreadsheet does', () => {
  const { rows } = readCsvTable('Log\nDate,Notes\n2025-10-01,"two\nlines"\n\n2025-10-02,');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7])('reads quoted rows across chunks at offset %i', (offset) => {
  const text = `Date${' '.repeat(offset)}\r\n${'"a\nbc"\r\n'.repeat(32_000)}`;

  expect(listCells(text).filter(([cellText]) => cellText === 'a\nbc')).toHaveLength(32_000);
});

it.each([
  ['no content', ' \n', 'This file is empty'],
  ['only a header', LINES[0], 'no sessions'],
  ['no header', LINES.slice(1).join('\n'), 'No Date column'],
  ['an unclosed quotation mark', TEXT.replace('b"', 'b'), 'Row 2 has a stray quotation mark'],
  ['UTF-16 without a byte order mark', Buffer.from(TEXT, 'utf16le').toString(), 'CSV UTF-8'],
  ['millions of empty rows', TEXT + '\n'.repeat(5_000_000), 'more than 1,048,576 lines'],
  ['150,001 rows', buildLongText(150_001), 'more than 150,000 rows'],
  ['1,500,500 cells', `Date\n${`a${','.repeat(499)}\n`.repeat(3001)}`, '1,500,000 cells'],
  [
    '50,000 spaces in a header',
    `Date,Gi${' '.repeat(50_000)}x\n2025-10-01,x`,
    'over 500 characters',
  ],
  ['a header of 1 MB', `Date,${'a'.repeat(1_000_000)}\n2025-10-01,x`, 'Row 1 is too long'],
  ['a row of 19 MB of commas', `${TEXT}\n${','.repeat(19_000_000)}`, 'Row 4 is too long'],
  ['501 columns', `Date${',a'.repeat(500)}\n2025-10-01`, 'more than 500 columns'],
])('refuses a file with %s', (_description, text, expectedMessage) => {
  expect(() => readCsvTable(text)).toThrow(expectedMessage);
});
