import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { buildPlaylist, buildPlaylistItem, buildPlaylists } from '@test/builders/playlists';
import { renderFeedApp } from '@test/feedDevice';
import {
  enterText,
  flushAsyncWork,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@test/interactions';

const renderPlaylists = (playlist, url = '/playlists') =>
  renderFeedApp(url, { records: { playlist } });
const listRowLabels = () =>
  screen
    .queryAllByRole('button', { name: /, \d+ videos?/ })
    .map(({ props }) => props.accessibilityLabel);

async function selectMenuAction(playlistName, actionLabel) {
  await pressButton(`Options for ${playlistName}`);
  await pressButton(actionLabel);
}

async function dropFirstOfTwoRowsLast() {
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
  act(() => onDragEnd({ from: 0, to: 1, data: [data[1], data[0]] }));
  await flushAsyncWork();
}

it('acceptance 7: a playlist is created, filled, pinned and deleted', async () => {
  const { launchApp } = await renderPlaylists(buildPlaylists(['Mount']));
  await pressButton('New playlist');
  await enterText('Name', 'Guard');
  await pressButton('Create playlist');
  await selectMenuAction('Guard', 'Move down');
  await launchApp('/video/knee-cut');
  await pressButton('Add to playlist');
  await toggleCheckbox('Guard');
  await launchApp('/playlists');
  expect(listRowLabels()).toEqual(['Mount, 0 videos', 'Guard, 1 video']);

  await selectMenuAction('Guard', 'Pin');
  expect(listRowLabels()).toEqual(['Guard, pinned, 1 video', 'Mount, 0 videos']);

  await selectMenuAction('Guard', 'Delete');
  await pressButton('Delete playlist');
  await launchApp('/playlists');
  expect(listRowLabels()).toEqual(['Mount, 0 videos']);
});

it('creates one playlist on a double tap', async () => {
  await renderPlaylists([]);
  await pressButton('Create');
  await enterText('Name', 'Guard');

  const createButton = screen.getByRole('button', { name: 'Create playlist' });
  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await flushAsyncWork();

  expect(listRowLabels()).toEqual(['Guard, 0 videos']);
});

it('keeps the typed name when saving fails', async () => {
  const { connection } = await renderPlaylists([]);
  await pressButton('Create');
  await enterText('Name', 'Guard');
  connection.failurePattern = /insert into "playlist"/;

  await pressButton('Create playlist');

  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Guard');
});

it('changes the name and the category', async () => {
  await renderPlaylists([buildPlaylist()]);

  await selectMenuAction('Guard', 'Rename');
  await enterText('Name', ' Half guard ');
  fireEvent.press(screen.getAllByRole('radio', { name: 'Position' }).at(-1));
  await pressButton('Save playlist');

  expect(listRowLabels()).toEqual(['Half guard, 0 videos · Position']);
});

it('keeps a playlist whose deletion is cancelled', async () => {
  await renderPlaylists([buildPlaylist()]);

  await selectMenuAction('Guard', 'Delete');
  await pressButton('Cancel');

  expect(listRowLabels()).toHaveLength(1);
});

it('filters by gameplan category', async () => {
  await renderPlaylists([
    buildPlaylist({ gameplanCategory: 'position' }),
    ...buildPlaylists(['Chokes']),
  ]);

  await selectOption('Position');

  expect(listRowLabels()).toEqual(['Guard, 0 videos · Position']);
});

it('clears a filter that would hide a new playlist', async () => {
  await renderPlaylists([buildPlaylist({ gameplanCategory: 'position' })]);
  await selectOption('Position');
  await pressButton('New playlist');
  await enterText('Name', 'Chokes');
  await selectOption('None');

  await pressButton('Create playlist');

  expect(listRowLabels()).toEqual(['Chokes, 0 videos', 'Guard, 0 videos · Position']);
});

it('warns of a duplicate name', async () => {
  await renderPlaylists([buildPlaylist()]);
  await pressButton('New playlist');

  await enterText('Name', ' guard ');

  expect(screen.getByText('You already have a playlist called “Guard”.')).toBeOnTheScreen();
});

it('does not warn of the name of the edited playlist', async () => {
  await renderPlaylists([buildPlaylist()]);

  await selectMenuAction('Guard', 'Rename');

  expect(screen.queryByText(/^You already have/)).toBeNull();
});

it('keeps a dropped order after a restart', async () => {
  const { launchApp } = await renderPlaylists(buildPlaylists(['A', 'B']));

  await dropFirstOfTwoRowsLast();
  await launchApp('/playlists');

  expect(listRowLabels()).toEqual(['B, 0 videos', 'A, 0 videos']);
});

it('reverts a drop that cannot be saved', async () => {
  const { connection } = await renderPlaylists(buildPlaylists(['A', 'B']));
  connection.failurePattern = /insert into "playlist"/;

  await dropFirstOfTwoRowsLast();

  expect(listRowLabels()).toEqual(['A, 0 videos', 'B, 0 videos']);
});

it('summarises the playlists on the More screen', async () => {
  await renderFeedApp('/more', {
    records: { playlist: buildPlaylists(['guard', 'mount']), playlist_item: [buildPlaylistItem()] },
  });

  expect(screen.getByText('2 playlists · 1 video')).toBeOnTheScreen();
});

describe('the bookmark on a feed card', () => {
  it('creates a playlist that holds the video', async () => {
    const { launchApp } = await renderPlaylists([], '/');

    await pressButton('Add to playlist: Knee cut basics');
    await pressButton('New playlist');
    await enterText('Name', 'Passing');
    await pressButton('Create playlist');

    await launchApp('/playlists');
    expect(listRowLabels()).toEqual(['Passing, 1 video']);
  });

  it('removes the video from an unchecked playlist', async () => {
    await renderFeedApp('/', {
      records: { playlist: [buildPlaylist()], playlist_item: [buildPlaylistItem()] },
    });

    await pressButton('Change playlists: Knee cut basics');
    await toggleCheckbox('Guard');

    expect(screen.getByRole('checkbox', { name: 'Guard' })).toHaveTextContent(/0 videos/);
  });

  it('keeps the note and start time when a playlist is unchecked and checked again', async () => {
    const item = buildPlaylistItem({ note: 'Head low', startSec: 150 });
    const { launchApp } = await renderFeedApp('/', {
      records: { playlist: [buildPlaylist()], playlist_item: [item] },
    });
    await pressButton('Change playlists: Knee cut basics');

    await toggleCheckbox('Guard');
    await toggleCheckbox('Guard');

    await launchApp('/playlists/guard');
    expect(screen.getByRole('button', { name: /From 2:30, Head low$/ })).toBeOnTheScreen();
  });

  it('restores the note and clip on Undo after the sheet has closed', async () => {
    const item = buildPlaylistItem({ note: 'Head low', startSec: 150, endSec: 190 });
    const { launchApp } = await renderFeedApp('/', {
      records: { playlist: [buildPlaylist()], playlist_item: [item] },
    });
    await pressButton('Change playlists: Knee cut basics');
    await toggleCheckbox('Guard');
    await pressButton('Close');
    expect(screen.getByText('Removed “Knee cut basics”')).toBeOnTheScreen();

    await pressButton('Undo');

    await launchApp('/playlists/guard');
    expect(screen.getByRole('button', { name: /2:30–3:10, Head low$/ })).toBeOnTheScreen();
  });

  it('finds a playlist in a long list by name', async () => {
    const names = Array.from({ length: 40 }, (_, index) => `Playlist ${index + 1}`);
    await renderPlaylists(buildPlaylists(names), '/');

    await pressButton('Add to playlist: Knee cut basics');
    await enterText('Search playlists', '40');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Playlist 40');
  });
});
