import { buildPlaylistItem } from '@test/builders/playlists';
import { createTestDatabase } from '@test/testDatabase';

import { listItems, removePlaylistItem } from './playlistItemQueries';
import { clearExpiredDurations, completeItem } from './videoMetadataQueries';

const ITEM = buildPlaylistItem({ title: '', addedAt: '2027-01-01T10:00:00.000Z' });

it.each([
  ['2027-01-22T09:00:00Z', 544],
  ['2027-01-22T11:00:00Z', null],
])('at %s leaves durationSec %s', async (now, expectedSec) => {
  const database = await createTestDatabase({ playlist_item: [ITEM] });

  await database.runTransaction((transaction) => clearExpiredDurations(transaction, new Date(now)));

  expect(await listItems(database)).toEqual([{ ...ITEM, durationSec: expectedSec }]);
});

it('does not restore an item that was removed during the oEmbed request', async () => {
  const database = await createTestDatabase({ playlist_item: [ITEM] });

  await database.runTransaction(async (transaction) => {
    await removePlaylistItem(transaction, ITEM.id);
    await completeItem(transaction, ITEM.id, { title: 'Knee cut' });
  });

  expect(await listItems(database)).toEqual([]);
});
