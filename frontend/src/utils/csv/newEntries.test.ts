import { buildEntry } from '@test/builders/journal';

import { selectNewEntries } from './newEntries';

const buildEntries = (length) => Array.from({ length }, () => buildEntry());

it.each([
  [2, 0, 2],
  [2, 1, 1],
  [2, 2, 0],
  [1, 3, 0],
])('of %i matching rows and %i saved entries, adds %i', (rowCount, savedCount, expectedCount) => {
  const newEntries = selectNewEntries(buildEntries(rowCount), buildEntries(savedCount));

  expect(newEntries).toHaveLength(expectedCount);
});

it.each([
  { startedAt: '2027-01-05T18:30:00+00:00' },
  { startedAt: '2027-01-04T18:31:00+00:00' },
  { sessionType: 'roll' },
  { category: 'judo' },
  { durationMin: 61 },
])('adds an entry that differs in %j', (difference) => {
  expect(selectNewEntries([buildEntry(difference)], [buildEntry()])).toHaveLength(1);
});

it.each([{ startedAt: '2027-01-04T18:30:00+09:00' }, { notes: 'Edited' }, { partner: 'Bo' }])(
  'matches an entry that differs only in %j',
  (difference) => {
    expect(selectNewEntries([buildEntry(difference)], [buildEntry()])).toEqual([]);
  },
);

it('adds the matching row whose notes the journal lacks', () => {
  const rows = [buildEntry({ notes: 'Morning' }), buildEntry({ notes: 'Evening' })];

  expect(selectNewEntries(rows, [buildEntry({ notes: 'Evening' })])).toEqual([rows[0]]);
});
