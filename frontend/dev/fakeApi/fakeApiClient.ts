import type { ApiClient } from '@/services/api/apiClient';

import { createFakeFeedApi, type FakeFeedApi } from './fakeFeedApi';

export interface FakeApiClient extends ApiClient {
  feed: FakeFeedApi;
}

/** An in-memory server for the screen tests. */
export function createFakeApiClient(): FakeApiClient {
  return { feed: createFakeFeedApi() };
}
