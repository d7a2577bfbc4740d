import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { FEED_CACHE_STORAGE_KEY } from '@/services/feedCache';
import { buildVideos } from '@test/builders/feed';
import {
  countListedVideos,
  createFeedDevice,
  listVideoTitles,
  pullToRefresh,
  renderFeedApp,
  scrollToEnd,
  SEARCH_LABEL,
  toggleFollow,
} from '@test/feedDevice';
import { advanceTimers, enterText, pressButton, pressTab, selectOption } from '@test/interactions';

const OFFLINE_BANNER = 'Offline – showing saved feed';
const ALL_TITLES = ['Knee cut basics', 'Armbar defence'];

async function restartOffline(device, url = '/') {
  await device.setAirplaneMode(true);
  await device.launchApp(url);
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

it('keeps the videos and shows the banner when the server fails', async () => {
  const { feedApi } = await renderFeedApp();
  feedApi.isReachable = false;

  await pullToRefresh();

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(listVideoTitles()).toEqual(ALL_TITLES);
});

it('keeps the banner during typing while the server fails', async () => {
  const { feedApi } = await renderFeedApp();
  feedApi.isReachable = false;
  await pullToRefresh();

  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'arm');
  await advanceTimers(100);

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

it('removes the banner when Retry reaches the server', async () => {
  const { feedApi } = await renderFeedApp();
  feedApi.isReachable = false;
  await pullToRefresh();

  feedApi.isReachable = true;
  await pressButton('Retry');

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

it('removes the banner when the connection returns', async () => {
  const device = await renderFeedApp();
  await restartOffline(device);

  await device.setAirplaneMode(false);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

it('keeps the cached videos listed when the connection returns', async () => {
  const device = await renderFeedApp('/', { videos: buildVideos(90) });
  await restartOffline(device);

  await device.setAirplaneMode(false);

  expect(countListedVideos()).toBe(90);
});

it('requests the page that failed on Retry', async () => {
  const { feedApi } = await renderFeedApp('/', { videos: buildVideos(90) });
  feedApi.isReachable = false;
  await scrollToEnd();
  const [failedQuery] = feedApi.getFeedPage.mock.lastCall;
  feedApi.getFeedPage.mockClear();

  await pressButton('Retry');

  expect(feedApi.getFeedPage.mock.calls.map(([query]) => query)).toEqual([failedQuery]);
});

it('hides the cached videos of a channel that has become inactive', async () => {
  const device = await renderFeedApp();
  device.feedApi.channels = device.feedApi.channels.filter(({ id }) => id !== 'mat-notes');
  device.feedApi.videos = device.feedApi.videos.filter(({ id }) => id !== 'armbar');
  await pullToRefresh();

  await restartOffline(device);

  expect(listVideoTitles()).toEqual(['Knee cut basics']);
});

it('searches the newest 200 videos, whether or not they were scrolled to', async () => {
  await restartOffline(await renderFeedApp('/', { videos: buildVideos(205) }));

  await enterText(SEARCH_LABEL, '20');

  expect(listVideoTitles().sort()).toEqual(['Video 120', 'Video 20', 'Video 200']);
});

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

it('shows an error with Retry when nothing is cached', async () => {
  const { feedApi, launchApp } = await createFeedDevice();
  feedApi.isReachable = false;
  await launchApp('/');
  expect(screen.getByText('Couldn’t load videos')).toBeOnTheScreen();

  feedApi.isReachable = true;
  await pressButton('Retry');

  expect(listVideoTitles()).toEqual(ALL_TITLES);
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
  AsyncStorage.getItem.mockClear().mockReturnValueOnce(new Promise(() => undefined));
  await launchApp('/');
  expect(AsyncStorage.getItem).toHaveBeenNthCalledWith(1, FEED_CACHE_STORAGE_KEY);

  await pressTab('Journal');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('disables the reachability probe of NetInfo', async () => {
  await renderFeedApp();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
