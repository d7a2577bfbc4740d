import { buildVideo } from '@test/builders/feed';
import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { createTestDatabase } from '@test/testDatabase';

import {
  addVideoToPlaylist,
  findPlaylistDetail,
  listPlaylistIdsWithVideo,
  listSavedVideosOfTechnique,
} from './playlistItemQueries';
import { playlistItems } from '../schema/playlists';

const createDatabase = (items) =>
  createTestDatabase({ playlist: [buildPlaylist()], playlist_item: items });
const listItems = async (database) => (await findPlaylistDetail(database, 'guard')).items;

function addVideo(database, video, playlistId = 'guard') {
  return database.runTransaction((transaction) =>
    addVideoToPlaylist(transaction, { playlistId, video }),
  );
}

it('appends a video to the playlist', async () => {
  const database = await createDatabase([buildPlaylistItem()]);

  await addVideo(database, buildVideo({ id: 'armbar' }));

  expect((await listItems(database)).map(({ id }) => id)).toEqual([
    'guard:knee-cut',
    'guard:armbar',
  ]);
});

it('keeps the existing item when its video is added again', async () => {
  const item = buildPlaylistItem({ note: 'Elbow in' });
  const database = await createDatabase([item]);

  await addVideo(database, buildVideo());

  expect(await listItems(database)).toEqual([item]);
});

it('adds nothing to a playlist that no longer exists', async () => {
  const database = await createDatabase([]);

  await addVideo(database, buildVideo(), 'missing');

  expect(await database.select().from(playlistItems)).toEqual([]);
});

it('ignores an item whose playlist has not arrived', async () => {
  const database = await createDatabase([
    buildPlaylistItem(),
    buildPlaylistItem({ playlistId: 'missing' }),
  ]);

  expect(await listPlaylistIdsWithVideo(database, 'knee-cut')).toEqual(['guard']);
});

it.each([
  ['Knee cut', { title: 'The knee slice' }, 1],
  ['Kimura', { note: 'Leads to kimuras' }, 1],
  ['Houdini', { note: 'Sets up the houdini' }, 1],
  ['Triangle', { title: 'Arm triangle from mount' }, 0],
  ['Knee cut', { playlistId: 'missing' }, 0],
])('for %s and an item with %j lists %d saved videos', async (name, overrides, expectedCount) => {
  const database = await createDatabase([buildPlaylistItem(overrides)]);

  expect(await listSavedVideosOfTechnique(database, name)).toHaveLength(expectedCount);
});
