import '@test/nativeNetworking';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { File, Paths } from '@test/fakes/fakeExpoFileSystem';

import { createApiClient } from './apiClient';

const JPEG_BYTES = Buffer.of(0xff, 0xd8, 0xff, 0xd9);
const REQUEST_ID = 1;

const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
const mediaApi = createApiClient('https://api.test').media;
const session = { token: 'token', signal: new AbortController().signal };

function uploadWithResponse(status, body = '') {
  NativeRequest.prototype.start = jest.fn();
  Object.assign(NativeResponse.prototype, { status, text: async () => body });
  const file = new File(Paths.document, 'key.jpg');
  file.write(JPEG_BYTES);
  return mediaApi.uploadImage('key', file, session);
}

/** Without `body`, the connection breaks after the headers. */
function downloadWithResponse({ status = 200, contentType = 'image/jpeg', body, errorMessage }) {
  const emitEvent = (name, ...values) => DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);
  NativeModules.Networking.sendRequest.mockImplementation((_request, setRequestId) => {
    setRequestId(REQUEST_ID);
    emitEvent('didReceiveNetworkResponse', status, { 'Content-Type': contentType });
    if (body) emitEvent('didReceiveNetworkData', Buffer.from(body).toString('base64'));
    emitEvent('didCompleteNetworkResponse', errorMessage);
  });
  return mediaApi.downloadImage('key', session);
}

beforeEach(() => jest.useFakeTimers());

describe('uploadImage', () => {
  it('sends the file as a multipart field with a filename', async () => {
    await uploadWithResponse(204);

    const [[, , body]] = NativeRequest.prototype.start.mock.calls;
    expect(Buffer.from(body).toString('latin1')).toContain(
      `name="file"; filename="key.jpg"\r\n\r\n${JPEG_BYTES.toString('latin1')}\r\n--`,
    );
  });

  it.each([
    ['a refusal', 507, '{"code":"account_full"}', 'account_full'],
    ['a captive portal’s page', 200, '<html>', 'unexpected_response'],
  ])('rejects after %s', async (_name, status, body, code) => {
    await expect(uploadWithResponse(status, body)).rejects.toMatchObject({ code });
  });
});

describe('downloadImage', () => {
  it('returns the bytes of the photo', async () => {
    expect(Buffer.from(await downloadWithResponse({ body: JPEG_BYTES }))).toEqual(JPEG_BYTES);
  });

  it.each([
    ['a 404', { status: 404, contentType: 'application/json', body: '{}' }, 'not_found'],
    [
      'a captive portal’s page',
      { contentType: 'text/html', body: '<html>' },
      'unexpected_response',
    ],
    ['a broken connection', { errorMessage: 'unexpected end of stream' }, 'unreachable'],
    ['a broken connection whose error has no message', { errorMessage: null }, 'unreachable'],
  ])('rejects after %s', async (_name, response, code) => {
    await expect(downloadWithResponse(response)).rejects.toMatchObject({ code });
  });
});
