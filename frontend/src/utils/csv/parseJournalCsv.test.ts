import { buildCsv } from '@test/builders/csv';

import { parseJournalCsv, parseJournalCsvInSteps } from './parseJournalCsv';

const parseLines = (...lines) => parseJournalCsv(lines.join('\n'));
const listFields = ({ entries }) =>
  entries.map(({ startedAt, sessionType, category, durationMin }) => [
    startedAt.slice(0, 16),
    sessionType,
    category,
    durationMin,
  ]);

it('reads a well-formed file into journal entries', () => {
  setTimeZone('America/Sao_Paulo');

  const result = parseLines(
    'Date,Time,Type,Category,Duration (min),Partner,Notes',
    '2025-11-10,19:15,Open mat,No-Gi,80,"Inês, Björn","Frames, then ""hips out"""',
  );

  expect(result).toMatchObject({ skippedRows: [], questions: [], fileError: null });
  expect(result.entries).toEqual([
    {
      id: expect.any(String),
      startedAt: '2025-11-10T19:15:00-03:00',
      sessionType: 'open_mat',
      category: 'nogi',
      durationMin: 80,
      partner: 'Inês, Björn',
      notes: 'Frames, then "hips out"',
      imageKey: null,
      techniques: [],
      rounds: [],
      eventName: null,
      medal: null,
    },
  ]);
});

it('reads a European spreadsheet with a title, decimal commas, equal rows and a total', () => {
  const result = parseLines(
    '\ufeffMat hours;;;',
    ';;;',
    'DATE;Style;Hours;Comments',
    '02.10.2025;GI;1,25;Lasso',
    ';;;',
    '21.10.2025;no gi;2;',
    '21.10.2025;no gi;2;',
    'Total;;5,25;',
  );

  expect(listFields(result)).toEqual([
    ['2025-10-02T12:00', 'class', 'gi', 75],
    ['2025-10-21T12:00', 'class', 'nogi', 120],
    ['2025-10-21T12:00', 'class', 'nogi', 120],
  ]);
  expect(result.skippedRows).toEqual([
    {
      rowNumber: 8,
      reason: expect.stringContaining('“Total” isn’t a date'),
      excerpt: 'Total · 5,25',
    },
  ]);
});

it('reads a gym’s attendance export, without a question about its promotion row', () => {
  const result = parseLines(
    'Training,Date / Time / Duration,Record Type',
    'Beginners NoGi,"Oct 7, 2025 6:05 AM 50m",attendance',
    'Gi Open Mat,"Oct 11, 2025 1:30 PM 1h 45m",attendance',
    'Purple Belt,11/10/2025 Promoted,promotion',
  );

  expect(listFields(result)).toEqual([
    ['2025-10-07T06:05', 'class', 'nogi', 50],
    ['2025-10-11T13:30', 'open_mat', 'gi', 105],
  ]);
  expect(result.skippedRows).toMatchObject([{ reason: expect.stringContaining('Promoted”') }]);
  expect(result.questions).toEqual([]);
});

it('reads a calendar export with start and end times', () => {
  const result = parseLines(
    'Subject,Start Date,Start Time,End Date,End Time',
    'Judo class,10/14/2025,7:00 PM,10/14/2025,8:15 PM',
    'MMA sparring,10/17/2025,11:20 PM,10/18/2025,12:10 AM',
  );

  expect(listFields(result)).toEqual([
    ['2025-10-14T19:00', 'class', 'judo', 75],
    ['2025-10-17T23:20', 'roll', 'mma', 50],
  ]);
});

it('lists questions in a fixed order, each with its number of rows', () => {
  const { questions } = parseLines(
    'Date,Duration',
    '2025-10-01,60',
    '2025-10-02,45',
    '2025-10-03,2',
  );

  expect(questions).toMatchObject([
    { option: 'durationUnit', rowCount: 1 },
    { option: 'defaultCategory', rowCount: 2 },
  ]);
});

it('skips a repeated header', () => {
  const result = parseLines('Date,Hours', '2025-10-01,1', 'Date,Hours', '2025-11-01,2');

  expect(result).toMatchObject({
    entries: [{ durationMin: 60 }, { durationMin: 120 }],
    skippedRows: [{ rowNumber: 3 }],
  });
});

it('refuses a second table with other columns', () => {
  const result = parseLines(
    'Date,Minutes',
    '2025-10-01,60',
    '',
    'Date,Hours,Notes',
    '2025-11-01,2',
  );

  expect(result).toMatchObject({ entries: [], fileError: expect.stringMatching(/^Row 4 starts/) });
});

it('reports rising progress between the steps of a long file', () => {
  const text = buildCsv(...Array(400).fill({ Date: '2025-10-01', Minutes: 60 }));

  expect([...parseJournalCsvInSteps(text, {})].filter(Boolean)).toEqual([0.25, 0.75, 1]);
});

it('refuses more than 50,000 sessions', () => {
  const text = `Date,Gi hours,Judo hours\n${'2025-10-01,1,1\n'.repeat(25_001)}`;

  expect(parseJournalCsv(text).fileError).toContain('more than 50,000 sessions');
});

it('accepts more than 50,000 rows that make fewer sessions', () => {
  const text = `Date,Minutes\n${'2025-10-01 18:00,60\n'.repeat(50_001)}`;

  expect(parseJournalCsv(text).entries).toHaveLength(1);
});

it('refuses a file whose headers would multiply in the notes', () => {
  const header = `Date${`,${'h'.repeat(500)}`.repeat(100)}`;
  const text = header + `\n2025-10-01${',a'.repeat(100)}`.repeat(1000);

  expect(parseJournalCsv(text).fileError).toContain('characters of notes');
});

it('refuses more than 500,000 rounds, techniques, partners and note lines', () => {
  const text = `Date,Partner\n${`2025-10-01,${'a;'.repeat(1000)}\n`.repeat(501)}`;

  expect(parseJournalCsv(text).fileError).toContain('more than 500,000');
});
