import { buildCsv } from '@test/builders/csv';
import { buildTechnique } from '@test/builders/journal';

import { parseJournalCsv } from './parseJournalCsv';

const parseRecord = (record) =>
  parseJournalCsv(buildCsv({ Date: '2025-09-23', Category: 'Gi', Minutes: 60, ...record }));
const parseEntry = (record) => parseRecord(record).entries[0];

it('appends unknown columns of text to the notes', () => {
  const entry = parseEntry({ Coach: 'Ana', Notes: 'Frames', Weight: '' });

  expect(entry.notes).toBe('Frames\nCoach: Ana');
});

it('joins several partner columns', () => {
  expect(parseEntry({ 'Partner 1': 'Ana', 'Partner 2': 'Bo' }).partner).toBe('Ana, Bo');
});

it.each(['Kim & Andé', 'Kim and Andé', 'Kim; Andé', 'Kim/Andé', 'w/ Kim + Andé', 'Kim, and Andé'])(
  'reads two partners from %s',
  (text) => {
    expect(parseEntry({ Partner: text }).partner).toBe('Kim, Andé');
  },
);

it.each(['N/A', '-'])('reads %s as no partner', (text) => {
  expect(parseEntry({ Partner: text }).partner).toBeNull();
});

it('moves a description that is too long for a technique to the notes', () => {
  const description = 'a'.repeat(201);

  expect(parseEntry({ Technique: description })).toMatchObject({
    techniques: [],
    notes: `Technique: ${description}`,
  });
});

it.each(['=1+1', '- frames', "'tis the season"])('keeps the note %s as typed', (notes) => {
  expect(parseEntry({ Notes: notes }).notes).toBe(notes);
});

it('splits techniques at commas, semicolons and line breaks', () => {
  const { techniques } = parseEntry({ Techniques: 'Armbar, Knee cut;  Kimura\r\nLasso;' });

  expect(techniques.map(({ name }) => name)).toEqual([
    'Armbar',
    'Knee cut',
    'Kimura',
    'Lasso guard',
  ]);
});

it('counts the submissions in Landed and Caught in columns', () => {
  const entry = parseEntry({ 'Subs landed': 'Armbar x2, 3 RNC', 'Caught in': 'armbar' });

  expect(entry.techniques).toEqual([
    buildTechnique('Armbar', { landedCount: 2, concededCount: 1 }),
    buildTechnique('Rear naked choke', { landedCount: 3 }),
  ]);
});

it.each(['Mike', '3'])('notes %s under Tapped by, because it names no technique', (text) => {
  expect(parseEntry({ 'Tapped by': text })).toMatchObject({
    techniques: [],
    notes: `Tapped by: ${text}`,
  });
});

it('reads a dash as no technique', () => {
  expect(parseEntry({ Techniques: '-' }).techniques).toEqual([]);
});

it('merges two spellings of one technique', () => {
  const entry = parseEntry({
    Techniques: 'RNC (landed 1, caught 0); mata leão (landed 1, caught 3)',
  });

  expect(entry.techniques).toEqual([
    buildTechnique('Rear naked choke', { landedCount: 2, concededCount: 3 }),
  ]);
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

it('keeps unquoted commas in notes that are the last column', () => {
  const { entries } = parseJournalCsv('Date,Hours,Notes\n2025-09-23,1,Frames, hips, grips');

  expect(entries[0].notes).toBe('Frames, hips, grips');
});

it.each([
  ['1,5,Frames', 'Hours,Notes'],
  ['1,5,', 'Hours,Notes'],
  ['1,5 h,Frames', 'Duration,Notes'],
  ['1,Ana, Bo,Frames', 'Hours,Partner,Notes'],
])('skips the cells %s, which a comma has moved', (cells, headers) => {
  const { skippedRows } = parseJournalCsv(`Date,${headers}\n2025-09-23,${cells}`);

  expect(skippedRows[0].reason).toBe('It has more cells than there are column names');
});

describe('a row without a date', () => {
  const parseLastRow = (row, options?) =>
    parseJournalCsv(`Date,Class,Minutes\n2025-09-23,Gi,60\n${row}`, options);

  it('is skipped until the user answers', () => {
    expect(parseLastRow(',Judo,45')).toMatchObject({
      skippedRows: [{ reason: 'The date is missing' }],
      questions: [{ option: 'missingDate', rowCount: 1 }],
    });
  });

  it('takes the date above with the answer same_as_above', () => {
    const { entries } = parseLastRow(',Judo,45', { missingDate: 'same_as_above' });

    expect(entries[1].startedAt).toMatch(/^2025-09-23/);
  });

  it.each([',,60', ',Total,60', '\n,Judo,45'])('raises no question as %j', (row) => {
    expect(parseLastRow(row).questions).toEqual([]);
  });
});

it('reports a session above the header', () => {
  const { skippedRows } = parseJournalCsv('2025-09-22,60\nDate,Minutes\n2025-09-23,60');

  expect(skippedRows).toMatchObject([{ rowNumber: 1, reason: 'It is above the column names' }]);
});
