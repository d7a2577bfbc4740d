import { addDays } from 'date-fns/addDays';

import { annotatePlaylistItem, listItems } from '@/db/playlists/playlistItemQueries';
import { createFakeFeedApi } from '@dev/fakeApi/fakeFeedApi';
import { buildVideo } from '@test/builders/feed';
import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { createTestDatabase } from '@test/testDatabase';

import { updateSavedDurations } from './savedDurations';

const SAVED_AT = new Date('2027-01-01T10:00:00Z');
const ITEM = buildPlaylistItem({ durationSec: 544 });

let database;
let feedApi;

beforeEach(async () => {
  jest.useFakeTimers({ now: SAVED_AT, advanceTimers: true });
  database = await createTestDatabase({ playlist: [buildPlaylist()], playlist_item: [ITEM] });
  feedApi = createFakeFeedApi();
});

/** Returns the item's `durationSec` after an update `dayCount` days after `SAVED_AT`. */
async function updateAfterDays(dayCount) {
  jest.setSystemTime(addDays(SAVED_AT, dayCount));
  await updateSavedDurations(database, feedApi);
  return (await listItems(database))[0].durationSec;
}

it.each([
  [13, 544],
  [15, 500],
  [90, 500],
])('after %d days, with a new duration on the server, stores %d', async (dayCount, expectedSec) => {
  feedApi.videos = [buildVideo({ durationSec: 500 })];

  expect(await updateAfterDays(dayCount)).toBe(expectedSec);
});

it.each([
  [20, 544],
  [22, null],
])('after %d days, without a server, stores %p', async (dayCount, expectedSec) => {
  feedApi.isReachable = false;

  expect(await updateAfterDays(dayCount)).toBe(expectedSec);
});

it('clears the duration of a video that the server no longer has', async () => {
  expect(await updateAfterDays(15)).toBeNull();
});

it('renews a duration that the server confirms', async () => {
  feedApi.videos = [buildVideo({ durationSec: 544 })];
  await updateAfterDays(15);
  feedApi.isReachable = false;

  expect(await updateAfterDays(30)).toBe(544);
});

it('does not renew a duration when the note is edited', async () => {
  feedApi.isReachable = false;
  jest.setSystemTime(addDays(SAVED_AT, 20));
  await database.runTransaction((transaction) =>
    annotatePlaylistItem(transaction, { id: ITEM.id, note: 'Head low' }),
  );

  expect(await updateAfterDays(22)).toBeNull();
});
