import { create as createAxios } from 'axios';

import { createFeedApi, type FeedApi } from './feedApi';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClient {
  feed: FeedApi;
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats an array parameter without brackets: channelId=a&channelId=b.
    paramsSerializer: { indexes: null },
  });
  return { feed: createFeedApi(http) };
}
