import { fireEvent, screen } from '@testing-library/react-native';

import { listItems } from '@/db/playlists/playlistItemQueries';
import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { renderFeedApp } from '@test/feedDevice';
import { enterText, flushAsyncWork, pressButton, toggleCheckbox } from '@test/interactions';

const ITEMS = [
  buildPlaylistItem({ startSec: 10, endSec: 40 }),
  buildPlaylistItem({ videoId: 'armbar', sortIndex: 1, startSec: 150 }),
];

const renderVideo = (url = '/video/knee-cut?playlistId=guard', items = ITEMS) =>
  renderFeedApp(url, { records: { playlist: [buildPlaylist()], playlist_item: items } });
const getPlayer = () => screen.getByTestId('video-player', { includeHiddenElements: true });
const getFirstItem = async ({ database }) => (await listItems(database))[0];

async function emitPlayerEvent(eventName, value) {
  fireEvent(getPlayer(), eventName, value);
  await flushAsyncWork();
}

function pressButtonAt({ services }, timeSec, label) {
  services.VideoPlayer.handle.getCurrentTime.mockResolvedValue(timeSec);
  return pressButton(label);
}

it.each(['/video/knee-cut?playlistId=guard', '/video/knee-cut'])(
  'marks a clip on the saved video at %s',
  async (url) => {
    const device = await renderVideo(url);

    await pressButtonAt(device, 150.4, 'Start here');
    await pressButtonAt(device, 190.2, 'End here');

    expect(await getFirstItem(device)).toMatchObject({ startSec: 150, endSec: 190 });
  },
);

it('keeps the player mounted when the start is marked', async () => {
  const device = await renderVideo();
  const player = getPlayer();

  await pressButtonAt(device, 20, 'Start here');

  expect(player).toBeOnTheScreen();
});

it.each([
  ['where it was', 25.6, 25],
  ['at the start of a finished clip', 40.1, 10],
])('resumes %s on Back from a technique page', async (_name, timeSec, expectedSec) => {
  const { services } = await renderVideo('/video/knee-cut');
  services.VideoPlayer.handle.getCurrentTime.mockResolvedValue(timeSec);
  await emitPlayerEvent('stateChange', 'playing');
  await pressButton('Knee cut');

  await pressButton('Back');

  expect(getPlayer().props.startSec).toBe(expectedSec);
});

it('restores a cleared clip on Undo', async () => {
  const device = await renderVideo();
  await pressButton('Clear clip');
  expect(screen.getByText('Cleared the clip 0:10–0:40')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await getFirstItem(device)).toEqual(ITEMS[0]);
});

it('saves a clip that was marked before the video was added', async () => {
  const device = await renderVideo('/video/knee-cut', []);
  await pressButtonAt(device, 30, 'End here');

  await pressButton('Add to playlist');
  await toggleCheckbox('Guard');

  expect(await getFirstItem(device)).toMatchObject({ startSec: null, endSec: 30 });
});

it('autoplays the first video on "Play all"', async () => {
  await renderVideo('/playlists/guard');

  await pressButton('Play all');

  expect(getPlayer().props).toMatchObject({ videoId: 'knee-cut', startSec: 10, autoplays: true });
});

it('autoplays the next clip at the same speed', async () => {
  await renderVideo();
  await emitPlayerEvent('playbackRateChange', 0.5);

  await emitPlayerEvent('stateChange', 'ended');

  expect(getPlayer().props).toMatchObject({
    videoId: 'armbar',
    startSec: 150,
    autoplays: true,
    initialRate: 0.5,
  });
});

it('skips an unavailable video during autoplay', async () => {
  await renderVideo('/video/knee-cut?playlistId=guard&autoplay=true');

  await emitPlayerEvent('error', 'unavailable');

  expect(getPlayer().props.videoId).toBe('armbar');
});

it('keeps a note that is being typed when the video ends', async () => {
  await renderVideo();
  await pressButton(/^Note and clip/);
  await enterText('Note', 'Head low');

  await emitPlayerEvent('stateChange', 'ended');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Head low');
});
