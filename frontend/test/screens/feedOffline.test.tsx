import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { ApiError } from '@/services/api/apiError';
import { FEED_CACHE_STORAGE_KEY } from '@/services/feedCache';
import { createFakeFeedApi } from '@dev/fakeApi/fakeFeedApi';
import { buildVideo, buildVideos } from '@test/builders/feed';
import {
  countListedVideos,
  createFeedDevice,
  listVideoTitles,
  OFFLINE_BANNER,
  pullToRefresh,
  renderFeedApp,
  restartOffline,
  scrollToEnd,
  SEARCH_LABEL,
  toggleFollow,
} from '@test/feedDevice';
import { advanceTimers, enterText, pressTab, selectOption } from '@test/interactions';

const ALL_TITLES = ['Knee cut basics', 'Armbar defence'];

/** Launches the app with a server that answers the list's pages and fails the cache download. */
async function launchWithFailingDownload(videos) {
  const device = await createFeedDevice({ videos });
  const workingApi = Object.assign(createFakeFeedApi(), { videos });
  device.feedApi.getFeedPage.mockImplementation((query) =>
    query.limit === 100
      ? Promise.reject(new ApiError('unreachable'))
      : workingApi.getFeedPage(query),
  );
  await device.launchApp('/');
  return device;
}

it('acceptance 11: shows the cached videos with a banner in airplane mode', async () => {
  await restartOffline(await renderFeedApp());

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(listVideoTitles()).toEqual(ALL_TITLES);
});

it('shows the cached videos on a second offline launch a week later', async () => {
  const device = await renderFeedApp();
  await restartOffline(device);

  jest.setSystemTime(Date.now() + millisecondsInWeek);
  await device.launchApp('/');

  expect(listVideoTitles()).toEqual(ALL_TITLES);
});

it('keeps the cache of a section that is not opened during a launch', async () => {
  const device = await renderFeedApp('/mobility');
  await device.launchApp('/');
  await advanceTimers(6 * millisecondsInMinute);
  await pullToRefresh();

  await restartOffline(device, '/mobility');

  expect(listVideoTitles()).toEqual(['Hip opener']);
});

it('hides the cached videos of a channel that has become inactive', async () => {
  const device = await renderFeedApp();
  device.feedApi.channels = device.feedApi.channels.filter(({ id }) => id !== 'mat-notes');
  device.feedApi.videos = device.feedApi.videos.filter(({ id }) => id !== 'armbar');
  await pullToRefresh();

  await restartOffline(device);

  expect(listVideoTitles()).toEqual(['Knee cut basics']);
});

it.each([
  ['200', ['Video 200']],
  ['201', []],
])(
  'searches only the newest 200 videos for %j, without a scroll to them',
  async (text, expectedTitles) => {
    await restartOffline(await renderFeedApp('/', { videos: buildVideos(205) }));

    await enterText(SEARCH_LABEL, text);

    expect(listVideoTitles()).toEqual(expectedTitles);
  },
);

it('does not download the cache again while the feed is unchanged', async () => {
  const { feedApi, launchApp } = await renderFeedApp();
  feedApi.getFeedPage.mockClear();

  await launchApp('/');

  expect(feedApi.getFeedPage).toHaveBeenCalledTimes(1);
});

it('drops a video from the cache once it has left the feed', async () => {
  const device = await renderFeedApp();
  device.feedApi.videos = device.feedApi.videos.slice(1);
  await pullToRefresh();

  await restartOffline(device);

  expect(listVideoTitles()).toEqual(['Armbar defence']);
});

it('filters the cached videos by a channel chip', async () => {
  await restartOffline(await renderFeedApp());

  await selectOption('Mat Notes');

  expect(listVideoTitles()).toEqual(['Armbar defence']);
});

it('fills Following from the cached videos', async () => {
  await restartOffline(await renderFeedApp());

  await toggleFollow('Guard Lab');
  await pressTab('Following');

  expect(listVideoTitles()).toEqual(['Knee cut basics']);
});

it.each([
  ['truncated JSON', (json) => json.slice(0, 200)],
  ['JSON of another shape', () => '[1, 2]'],
  ['a video with an invalid field', (json) => json.replace('"Knee cut basics"', '{}')],
])('rebuilds a cache that holds %s, and keeps the follows', async (_name, corruptJson) => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const device = await renderFeedApp();
  await toggleFollow('Guard Lab');
  const json = await AsyncStorage.getItem(FEED_CACHE_STORAGE_KEY);
  await AsyncStorage.setItem(FEED_CACHE_STORAGE_KEY, corruptJson(json));

  await device.launchApp('/');
  await restartOffline(device);
  await pressTab('Following');

  expect(listVideoTitles()).toEqual(['Knee cut basics']);
});

it('opens the journal while the cache is still being read', async () => {
  const { launchApp } = await createFeedDevice();
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem
    .mockClear()
    .mockImplementation((key) =>
      key === FEED_CACHE_STORAGE_KEY ? new Promise(() => undefined) : getItem(key),
    );
  await launchApp('/');
  AsyncStorage.getItem.mockImplementation(getItem);
  expect(AsyncStorage.getItem).toHaveBeenCalledWith(FEED_CACHE_STORAGE_KEY);

  await pressTab('Journal');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('saves the pages that were seen although the download fails', async () => {
  const device = await launchWithFailingDownload(buildVideos(30));
  await scrollToEnd();

  await restartOffline(device);

  expect(countListedVideos()).toBe(30);
});

it('repeats a failed download at the next launch', async () => {
  const device = await launchWithFailingDownload(buildVideos(150));
  device.feedApi.getFeedPage.mockRestore();
  await device.launchApp('/');

  await restartOffline(device);

  expect(countListedVideos()).toBe(150);
});

it('saves a title that changed below the first page', async () => {
  const videos = buildVideos(30);
  const device = await renderFeedApp('/', { videos });
  videos[25] = { ...videos[25], title: 'Retitled' };
  await device.launchApp('/');
  await scrollToEnd();

  await restartOffline(device);
  await enterText(SEARCH_LABEL, 'retitled');

  expect(listVideoTitles()).toEqual(['Retitled']);
});

it('opens a cache in the format of release 1.0.0', async () => {
  const device = await createFeedDevice();
  const queries = [{ queryKey: ['cachedVideos', 'bjj'], state: { data: [buildVideo()] } }];
  await AsyncStorage.setItem('feedCache', JSON.stringify({ clientState: { queries } }));

  await restartOffline(device);

  expect(listVideoTitles()).toEqual(['Knee cut basics']);
});
