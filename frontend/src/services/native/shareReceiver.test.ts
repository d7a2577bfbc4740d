import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { shareReceiver } from './shareReceiver';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const onText = jest.fn();

/** Like the native module, returns the payload until it is cleared. */
function storeSharedText(value) {
  getSharedPayloads.mockReturnValue([{ value, shareType: 'text', mimeType: 'text/plain' }]);
}

function emitUrlEvent() {
  Linking.addEventListener.mock.lastCall[1]({ url: 'underhook://expo-sharing' });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  getSharedPayloads.mockReturnValue([]);
  clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
});

it('delivers the share that launched the app', () => {
  storeSharedText('Watch this');

  shareReceiver.subscribeToText(onText);

  expect(onText.mock.calls).toEqual([['Watch this']]);
});

it('delivers a share to the running app', () => {
  shareReceiver.subscribeToText(onText);

  storeSharedText('Watch this');
  emitUrlEvent();

  expect(onText.mock.calls).toEqual([['Watch this']]);
});

it('delivers a share only once', () => {
  storeSharedText('Watch this');
  shareReceiver.subscribeToText(onText);

  emitUrlEvent();

  expect(onText).toHaveBeenCalledTimes(1);
});

it('reads no payload on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  shareReceiver.subscribeToText(onText);

  expect(getSharedPayloads).not.toHaveBeenCalled();
});
