import '@test/nativeNetworking';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createApiClient } from './apiClient';

const REQUEST_ID = 1;
const RESPONSE_DELAY_MS = 15_000;

const accountApi = createApiClient('https://api.test').account;

it.each([
  ['a code request', () => accountApi.requestCode('ana@example.com'), 202],
  ['an account deletion', () => accountApi.deleteAccount('token'), 204],
])('waits for %s that takes 15 seconds', async (_name, sendRequest, status) => {
  NativeModules.Networking.sendRequest.mockImplementation(({ timeout }, setRequestId) => {
    const errorMessage = timeout < RESPONSE_DELAY_MS ? 'The request timed out.' : null;
    setRequestId(REQUEST_ID);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, errorMessage]);
  });

  await expect(sendRequest()).resolves.toBeUndefined();
});

it.each(['requestCode', 'verifyCode', 'revokeToken', 'deleteAccount'])(
  '%s rejects a web page with status 200',
  async (methodName) => {
    NativeModules.Networking.sendRequest.mockImplementation((_request, setRequestId) => {
      setRequestId(REQUEST_ID);
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, 200]);
      DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, '<html>Gym Wi-Fi</html>']);
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, null]);
    });

    await expect(accountApi[methodName]('value')).rejects.toMatchObject({
      code: 'captive_portal',
    });
  },
);
