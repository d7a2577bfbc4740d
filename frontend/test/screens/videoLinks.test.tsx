import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { redirectSystemPath } from '@/app/+native-intent';
import { listItems } from '@/db/playlists/playlistItemQueries';
import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { listVideoTitles, renderFeedApp, SEARCH_LABEL } from '@test/feedDevice';
import { enterText, flushAsyncWork, pressButton, toggleCheckbox } from '@test/interactions';

const VIDEO_ID = 'aB3_x-9QzL0';
const MESSAGE = `Try this https://youtu.be/${VIDEO_ID}?t=90`;
const TITLE = 'Dogfight sweeps from half guard';
const SAVED_ITEM = { videoId: VIDEO_ID, startSec: 90, title: TITLE, channelName: 'Sunday Rolls' };

const renderWithPlaylist = (url, items = []) =>
  renderFeedApp(url, { records: { playlist: [buildPlaylist()], playlist_item: items } });

async function addLink(text, submitLabel = 'Add video') {
  await pressButton('Add link');
  await enterText('YouTube link', text);
  await pressButton(submitLabel);
}

async function shareText({ shareReceiver }, text) {
  act(() => shareReceiver.subscribeToText.mock.lastCall[0](text));
  await flushAsyncWork();
}

it('saves a link from Playlist Detail', async () => {
  const { database } = await renderWithPlaylist('/playlists/guard');

  await addLink(MESSAGE);

  expect(await listItems(database)).toMatchObject([SAVED_ITEM]);
});

it('saves a link from Playlists', async () => {
  const { database } = await renderWithPlaylist('/playlists');

  await addLink(MESSAGE, 'Choose playlist');
  await toggleCheckbox('Guard');

  expect(await listItems(database)).toMatchObject([SAVED_ITEM]);
});

it('saves a link from the feed search', async () => {
  const { database } = await renderWithPlaylist('/');

  await enterText(SEARCH_LABEL, MESSAGE);
  await pressButton('Add to playlist');
  await toggleCheckbox('Guard');

  expect(await listItems(database)).toMatchObject([SAVED_ITEM]);
});

it('saves a link from Video Detail', async () => {
  const { database } = await renderWithPlaylist(`/video/${VIDEO_ID}?startSec=90`);

  await pressButton('Add to playlist');
  await toggleCheckbox('Guard');

  expect(await listItems(database)).toMatchObject([SAVED_ITEM]);
});

describe('a share from another app', () => {
  it('opens Playlists', async () => {
    // The test router drops the host of its initial URL.
    await renderWithPlaylist(redirectSystemPath({ path: 'underhook://expo-sharing' }));

    expect(screen.getByRole('heading', { name: 'Playlists' })).toBeOnTheScreen();
  });

  it('saves its link', async () => {
    const { database, services } = await renderWithPlaylist('/playlists');

    await shareText(services, MESSAGE);
    await toggleCheckbox('Guard');

    expect(await listItems(database)).toMatchObject([SAVED_ITEM]);
  });

  it('gets a message if it has no YouTube link', async () => {
    const { services } = await renderWithPlaylist('/playlists');

    await shareText(services, 'See you at six');

    expect(screen.getByText(/^Nothing saved/)).toBeOnTheScreen();
  });
});

it('keeps other text in the field and shows an error', async () => {
  await renderWithPlaylist('/playlists/guard');

  await addLink('https://example.com/armbar');

  expect(screen.getByText(/^That isn’t a link to a YouTube video/)).toBeOnTheScreen();
  expect(screen.getByLabelText('YouTube link')).toHaveDisplayValue('https://example.com/armbar');
});

it('completes a link that was saved offline, also after a restart', async () => {
  const device = await renderWithPlaylist('/playlists/guard');
  await device.setAirplaneMode(true);
  await addLink(MESSAGE);
  await device.launchApp('/playlists/guard');
  expect(listVideoTitles()).toEqual(['YouTube video']);

  await device.setAirplaneMode(false);

  expect(listVideoTitles()).toEqual([TITLE]);
});

it('marks the link of a removed video as unavailable', async () => {
  await renderWithPlaylist('/playlists/guard');

  await addLink('https://youtu.be/removed0000');

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

it('offers the start time of a link that the playlist already holds', async () => {
  const item = buildPlaylistItem({ videoId: VIDEO_ID, note: 'Head low', startSec: 5 });
  const { database } = await renderWithPlaylist('/playlists/guard', [item]);
  await addLink(MESSAGE);
  expect(await listItems(database)).toEqual([item]);

  await pressButton('Start at 1:30');

  expect(await listItems(database)).toEqual([{ ...item, startSec: 90 }]);
});

it('refreshes an outdated durationSec at launch', async () => {
  const device = await renderWithPlaylist('/journal', [buildPlaylistItem({ durationSec: 1 })]);
  jest.setSystemTime(addDays(new Date(), 15));

  await device.launchApp('/journal');
  await flushAsyncWork();

  expect(await listItems(device.database)).toMatchObject([{ durationSec: 544 }]);
});
