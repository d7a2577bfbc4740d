import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type * as z from 'zod/mini';

import type { Channel, FeedPage, FeedQuery, Section, Video } from '@/types/api';
import { channelListSchema, feedPageSchema, videoSchema } from '@/utils/feed/feedSchemas';

import { ApiError, throwApiError } from './apiError';

export interface FeedRequestOptions {
  signal?: AbortSignal;
  /** Reaches the server even if the device's HTTP cache holds a fresh response. */
  bypassesHttpCache?: boolean;
}

/** Every method rejects with an `ApiError`. */
export interface FeedApi {
  getFeedPage(query: FeedQuery, options?: FeedRequestOptions): Promise<FeedPage>;
  listChannels(section: Section): Promise<Channel[]>;
  getVideo(videoId: string): Promise<Video>;
}

export function createFeedApi(http: AxiosInstance): FeedApi {
  async function getBody<Body>(
    schema: z.ZodMiniType<Body>,
    path: string,
    config?: AxiosRequestConfig,
  ): Promise<Body> {
    const response = await http.get(path, config).catch(throwApiError);
    // A captive portal or a proxy can answer 200 with a web page.
    const result = schema.safeParse(response.data);
    if (!result.success) throw new ApiError('unexpected_response', { cause: result.error });
    return result.data;
  }

  return {
    getFeedPage(query, { signal, bypassesHttpCache } = {}) {
      const headers = bypassesHttpCache ? { 'Cache-Control': 'no-cache' } : undefined;
      return getBody(feedPageSchema, '/feed', { params: query, headers, signal });
    },
    listChannels: (section) => getBody(channelListSchema, '/channels', { params: { section } }),
    getVideo: (videoId) => getBody(videoSchema, `/videos/${encodeURIComponent(videoId)}`),
  };
}
