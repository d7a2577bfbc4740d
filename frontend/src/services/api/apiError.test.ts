import { AxiosError, create as createAxios } from 'axios';

import { createAccountApi } from './accountApi';
import { createMediaApi } from './mediaApi';
import { createSyncApi } from './syncApi';

const BASE_URL = 'https://api.test';
const WEB_PAGE = { status: 200, data: '<html>', headers: { 'content-type': 'text/html' } };
const session = { token: 'token', signal: new AbortController().signal };

/** An axios instance that answers with `response`, or with a network error if there is none. */
function createStubHttp(response?) {
  return createAxios({
    async adapter(config) {
      if (response?.status === 200) return response;
      throw new AxiosError(
        'Request failed',
        undefined,
        config,
        {},
        response && { headers: {}, ...response },
      );
    },
  });
}

function uploadWithResponse(status, body) {
  global.fetch = async () => ({ status, json: async () => JSON.parse(body) });
  return createMediaApi(createStubHttp(), BASE_URL).uploadImage('key', 'jpeg', session);
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['no response', undefined, { code: 'unreachable' }],
  ['the server’s code', { status: 503, data: { code: 'mail_failed' } }, { code: 'mail_failed' }],
  ['a proxy’s error page', { status: 502, data: '<html>' }, { code: 'unexpected_response' }],
  [
    'Retry-After',
    { status: 429, headers: { 'retry-after': '90' } },
    { code: 'rate_limited', retryAfterSec: 90 },
  ],
])('converts %s to an ApiError', async (_name, response, expectedError) => {
  const request = createAccountApi(createStubHttp(response)).requestCode('ana@example.com');

  await expect(request).rejects.toMatchObject(expectedError);
});

it('reports the code of a refused upload', async () => {
  await expect(uploadWithResponse(507, '{"code":"account_full"}')).rejects.toMatchObject({
    code: 'account_full',
  });
});

it('recognises a missing photo although the error body is binary', async () => {
  const mediaApi = createMediaApi(
    createStubHttp({ status: 404, data: new ArrayBuffer(8) }),
    BASE_URL,
  );

  await expect(mediaApi.downloadImage('key', session)).rejects.toMatchObject({ code: 'not_found' });
});

it.each([
  ['a sync', () => createSyncApi(createStubHttp(WEB_PAGE), BASE_URL).exchangeRecords({}, session)],
  [
    'a download',
    () => createMediaApi(createStubHttp(WEB_PAGE), BASE_URL).downloadImage('key', session),
  ],
  ['an upload', () => uploadWithResponse(WEB_PAGE.status, WEB_PAGE.data)],
])('does not take a captive portal’s page for the result of %s', async (_name, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({ code: 'unexpected_response' });
});
