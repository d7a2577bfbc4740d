import {
  annotatePlaylistItem,
  listItems,
  removePlaylistItem,
} from '@/db/playlists/playlistItemQueries';
import { completeItem, saveDurations } from '@/db/playlists/videoMetadataQueries';
import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { createSignedInDevice, waitForChangeSync } from '@test/syncDevice';
import { saveTestRecords } from '@test/testDatabase';

const ITEM = buildPlaylistItem({ title: '' });
const METADATA = { title: 'Knee cut', channelName: 'Mat Notes', thumbnailUrl: 'https://a.example' };

describe.each([
  ['completeItem', (transaction) => completeItem(transaction, ITEM.id, METADATA), METADATA],
  [
    'saveDurations',
    (transaction) => saveDurations(transaction, [{ id: ITEM.videoId, durationSec: 500 }]),
    { durationSec: 500 },
  ],
])('%s', (_name, writeInBackground, expectedFields) => {
  /** One device runs `editItem`, and the other writes later without having seen that. */
  async function listItemsAfterConflict(editItem) {
    const first = await createSignedInDevice();
    await saveTestRecords(first.database, { playlist: [buildPlaylist()], playlist_item: [ITEM] });
    await waitForChangeSync();
    const second = await createSignedInDevice({ api: first.api });
    expect(await listItems(second.database)).toEqual([ITEM]);

    await first.database.runTransaction(editItem);
    jest.advanceTimersByTime(10);
    await second.database.runTransaction(writeInBackground);
    await waitForChangeSync();
    return Promise.all([listItems(first.database), listItems(second.database)]);
  }

  it('does not restore an item that another device removed', async () => {
    const items = await listItemsAfterConflict((transaction) =>
      removePlaylistItem(transaction, ITEM.id),
    );

    expect(items).toEqual([[], []]);
  });

  it('keeps the note and clip that another device saved', async () => {
    const annotation = { id: ITEM.id, note: 'Head low', startSec: 5, endSec: 9 };

    const items = await listItemsAfterConflict((transaction) =>
      annotatePlaylistItem(transaction, annotation),
    );

    const expectedItem = { ...ITEM, ...annotation, ...expectedFields };
    expect(items).toEqual([[expectedItem], [expectedItem]]);
  });
});
