import { buildPlaylistItem } from '@test/builders/playlists';
import { createTestDatabase } from '@test/testDatabase';

import { listItems, removePlaylistItem } from './playlistItemQueries';
import { completeItem } from './videoMetadataQueries';

const ITEM = buildPlaylistItem({ title: '' });

it('does not restore an item that was removed during the oEmbed request', async () => {
  const database = await createTestDatabase({ playlist_item: [ITEM] });

  await database.runTransaction(async (transaction) => {
    await removePlaylistItem(transaction, ITEM.id);
    await completeItem(transaction, ITEM.id, { title: 'Knee cut' });
  });

  expect(await listItems(database)).toEqual([]);
});
