import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { buildVideo, buildVideos } from '@test/builders/feed';
import { listVideoTitles, renderFeedApp, toggleCheckbox } from '@test/feedDevice';
import { flushAsyncWork, pressButton, pressTab } from '@test/interactions';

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
  expect(screen.queryByRole('checkbox')).toBeNull();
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

it('shows an error for an unknown video', async () => {
  await renderFeedApp('/video/unknown');

  expect(screen.getByText('Couldn’t load this video’s details')).toBeOnTheScreen();
});
