import { buildCsv } from '@test/builders/csv';
import { buildTechnique } from '@test/builders/journal';

import { parseJournalCsv } from './parseJournalCsv';

const parseRecord = (record) =>
  parseJournalCsv(buildCsv({ Date: '2025-09-23', Category: 'Gi', Minutes: 60, ...record }));
const parseEntry = (record) => parseRecord(record).entries[0];

it('appends unknown columns to the notes', () => {
  const entry = parseEntry({ Coach: 'Ana', Notes: 'Frames', Weight: '', Rounds: 6 });

  expect(entry.notes).toBe('Frames\nCoach: Ana\nRounds: 6');
});

it('joins several partner columns', () => {
  expect(parseEntry({ 'Partner 1': 'Ana', 'Partner 2': 'Bo' }).partner).toBe('Ana, Bo');
});

it.each(['=1+1', '- frames', "'tis the season"])('keeps the note %s as typed', (notes) => {
  expect(parseEntry({ Notes: notes }).notes).toBe(notes);
});

it('splits techniques at commas, semicolons and line breaks', () => {
  const { techniques } = parseEntry({ Techniques: 'Armbar, Knee cut;  Kimura\r\nLasso;' });

  expect(techniques.map(({ name }) => name)).toEqual(['Armbar', 'Knee cut', 'Kimura', 'Lasso']);
});

it('reads a dash as no technique', () => {
  expect(parseEntry({ Techniques: '-' }).techniques).toEqual([]);
});

it('merges two spellings of one technique', () => {
  const entry = parseEntry({
    Techniques: 'RNC (landed 1, caught 0); mata leão (landed 1, caught 3)',
  });

  expect(entry.techniques).toEqual([buildTechnique('RNC', { landedCount: 2, concededCount: 3 })]);
});

it.each([
  ['Duration must be 1–600 minutes', { Minutes: 0 }],
  ['Duration must be 1–600 minutes', { Minutes: 601 }],
  ['Choose a date from 1950 on', { Date: '1925-09-23' }],
  ['The date can’t be later than tomorrow', { Date: '2925-09-23' }],
  ['Partner: Use at most 200 characters', { Partner: 'a'.repeat(201) }],
  ['Notes: Use at most 5,000 characters', { Notes: 'a'.repeat(5001) }],
  ['Techniques: Count at most 99 submissions', { Techniques: 'RNC (landed 100, caught 0)' }],
  ['One of its cells is too long', { Techniques: 'a'.repeat(40_000) }],
  ['It has a date but no session', { Day: 'Tuesday', Category: '', Minutes: '' }],
])('skips a row with the reason: %s', (reason, record) => {
  expect(parseRecord(record)).toMatchObject({ entries: [], skippedRows: [{ reason }] });
});

it.each(['1,5,Frames', '1,5,', '1,Frames, hips'])(
  'skips the cells %s, which a comma has moved',
  (cells) => {
    const { skippedRows } = parseJournalCsv(`Date,Hours,Notes\n2025-09-23,${cells}`);

    expect(skippedRows[0].reason).toBe('It has more cells than there are column names');
  },
);

it('reports a session above the header', () => {
  const { skippedRows } = parseJournalCsv('2025-09-22,60\nDate,Minutes\n2025-09-23,60');

  expect(skippedRows).toMatchObject([{ rowNumber: 1, reason: 'It is above the column names' }]);
});
