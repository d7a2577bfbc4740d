import { parseJournalCsv } from './parseJournalCsv';

const parseLines = (...lines) => parseJournalCsv(lines.join('\n'));
const ATTENDANCE_LINES = [
  'Class,When,Kind,Belt,Awarded on,Stripes',
  'Gi basics,"Oct 6, 2025 6:00 PM 1h",attendance,,,',
];

it('reads a rank in its own columns without a question', () => {
  expect(parseLines(...ATTENDANCE_LINES, ',,rank,Purple belt,21/08/2025 Promoted,1')).toMatchObject(
    {
      entries: [{ category: 'gi' }],
      promotions: [{ date: '2025-08-21', belt: 'purple', stripeCount: 1 }],
      questions: [],
      skippedRows: [],
    },
  );
});

it.each([
  ['W-3', 'white', 3],
  ['Blue belt', 'blue', 0],
  ['White to blue', 'blue', 0],
  ['Purple (2nd stripe)', 'purple', 2],
  ['Brown belt four stripes', 'brown', 4],
])('reads the rank %s', (text, belt, stripeCount) => {
  expect(parseLines('Date,Rank', `2025-08-21,${text}`).promotions).toMatchObject([
    { belt, stripeCount },
  ]);
});

it.each(['B-2', 'Grey and black'])('skips the rank %s without a question', (text) => {
  expect(parseLines(...ATTENDANCE_LINES, `,,rank,${text},21/08/2025,`)).toMatchObject({
    questions: [],
    skippedRows: [{ reason: expect.stringContaining('a belt from white to black') }],
  });
});

it.each(['#VALUE!', '7'])('skips a blue belt with the stripe count %s', (text) => {
  expect(parseLines('Date,Belt,Stripes', `2025-08-21,Blue,${text}`).skippedRows).toMatchObject([
    { reason: `“${text}” isn’t a number of stripes` },
  ]);
});

it('skips a promotion in the future', () => {
  expect(parseLines('Date,Belt', '2925-08-21,Blue').skippedRows).toHaveLength(1);
});

it('reads no promotion from the belt worn at a session', () => {
  expect(parseLines('Date,Minutes,Belt', '2025-08-21,60,Blue')).toMatchObject({
    entries: [{ notes: 'Belt: Blue' }],
    promotions: [],
  });
});

it('reads a promotion that every session repeats once', () => {
  const result = parseLines(
    'Date,Minutes,Belt,Promoted on',
    '2025-09-01,60,Blue,2025-08-21',
    '2025-09-02,60,Blue,2025-08-21',
  );

  expect(result).toMatchObject({ entries: [{}, {}], promotions: [{ date: '2025-08-21' }] });
});

describe('a promotion with an ambiguous date', () => {
  const TEXT = 'Training,Date,Record Type\nBlue Belt,04/08/2025 Promoted,promotion';

  it('raises its own question', () => {
    expect(parseJournalCsv(TEXT)).toMatchObject({
      promotions: [],
      questions: [],
      promotionQuestions: [{ option: 'dateOrder' }],
    });
  });

  it('follows the answer', () => {
    expect(parseJournalCsv(TEXT, { dateOrder: 'day_first' }).promotions).toMatchObject([
      { date: '2025-08-04', belt: 'blue' },
    ]);
  });
});
