import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen as routerScreen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildVideo, buildVideos } from '@test/builders/feed';
import { listVideoTitles, renderFeedApp } from '@test/feedDevice';
import { flushAsyncWork, pressButton, pressTab, toggleCheckbox } from '@test/interactions';

const VIDEO_URL = 'https://www.youtube.com/watch?v=knee-cut';

const queryPlayer = () => screen.queryByTestId('video-player', { includeHiddenElements: true });

it('plays the video of a pressed card', async () => {
  await renderFeedApp();

  await pressButton(/^Watch Knee cut basics/);

  expect(queryPlayer().props).toMatchObject({ videoId: 'knee-cut', startSec: 0 });
});

it('unmounts the player when another screen covers it', async () => {
  await renderFeedApp('/video/knee-cut');

  act(() => router.navigate('/channels'));
  await flushAsyncWork();

  expect(queryPlayer()).toBeNull();
});

it('follows the channel', async () => {
  await renderFeedApp('/video/knee-cut');

  await toggleCheckbox('Follow Guard Lab');
  await pressButton('Back');
  await pressTab('Following');

  expect(listVideoTitles()).toEqual(['Knee cut basics']);
});

it('has no follow toggle for an inactive channel', async () => {
  await renderFeedApp('/video/knee-cut', { videos: [buildVideo({ channelId: 'inactive' })] });

  expect(screen.getByRole('heading', { name: 'Knee cut basics' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /^Follow/ })).toBeNull();
});

it('expands a long description', async () => {
  const description = 'Grips\nAngle\nPressure\nFinish';
  await renderFeedApp('/video/knee-cut', { videos: [buildVideo({ description })] });
  expect(screen.getByText(description)).toHaveProp('numberOfLines', 3);

  await pressButton('Show more');

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});

it('shares the title and the link', async () => {
  const { services } = await renderFeedApp('/video/knee-cut');

  await pressButton('Share');

  expect(services.documentAccess.shareText).toHaveBeenCalledWith(`Knee cut basics\n${VIDEO_URL}`);
});

it('opens the video in YouTube', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderFeedApp('/video/knee-cut');

  await pressButton('Open in YouTube');

  expect(openUrl).toHaveBeenCalledWith(VIDEO_URL);
});

it('shows "unavailable" after a playback error, and reloads the player on Retry', async () => {
  await renderFeedApp('/video/knee-cut');
  fireEvent(queryPlayer(), 'error', 'unavailable');
  expect(screen.getByText('Video unavailable')).toBeOnTheScreen();

  await pressButton('Retry playback');

  expect(queryPlayer()).toBeOnTheScreen();
});

it('plays another video of the channel', async () => {
  await renderFeedApp('/video/video-1', { videos: buildVideos(2) });

  await pressButton(/^Video 2/);

  expect(queryPlayer().props.videoId).toBe('video-2');
});

it('shows the details of a cached video while offline', async () => {
  const device = await renderFeedApp();
  await device.setAirplaneMode(true);

  await device.launchApp('/video/knee-cut');

  expect(screen.getByText('Three details that stop the underhook.')).toBeOnTheScreen();
});

it('shows "unavailable" at once while offline', async () => {
  const device = await renderFeedApp();
  await device.setAirplaneMode(true);

  await pressButton(/^Watch Knee cut basics/);

  expect(screen.getByText('Video unavailable')).toBeOnTheScreen();
});

it('shows an error for a video that neither the feed nor oEmbed has', async () => {
  await renderFeedApp('/video/removed');

  expect(screen.getByText('Couldn’t load this video’s details')).toBeOnTheScreen();
});

it('returns to the previous video on Back', async () => {
  await renderFeedApp('/video/video-1', { videos: buildVideos(2) });
  await pressButton(/^Video 2/);

  await pressButton('Back');

  expect(queryPlayer().props.videoId).toBe('video-1');
});

it('opens the page of a technique in the title', async () => {
  await renderFeedApp('/video/knee-cut');

  await pressButton('Knee cut');

  expect(routerScreen).toHaveSearchParams({ name: 'Knee cut' });
});

it('shows the oEmbed title of a video outside the feed', async () => {
  await renderFeedApp('/video/aB3_x-9QzL0');

  expect(
    screen.getByRole('heading', { name: 'Dogfight sweeps from half guard' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Couldn’t/)).toBeNull();
});

it.each([
  ['90', 90],
  ['-1', 0],
  ['soon', 0],
])('for startSec=%s starts at %d s', async (startSec, expectedSec) => {
  await renderFeedApp(`/video/aB3_x-9QzL0?startSec=${startSec}`);

  expect(queryPlayer().props.startSec).toBe(expectedSec);
});
