import { buildPlaylist, buildPlaylistItem, buildPlaylists } from '@test/builders/playlists';
import { createTestDatabase } from '@test/testDatabase';

import {
  deletePlaylist,
  findPlaylist,
  listPlaylistSummaries,
  savePlaylist,
  setPlaylistPinned,
} from './playlistQueries';
import { playlistItems } from '../schema/playlists';

const listNames = async (database) =>
  (await listPlaylistSummaries(database)).map(({ name }) => name);

it('counts the videos of each playlist and takes the first as its cover', async () => {
  const database = await createTestDatabase({
    playlist: buildPlaylists(['guard', 'empty']),
    playlist_item: [
      buildPlaylistItem({ videoId: 'a', sortIndex: 2 }),
      buildPlaylistItem({ videoId: 'b', sortIndex: 1 }),
      buildPlaylistItem({ playlistId: 'missing' }),
    ],
  });

  expect(await listPlaylistSummaries(database)).toMatchObject([
    { videoCount: 2, coverUrl: 'https://thumbnails.example/b.jpg' },
    { videoCount: 0, coverUrl: null },
  ]);
});

it('lists a new playlist after the pinned ones and before the rest', async () => {
  const database = await createTestDatabase({
    playlist: [buildPlaylist({ pinned: true }), ...buildPlaylists(['Mount'])],
  });

  await database.runTransaction((transaction) =>
    savePlaylist(transaction, { id: 'new', name: 'New', gameplanCategory: null }),
  );

  expect(await listNames(database)).toEqual(['Guard', 'New', 'Mount']);
});

it('keeps the pin and the position of a renamed playlist', async () => {
  const playlist = buildPlaylist({ pinned: true, sortIndex: 7 });
  const database = await createTestDatabase({ playlist: [playlist] });

  await database.runTransaction((transaction) =>
    savePlaylist(transaction, { id: 'guard', name: 'Open guard', gameplanCategory: null }),
  );

  expect(await findPlaylist(database, 'guard')).toEqual({ ...playlist, name: 'Open guard' });
});

it('returns an unpinned playlist to its previous position', async () => {
  const database = await createTestDatabase({ playlist: buildPlaylists(['A', 'B', 'C']) });

  await database.runTransaction(async (transaction) => {
    await setPlaylistPinned(transaction, { id: 'B', pinned: true });
    await setPlaylistPinned(transaction, { id: 'B', pinned: false });
  });

  expect(await listNames(database)).toEqual(['A', 'B', 'C']);
});

it('deletes the items of a deleted playlist and no others', async () => {
  const database = await createTestDatabase({
    playlist: buildPlaylists(['A', 'B']),
    playlist_item: ['A', 'B'].map((playlistId) => buildPlaylistItem({ playlistId })),
  });

  await database.runTransaction((transaction) => deletePlaylist(transaction, 'A'));

  expect(await database.select().from(playlistItems).orderBy(playlistItems.id)).toMatchObject([
    { deleted: true },
    { deleted: false },
  ]);
});
