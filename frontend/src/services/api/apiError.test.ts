import { AxiosError, create as createAxios } from 'axios';

import { createAccountApi } from './accountApi';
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

it('rejects a captive portal’s page as the response to a sync', async () => {
  const request = createSyncApi(createStubHttp(WEB_PAGE), BASE_URL).exchangeRecords({}, session);

  await expect(request).rejects.toMatchObject({ code: 'captive_portal' });
});
