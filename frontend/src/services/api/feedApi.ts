import type { AxiosInstance } from 'axios';

import type { Channel, FeedPage, FeedQuery, Section, Video } from '@/types/api';
import { channelListSchema, feedPageSchema, videoSchema } from '@/utils/feed/feedSchemas';

export interface FeedRequestOptions {
  signal?: AbortSignal;
  /** Reaches the server even if the device's HTTP cache holds a fresh response. */
  bypassesHttpCache?: boolean;
}

export interface FeedApi {
  getFeedPage(query: FeedQuery, options?: FeedRequestOptions): Promise<FeedPage>;
  listChannels(section: Section): Promise<Channel[]>;
  getVideo(videoId: string): Promise<Video>;
}

/** Responses are validated, because a captive portal or a proxy can answer 200 with a web page. */
export function createFeedApi(http: AxiosInstance): FeedApi {
  return {
    async getFeedPage(query, { signal, bypassesHttpCache } = {}) {
      const headers = bypassesHttpCache ? { 'Cache-Control': 'no-cache' } : undefined;
      const { data } = await http.get('/feed', { params: query, headers, signal });
      return feedPageSchema.parse(data);
    },
    async listChannels(section) {
      const { data } = await http.get('/channels', { params: { section } });
      return channelListSchema.parse(data);
    },
    async getVideo(videoId) {
      const { data } = await http.get(`/videos/${encodeURIComponent(videoId)}`);
      return videoSchema.parse(data);
    },
  };
}
