import { AxiosError } from 'axios';

import { createFeedApi } from './feedApi';

const buildAxiosError = (response?) => new AxiosError('Request failed', '', {}, {}, response);

describe.each([
  ['getFeedPage', { section: 'bjj' }],
  ['listChannels', 'bjj'],
  ['getVideo', 'knee-cut'],
])('%s', (methodName, argument) => {
  it.each([
    ['unreachable', () => Promise.reject(buildAxiosError())],
    ['not_found', () => Promise.reject(buildAxiosError({ status: 404, headers: {} }))],
    ['unexpected_response', () => Promise.resolve({ data: '<html>' })],
  ])('rejects with the ApiError code %s', async (code, get) => {
    await expect(createFeedApi({ get })[methodName](argument)).rejects.toMatchObject({ code });
  });
});
