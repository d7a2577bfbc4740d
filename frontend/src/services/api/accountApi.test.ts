import '@test/nativeNetworking';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createApiClient } from './apiClient';

const REQUEST_ID = 1;
const RESPONSE_DELAY_MS = 15_000;

const accountApi = createApiClient('https://api.test').account;

it.each([
  ['a code request', () => accountApi.requestCode('ana@example.com')],
  ['an account deletion', () => accountApi.deleteAccount('token')],
])('waits for %s that takes 15 seconds', async (_name, sendRequest) => {
  NativeModules.Networking.sendRequest.mockImplementation(({ timeout }, setRequestId) => {
    const errorMessage = timeout < RESPONSE_DELAY_MS ? 'The request timed out.' : null;
    setRequestId(REQUEST_ID);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, 204]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, errorMessage]);
  });

  await expect(sendRequest()).resolves.toBeUndefined();
});
