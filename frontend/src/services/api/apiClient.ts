import { create as createAxios } from 'axios';

import { type AccountApi, createAccountApi } from './accountApi';
import { createFeedApi, type FeedApi } from './feedApi';
import { createMediaApi, type MediaApi } from './mediaApi';
import { createSyncApi, type SyncApi } from './syncApi';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClient {
  feed: FeedApi;
  account: AccountApi;
  sync: SyncApi;
  media: MediaApi;
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats an array parameter without brackets: channelId=a&channelId=b.
    paramsSerializer: { indexes: null },
  });
  return {
    feed: createFeedApi(http),
    account: createAccountApi(http),
    sync: createSyncApi(http, baseUrl),
    media: createMediaApi(http, baseUrl),
  };
}
