import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';

import { formatPlaylistShareText } from './playlistFormat';

it('shares the notes below the name', () => {
  const playlist = buildPlaylist({ notes: 'Knee shield first.' });

  expect(formatPlaylistShareText({ playlist, items: [] })).toBe('Guard\n\nKnee shield first.');
});

it('shares the clip of an item that has no metadata', () => {
  const items = [buildPlaylistItem({ title: '', channelName: '', startSec: 150, endSec: 190 })];

  expect(formatPlaylistShareText({ playlist: buildPlaylist(), items })).toBe(
    'Guard\n\n1. YouTube video\n2:30–3:10\nhttps://www.youtube.com/watch?v=knee-cut&t=150s',
  );
});
