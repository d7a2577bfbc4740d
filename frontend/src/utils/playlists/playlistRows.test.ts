import { buildPlaylist } from '@test/builders/playlists';

import { buildPlaylistRows, resolvePlaylistDrop } from './playlistRows';

const [pinned, divider, other] = buildPlaylistRows([
  buildPlaylist({ id: 'pinned', pinned: true }),
  buildPlaylist({ id: 'other' }),
]);

it('adds no divider to a single group', () => {
  expect(buildPlaylistRows([pinned])).toEqual([pinned]);
});

it('pins a playlist that is dropped above the divider', () => {
  const move = { id: 'other', previousId: 'pinned' };

  expect(resolvePlaylistDrop(move, [pinned, other, divider])).toEqual({ ...move, pinned: true });
});

it('unpins a playlist that is dropped below the divider', () => {
  const move = { id: 'pinned', previousId: divider.id };

  expect(resolvePlaylistDrop(move, [divider, pinned, other])).toEqual({
    id: 'pinned',
    previousId: null,
    pinned: false,
  });
});
