import { act, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import * as rowModule from '@/components/ui/ReorderableRow';
import { SORT_INDEX_GAP } from '@/utils/playlists/sortOrder';
import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { flushAsyncWork, pressButton } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const ITEMS = Array.from({ length: 500 }, (_, index) =>
  buildPlaylistItem({
    videoId: `video-${index}`,
    title: `Video ${index}`,
    sortIndex: index * SORT_INDEX_GAP,
  }),
);

const rowSpy = jest.spyOn(rowModule, 'ReorderableRow');
const listRenderedTitles = () => rowSpy.mock.calls.map(([{ name }]) => name);

beforeEach(async () => {
  await renderApp('/playlists/guard', {
    records: { playlist: [buildPlaylist()], playlist_item: ITEMS },
  });
  rowSpy.mockClear();
});

it('renders only the moved row after a drop', async () => {
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;

  act(() => onDragEnd({ from: 0, to: 8, data: data.slice(1).toSpliced(8, 0, data[0]) }));
  await flushAsyncWork();

  expect(listRenderedTitles()).toEqual(['Video 0']);
});

it('renders only the row that enters the window after a removal', async () => {
  await pressButton('Options for Video 0');
  await pressButton('Remove');

  expect(listRenderedTitles()).toEqual(['Video 10']);
});
