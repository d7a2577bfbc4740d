import type { AxiosInstance } from 'axios';

import type { Channel, FeedPage, FeedQuery, Section, Video } from '@/types/api';

export interface FeedApi {
  getFeedPage(query: FeedQuery, signal?: AbortSignal): Promise<FeedPage>;
  listChannels(section: Section): Promise<Channel[]>;
  getVideo(videoId: string): Promise<Video>;
}

export function createFeedApi(http: AxiosInstance): FeedApi {
  return {
    async getFeedPage(query, signal) {
      return (await http.get<FeedPage>('/feed', { params: query, signal })).data;
    },
    async listChannels(section) {
      return (await http.get<Channel[]>('/channels', { params: { section } })).data;
    },
    async getVideo(videoId) {
      return (await http.get<Video>(`/videos/${encodeURIComponent(videoId)}`)).data;
    },
  };
}
