import { ApiError } from '@/services/api/apiError';
import type { FeedApi } from '@/services/api/feedApi';
import type { Channel, Video } from '@/types/api';
import { createVideoMatcher } from '@/utils/feed/searchMatcher';

export interface FakeFeedApi extends FeedApi {
  channels: Channel[];
  /** Newest first. */
  videos: Video[];
  /** Every request fails while this is false. */
  isReachable: boolean;
}

function assertReachable({ isReachable }: FakeFeedApi): void {
  if (!isReachable) throw new ApiError('unreachable');
}

export function createFakeFeedApi(): FakeFeedApi {
  return {
    channels: [],
    videos: [],
    isReachable: true,

    async getFeedPage({ section, cursor, limit = 20, q, channelId }) {
      assertReachable(this);
      const matchesVideo = createVideoMatcher(q ?? []);
      const matches = this.videos.filter(
        (video) =>
          video.section === section &&
          (!channelId?.length || channelId.includes(video.channelId)) &&
          matchesVideo(video),
      );
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + limit;
      return {
        items: matches.slice(startIndex, endIndex),
        nextCursor: endIndex < matches.length ? String(endIndex) : null,
      };
    },

    async listChannels(section) {
      assertReachable(this);
      return this.channels.filter((channel) => channel.section === section);
    },

    async getVideo(videoId) {
      assertReachable(this);
      const video = this.videos.find(({ id }) => id === videoId);
      if (!video) throw new ApiError('not_found');
      return video;
    },
  };
}
