import fc from 'fast-check';

import { buildPlaylists } from '@test/builders/playlists';

import { buildMove, calculateMoveUpdates } from './sortOrder';

const sortRows = (rows) =>
  [...rows].sort((a, b) => a.sortIndex - b.sortIndex || a.id.localeCompare(b.id));

function applyUpdates(rows, updatedRows) {
  return sortRows(rows.map((row) => updatedRows.find(({ id }) => id === row.id) ?? row));
}

it.each([0, 2, 3])('writes one row for a move to index %d', (targetIndex) => {
  const rows = buildPlaylists(['a', 'b', 'c', 'd']);

  expect(calculateMoveUpdates(rows, buildMove(rows, 'b', targetIndex))).toHaveLength(1);
});

it('puts the row at the target index, also among equal and adjacent sort indexes', () => {
  const sortIndexes = fc.array(fc.constantFrom(-1, 0, 1, 2, 1024, 1025, 2048, 9000), {
    minLength: 1,
  });
  fc.assert(
    fc.property(sortIndexes, fc.nat(), fc.nat(), (values, source, target) => {
      const rows = sortRows(values.map((sortIndex, index) => ({ id: `${index}`, sortIndex })));
      const expectedIds = rows.map(({ id }) => id);
      const [movedId] = expectedIds.splice(source % rows.length, 1);
      expectedIds.splice(target % rows.length, 0, movedId);

      const updatedRows = calculateMoveUpdates(
        rows,
        buildMove(rows, movedId, target % rows.length),
      );

      expect(applyUpdates(rows, updatedRows).map(({ id }) => id)).toEqual(expectedIds);
    }),
  );
});

it('leaves distant rows unchanged when a gap is exhausted', () => {
  const rows = [0, 1, 5000, 9000].map((sortIndex, index) => ({ id: 'abcd'[index], sortIndex }));

  const updatedRows = calculateMoveUpdates(rows, { id: 'd', previousId: 'a' });

  expect(updatedRows.map(({ id }) => id)).toEqual(['d', 'b']);
});

it('ignores the move of a row that no longer exists', () => {
  expect(calculateMoveUpdates(buildPlaylists(['a']), { id: 'b', previousId: 'a' })).toEqual([]);
});
