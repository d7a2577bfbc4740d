import '@test/nativeNetworking';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createApiClient } from './apiClient';

const { WebSocketModule } = NativeModules;

function openSocket() {
  const listener = { onRecordsChanged: jest.fn(), onClose: jest.fn() };
  const closeSocket = createApiClient('https://api.test').sync.openSocket('token', listener);
  const [url, , , id] = WebSocketModule.connect.mock.lastCall;
  const emitEvent = (name, fields?) => DeviceEventEmitter.emit(name, { id, ...fields });
  emitEvent('websocketOpen');
  return { url, listener, closeSocket, emitEvent };
}

it('uses TLS for an https server', () => {
  expect(openSocket().url).toBe('wss://api.test/ws');
});

it('sends the token once the socket is open', () => {
  WebSocketModule.send.mockClear();

  openSocket();

  expect(WebSocketModule.send).toHaveBeenCalledWith('{"token":"token"}', expect.any(Number));
});

it('reports another device’s change', () => {
  const { listener, emitEvent } = openSocket();

  emitEvent('websocketMessage', { type: 'text', data: '{"type":"records_changed"}' });

  expect(listener.onRecordsChanged).toHaveBeenCalledTimes(1);
});

it.each([
  ['websocketClosed', { code: 4401 }, true],
  ['websocketClosed', { code: 1012 }, false],
  ['websocketFailed', { message: 'Connection reset' }, false],
])('reports %s with %j as a close with isTokenInvalid %s', (name, fields, isTokenInvalid) => {
  const { listener, emitEvent } = openSocket();

  emitEvent(name, fields);

  expect(listener.onClose.mock.calls).toEqual([[isTokenInvalid]]);
});

it('does not report a close that the app requested', () => {
  const { listener, closeSocket, emitEvent } = openSocket();

  closeSocket();
  emitEvent('websocketClosed', { code: 1000 });

  expect(listener.onClose).not.toHaveBeenCalled();
});
