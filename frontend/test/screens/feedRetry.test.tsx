import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { Image } from 'expo-image';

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
} from '@test/feedDevice';
import { advanceTimers, pressButton, pressTab } from '@test/interactions';

/** Caches both sections, then launches the app again while the server is down. */
async function launchWithFailingServer(url = '/') {
  const device = await renderFeedApp();
  await pressTab('Mobility');
  await pressTab('Train');
  device.feedApi.isReachable = false;
  await device.launchApp(url);
  device.feedApi.getFeedPage.mockClear();
  return device;
}

/** A retry mounts a new instance, which requests the image again. */
function getThumbnailInstance() {
  return screen.UNSAFE_getByType(Image).instance;
}

it('keeps the videos and shows the banner when the server fails', async () => {
  const { feedApi } = await renderFeedApp();
  feedApi.isReachable = false;

  await pullToRefresh();

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(listVideoTitles()).toEqual(['Knee cut basics', 'Armbar defence']);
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

it('shows an error with Retry when nothing is cached', async () => {
  const { feedApi, launchApp } = await createFeedDevice();
  feedApi.isReachable = false;
  await launchApp('/');
  expect(screen.getByText('Couldn’t load videos')).toBeOnTheScreen();

  feedApi.isReachable = true;
  await pressButton('Retry');

  expect(listVideoTitles()).toEqual(['Knee cut basics', 'Armbar defence']);
});

it('disables the reachability probe of NetInfo', async () => {
  await renderFeedApp();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('removes the banner without input after the server returns', async () => {
  const { feedApi } = await launchWithFailingServer();
  await advanceTimers(5 * millisecondsInMinute);

  feedApi.isReachable = true;
  await advanceTimers(30_000);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

it('loads the channels without input after the server returns', async () => {
  const { feedApi, launchApp } = await createFeedDevice();
  feedApi.isReachable = false;
  await launchApp('/');

  feedApi.isReachable = true;
  await advanceTimers(2000);

  expect(screen.getByRole('radio', { name: 'Mat Notes' })).toBeOnTheScreen();
});

it('retries after 2, 6, 14 and 30 seconds', async () => {
  const { feedApi } = await launchWithFailingServer();
  const requestCounts = [];

  for (const delayMs of [2000, 4000, 8000, 16_000]) {
    await advanceTimers(delayMs);
    requestCounts.push(feedApi.getFeedPage.mock.calls.length);
  }

  expect(requestCounts).toEqual([1, 2, 3, 4]);
});

it('does not retry while no feed is visible', async () => {
  const { feedApi } = await launchWithFailingServer();
  await pressTab('Timer');

  await advanceTimers(millisecondsInMinute);

  expect(feedApi.getFeedPage).not.toHaveBeenCalled();
});

it('retries at once when the feed becomes visible again', async () => {
  const { feedApi } = await launchWithFailingServer();
  await pressTab('Timer');
  await advanceTimers(millisecondsInMinute);
  feedApi.isReachable = true;

  await pressTab('Train');

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

it('brings Mobility online after a Retry in Train', async () => {
  const { feedApi } = await launchWithFailingServer('/mobility');
  await pressTab('Train');
  feedApi.isReachable = true;

  await pressButton('Retry');

  expect(screen.queryByText(OFFLINE_BANNER, { includeHiddenElements: true })).toBeNull();
});

it('reloads a failed thumbnail after a delay', async () => {
  await renderFeedApp('/', { videos: [buildVideo()] });
  const failedInstance = getThumbnailInstance();
  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  await advanceTimers(2000);

  expect(getThumbnailInstance() === failedInstance).toBe(false);
});

it('reloads a failed thumbnail as soon as the connection returns', async () => {
  const device = await renderFeedApp('/', { videos: [buildVideo()] });
  await device.setAirplaneMode(true);
  const failedInstance = getThumbnailInstance();
  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  await device.setAirplaneMode(false);

  expect(getThumbnailInstance() === failedInstance).toBe(false);
});
