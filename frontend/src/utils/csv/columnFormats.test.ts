import { buildCsv } from '@test/builders/csv';

import { parseJournalCsv } from './parseJournalCsv';

const parseRecord = (record, columnRoles?) =>
  parseJournalCsv(buildCsv({ ...record, Date: '2025-09-23', Minutes: 60 }), { columnRoles });

it.each(['142', '-33.8688', '48.85, 2.35', '1,5', '142 bpm', 'false', 'Y', 'UTC-05:00'])(
  'ignores an unknown column of values like %s',
  (text) => {
    expect(parseRecord({ Metric: text }).entries).toMatchObject([{ notes: '' }]);
  },
);

it('ignores a column of numbers despite a spreadsheet error', () => {
  const { columns } = parseJournalCsv('Date,Latitude\n2025-09-23,48.85\n2025-09-24,#VALUE!');

  expect(columns[1].role).toBe('ignored');
});

it('does not take a flag under Competition for the name of an event', () => {
  expect(parseRecord({ Competition: 'No' }).entries).toMatchObject([
    { sessionType: 'class', eventName: null },
  ]);
});

it('adds a column of numbers to the notes on request', () => {
  expect(parseRecord({ Weight: 81 }, { 0: 'unknown' }).entries[0].notes).toBe('Weight: 81');
});

it('ignores a recognised column on request', () => {
  expect(parseRecord({ Partner: 'Kim' }, { 0: 'ignored' }).entries[0].partner).toBeNull();
});

it('moves the date to the column that the user chooses', () => {
  const { columns, entries } = parseRecord({ Held: '2025-09-20' }, { 0: 'date' });

  expect(columns.map(({ role }) => role)).toEqual(['date', 'ignored', 'duration']);
  expect(entries[0].startedAt).toMatch(/^2025-09-20/);
});

it('keeps a partner column when the user chooses a second one', () => {
  const { entries } = parseRecord({ Buddy: 'Kim', Partner: 'Lee' }, { 0: 'partner' });

  expect(entries[0].partner).toBe('Kim, Lee');
});

it('keeps the columns correctable after the date is ignored', () => {
  expect(parseRecord({}, { 0: 'ignored' })).toMatchObject({
    fileError: null,
    skippedRows: [{ reason: 'The date is missing' }],
  });
});
