import { AxiosError } from 'axios';

import { createOEmbedApi } from './oEmbedApi';

const BODY = { title: 'Knee cut', author_name: 'Guard Lab', thumbnail_url: 'https://a.example/t' };

/** Like axios, rejects a `status` that `validateStatus` refuses. */
function createHttp(status, data) {
  const response = { status, data, headers: {} };
  return {
    get: jest.fn(async (_url, { validateStatus }) => {
      if (validateStatus(status)) return response;
      throw new AxiosError('Request failed', '', {}, {}, response);
    }),
  };
}

const findMetadata = (http) => createOEmbedApi(http).findMetadata('aB3_x-9QzL0');

it('requests the watch URL as JSON', async () => {
  const http = createHttp(200, BODY);

  await findMetadata(http);

  expect(http.get.mock.lastCall).toMatchObject([
    'https://www.youtube.com/oembed',
    { params: { format: 'json', url: 'https://www.youtube.com/watch?v=aB3_x-9QzL0' } },
  ]);
});

it('returns the title, channel and thumbnail', async () => {
  expect(await findMetadata(createHttp(200, BODY))).toEqual({
    title: 'Knee cut',
    channelName: 'Guard Lab',
    thumbnailUrl: 'https://a.example/t',
  });
});

it.each([400, 401, 403, 404])('returns null for status %d', async (status) => {
  expect(await findMetadata(createHttp(status, 'Unauthorized'))).toBeNull();
});

it.each([200, 503])('rejects a plain text body with status %d', async (status) => {
  await expect(findMetadata(createHttp(status, 'Try later'))).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});
