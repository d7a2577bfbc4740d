import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { List } from '@/components/ui/List';

import { buildChannel, buildVideo } from './builders/feed';
import { flushAsyncWork, pressButton, toggleCheckbox } from './interactions';
import { createTestDevice } from './testDevice';

export const SEARCH_LABEL = 'Search videos or channels';
export const OFFLINE_BANNER = 'Offline – showing saved feed';

const CHANNELS = [
  buildChannel(),
  buildChannel({ id: 'mat-notes', name: 'Mat Notes' }),
  buildChannel({ id: 'open-mat', name: 'Open Mat' }),
  buildChannel({ id: 'loose-hips', name: 'Loose Hips', section: 'mobility' }),
];

const VIDEOS = [
  buildVideo(),
  buildVideo({
    id: 'armbar',
    title: 'Armbar defence',
    channelId: 'mat-notes',
    channelName: 'Mat Notes',
    durationSec: null,
  }),
  buildVideo({
    id: 'hip-opener',
    title: 'Hip opener',
    channelId: 'loose-hips',
    channelName: 'Loose Hips',
    section: 'mobility',
  }),
];

/** A test device whose server has `videos`, and whose connection can be switched off. */
export async function createFeedDevice({ videos = VIDEOS, records = {} } = {}) {
  const device = await createTestDevice({ records });
  const feedApi = Object.assign(device.services.api.feed, { channels: CHANNELS, videos });
  jest.spyOn(feedApi, 'getFeedPage');

  // Like NetInfo, this reports the current state to each new listener.
  const listeners = new Set();
  let state = { isConnected: true };
  NetInfo.addEventListener.mockImplementation((listener) => {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  });

  return {
    ...device,
    feedApi,
    async setAirplaneMode(isEnabled) {
      feedApi.isReachable = !isEnabled;
      state = { isConnected: !isEnabled };
      act(() => listeners.forEach((listener) => listener(state)));
      await flushAsyncWork();
    },
  };
}

export async function renderFeedApp(url = '/', deviceOptions?) {
  const device = await createFeedDevice(deviceOptions);
  await device.launchApp(url);
  return device;
}

export async function restartOffline(device, url = '/') {
  await device.setAirplaneMode(true);
  await device.launchApp(url);
}

export function listVideoTitles() {
  return screen
    .queryAllByRole('button', { name: /^Watch / })
    .map(({ props }) => /^Watch (.*?),/.exec(props.accessibilityLabel)[1]);
}

/** Includes the videos that the virtualised list has not rendered. */
export function countListedVideos() {
  const lists = screen.UNSAFE_getAllByType(List);
  return lists.find(({ props }) => props.testID === 'feed-list').props.data.length;
}

export async function scrollToEnd() {
  fireEvent(screen.getByTestId('feed-list'), 'endReached');
  await flushAsyncWork();
}

export async function toggleFollow(channelName) {
  await pressButton('Channels');
  await toggleCheckbox(`Follow ${channelName}`);
  await pressButton('Back');
}

export async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushAsyncWork();
}
