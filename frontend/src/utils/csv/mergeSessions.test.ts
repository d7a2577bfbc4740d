import { buildTechnique } from '@test/builders/journal';

import { parseJournalCsv } from './parseJournalCsv';

const parseRows = (headers, ...rows) =>
  parseJournalCsv([`Date,${headers}`, ...rows.map((row) => `2025-09-23,${row}`)].join('\n'));
const listRoundCounts = ({ entries }) => entries.map(({ rounds }) => rounds.length);

it('merges the rows of one start time', () => {
  const { entries } = parseRows(
    'Time,Minutes,Partner,Technique,Notes',
    '19:00,75,Kim,Armbar,Grips',
    '19:00,75,kim & Lee,arm-bar,Grips',
    '19:00,,,Kimura,Hips',
  );

  expect(entries).toMatchObject([
    {
      durationMin: 75,
      partner: 'Kim, Lee',
      techniques: [{ name: 'Armbar' }, { name: 'Kimura' }],
      notes: 'Grips\nHips',
      rounds: [],
    },
  ]);
});

it('asks nothing that another row of the session states', () => {
  expect(parseRows('Time,Minutes,Style', '19:00,75,', '19:00,,Gi').questions).toEqual([]);
});

it('keeps the partners and techniques of numbered rows in their rounds only', () => {
  const { entries } = parseRows(
    'Minutes,Round,Partner,Subs landed,Caught in',
    '80,1,Kim,"kimura, kimura",',
    '80,2,Lee,,Armbar',
  );

  expect(entries).toMatchObject([
    {
      durationMin: 80,
      partner: null,
      techniques: [],
      rounds: [
        { partner: 'Kim', techniques: [buildTechnique('Kimura', { landedCount: 2 })] },
        { partner: 'Lee', techniques: [buildTechnique('Armbar', { concededCount: 1 })] },
      ],
    },
  ]);
});

it.each([
  ['a time on the first round only', ['19:00,1,60', ',2,'], [2]],
  ['a time for each round', ['19:00,1,60', '19:07,2,60'], [2]],
  ['a session row above its rounds', ['19:00,,60', ',1,', ',2,'], [2]],
  ['numbers that restart at another time', ['07:00,1,60', '19:00,1,60', '19:00,2,60'], [1, 2]],
  ['an earlier session without rounds', ['07:00,,60', '19:00,1,60'], [0, 1]],
])('groups rounds with %s', (_description, rows, expectedRoundCounts) => {
  expect(listRoundCounts(parseRows('Time,Round,Minutes', ...rows))).toEqual(expectedRoundCounts);
});

it('adds up the lengths of rounds', () => {
  expect(parseRows('Round,Minutes', '1,6', '2,6', '3,5').entries).toMatchObject([
    { durationMin: 17 },
  ]);
});

it('reads a row for each match as one competition', () => {
  const { entries } = parseRows(
    'Minutes,Tournament,Match,Opponent,Result,Medal',
    '5,City Open,1,Kim,Won,',
    '5,City Open,2,Lee,L,Silver',
  );

  expect(entries).toMatchObject([
    {
      sessionType: 'competition',
      eventName: 'City Open',
      medal: 'silver',
      rounds: [
        { partner: 'Kim', result: 'win' },
        { partner: 'Lee', result: 'loss' },
      ],
    },
  ]);
});

it('skips every row of a session that the form would refuse', () => {
  const { skippedRows } = parseRows('Time,Minutes', '19:00,700', '19:00,');

  expect(skippedRows).toMatchObject([{ rowNumber: 2 }, { rowNumber: 3 }]);
});

it('merges unnumbered matches into one competition', () => {
  const result = parseRows(
    'Minutes,Tournament,Opponent,Result',
    '5,City Open,Kim,Win',
    '5,City Open,Lee,Loss',
  );

  expect(listRoundCounts(result)).toEqual([2]);
});
