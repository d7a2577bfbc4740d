import { buildCsv } from '@test/builders/csv';
import { buildTechnique } from '@test/builders/journal';

import { parseJournalCsv } from './parseJournalCsv';

const parseTechniques = (text, techniqueCounts?) =>
  parseJournalCsv(buildCsv({ Date: '2025-09-23', Category: 'Gi', Minutes: 60, Techniques: text }), {
    techniqueCounts,
  });

it.each(['Kimura x2', 'kimura × 2', '2x kimura', 'Kimura 2x', 'Kimura (2)', '2 kimuras'])(
  'reads the count in %s',
  (text) => {
    expect(parseTechniques(text, 'landed').entries[0].techniques).toEqual([
      buildTechnique('Kimura', { landedCount: 2 }),
    ]);
  },
);

it('asks what a count means', () => {
  expect(parseTechniques('Kimura x2').questions).toEqual([
    { option: 'techniqueCounts', cellText: 'Kimura x2', rowCount: 1 },
  ]);
});

it('counts a custom technique as conceded with that answer', () => {
  expect(parseTechniques('Gym special x3', 'conceded').entries[0].techniques).toEqual([
    buildTechnique('Gym special', { concededCount: 3 }),
  ]);
});

it('keeps a count in the notes only until the user answers', () => {
  expect(parseTechniques('Kimura x20').entries).toMatchObject([
    { techniques: [buildTechnique('Kimura')], notes: 'Techniques: Kimura x20' },
  ]);
});

it.each(['2 on 1', '50/50', 'Single leg X', 'Flow drill 2'])('finds no count in %s', (text) => {
  expect(parseTechniques(text).questions).toEqual([]);
});
