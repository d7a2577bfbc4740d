import { parseJournalCsv } from './parseJournalCsv';

const parseRows = (headers, ...rows) =>
  parseJournalCsv([`Date,${headers}`, ...rows.map((row) => `2025-09-23,${row}`)].join('\n'));

it.each([
  ['x,,', 'gi', 'class'],
  ['FALSE,TRUE,FALSE', 'nogi', 'class'],
  ['0,1,1', 'nogi', 'open_mat'],
])('reads the check marks %s as %s, %s', (marks, category, sessionType) => {
  const { entries } = parseRows('Minutes,Gi,No-Gi,Open mat', `60,${marks}`);

  expect(entries).toMatchObject([{ category, sessionType, notes: '' }]);
});

it('applies defaultCategory to the unchecked rows of a single Gi column', () => {
  const text = 'Date,Minutes,Gi?\n2025-09-23,60,Yes\n2025-09-24,60,No';

  const { entries } = parseJournalCsv(text, { defaultCategory: 'nogi' });

  expect(entries).toMatchObject([{ category: 'gi' }, { category: 'nogi' }]);
});

it('does not take the text No-Gi under Gi for a check mark', () => {
  expect(parseRows('Minutes,Gi', '60,No-Gi').entries).toMatchObject([{ category: 'nogi' }]);
});

it('keeps a checkbox beside the hours of a category', () => {
  expect(parseRows('Gi hours,Open mat', '2,1').entries).toMatchObject([
    { category: 'gi', sessionType: 'open_mat', durationMin: 120 },
  ]);
});

it('asks for the category when two are checked', () => {
  const { questions } = parseRows('Minutes,Gi,No-Gi', '60,x,x');

  expect(questions).toMatchObject([{ option: 'defaultCategory' }]);
});

it('adds a count in a checkbox column to the notes', () => {
  const { entries } = parseRows('Minutes,Gi,No-Gi', '60,2,');

  expect(entries).toMatchObject([{ category: 'gi', notes: 'Gi: 2' }]);
});

it('does not take a count of classes for a duration', () => {
  expect(parseRows('Gi,No-Gi', '2,').questions).toMatchObject([{ option: 'defaultDurationMin' }]);
});

it('reads durations under headers that columnRoles sets to categoryDuration', () => {
  const columnRoles = { 1: 'categoryDuration', 2: 'categoryDuration' };

  const { entries } = parseJournalCsv('Date,Gi,No-Gi\n2025-09-23,1,1.5', {
    columnRoles,
    durationUnit: 'hours',
  });

  expect(entries).toMatchObject([{ durationMin: 60 }, { durationMin: 90 }]);
});

it('reads one session from each column whose header has a unit', () => {
  expect(parseRows('Time,Gi hours,No-Gi (min)', '18:00,1,90').entries).toMatchObject([
    { category: 'gi', durationMin: 60, notes: '' },
    { category: 'nogi', durationMin: 90, notes: '' },
  ]);
});

it('does not take the total below check marks for a duration', () => {
  const { questions } = parseJournalCsv('Date,Gi,No-Gi\n2025-09-23,x,\nTotal,45,30');

  expect(questions).toMatchObject([{ option: 'defaultDurationMin' }]);
});

it('prefers the hours of a category to a total', () => {
  const { entries } = parseRows('Gi hours,No-Gi hours,Total hours', '1,0,7');

  expect(entries).toMatchObject([{ durationMin: 60 }]);
});

it.each([
  ['Gi hours,No-Gi hours', '0,0'],
  ['Gi,No-Gi', 'FALSE,FALSE'],
])('skips a day with nothing under %s', (headers, cells) => {
  expect(parseRows(headers, cells).skippedRows).toMatchObject([
    { reason: 'It has a date but no session' },
  ]);
});
