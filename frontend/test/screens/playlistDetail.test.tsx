import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { listVideoTitles, renderFeedApp } from '@test/feedDevice';
import { enterText, pressButton } from '@test/interactions';

const PLAYLIST_URL = '/playlists/guard';
const RECORDS = {
  playlist: [buildPlaylist()],
  playlist_item: [
    buildPlaylistItem(),
    buildPlaylistItem({
      videoId: 'armbar',
      title: 'Armbar defence',
      sortIndex: 1,
      note: 'Grip detail',
      startSec: 150,
    }),
  ],
};

const renderPlaylist = (options?) => renderFeedApp(PLAYLIST_URL, { records: RECORDS, ...options });
const getPlayer = () => screen.getByTestId('video-player');

async function emitPlayerEvent(eventName, ...eventArguments) {
  await pressButton(/^Watch Knee cut basics/);
  fireEvent(getPlayer(), eventName, ...eventArguments);
  await pressButton('Back');
}

it('reorders a video without a gesture', async () => {
  await renderPlaylist();

  await pressButton('Options for Armbar defence');
  await pressButton('Move up');

  expect(listVideoTitles()).toEqual(['Armbar defence', 'Knee cut basics']);
});

it('restores a removed video with its note on Undo', async () => {
  await renderPlaylist();
  await pressButton('Options for Armbar defence');
  await pressButton('Remove');
  expect(listVideoTitles()).toEqual(['Knee cut basics']);

  await pressButton('Undo');

  expect(screen.getByText('Grip detail')).toBeOnTheScreen();
});

it('plays from a saved start time', async () => {
  await renderPlaylist();
  await pressButton('Options for Knee cut basics');
  await pressButton('Note and clip');
  await enterText('Start minute', '1');
  await enterText('Start second', '5');
  await pressButton('Save');

  await pressButton(/^Watch Knee cut basics/);

  expect(getPlayer().props.startSec).toBe(65);
});

it('saves a note from the video screen', async () => {
  await renderPlaylist();
  await pressButton(/^Watch Knee cut basics/);

  await pressButton(/^Note and clip/);
  await enterText('Note', 'Head low');
  await pressButton('Save');

  expect(screen.getByText('Head low')).toBeOnTheScreen();
});

it('continues with the next video at its start time', async () => {
  await renderPlaylist();
  await pressButton(/^Watch Knee cut basics/);

  await pressButton(/^Up next/);

  expect(getPlayer().props).toMatchObject({ videoId: 'armbar', startSec: 150 });
});

it('shows a saved video that has left the feed', async () => {
  await renderPlaylist({ videos: [] });

  await pressButton('Watch Knee cut basics, Guard Lab, 9:04');

  expect(screen.getByRole('heading', { name: 'Knee cut basics' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Couldn’t/)).toBeNull();
});

it('marks a removed video as unavailable, also after a restart', async () => {
  const { launchApp } = await renderPlaylist();

  await emitPlayerEvent('error', 'unavailable');
  await launchApp(PLAYLIST_URL);

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

it('clears the mark when the video plays again', async () => {
  await renderPlaylist();
  await emitPlayerEvent('error', 'unavailable');

  await emitPlayerEvent('stateChange', 'playing');

  expect(screen.queryByText('Unavailable')).toBeNull();
});

it('marks nothing after a network failure', async () => {
  await renderPlaylist();

  await emitPlayerEvent('error', 'load_failed');

  expect(screen.queryByText('Unavailable')).toBeNull();
});

it('shares the playlist as text with links', async () => {
  const { services } = await renderPlaylist();

  await pressButton('Share playlist');

  expect(services.documentAccess.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Guard',
    '',
    '1. Knee cut basics (Guard Lab)',
    'https://www.youtube.com/watch?v=knee-cut',
    '',
    '2. Armbar defence (Guard Lab)',
    'Grip detail',
    'https://www.youtube.com/watch?v=armbar&t=150s',
  ]);
});

it('closes the screen when the playlist is deleted', async () => {
  await renderFeedApp('/playlists', { records: RECORDS });
  await pressButton('Guard, 2 videos');

  await pressButton('Playlist options');
  await pressButton('Delete');
  await pressButton('Delete playlist');

  expect(screen.getByText('No playlists yet')).toBeOnTheScreen();
});

it('shows a message when the playlist does not exist', async () => {
  await renderFeedApp(PLAYLIST_URL);

  expect(screen.getByText('This playlist was deleted')).toBeOnTheScreen();
});
