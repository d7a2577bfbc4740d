import { ApiError } from '@/services/api/apiError';
import type { OEmbedApi } from '@/services/api/oEmbedApi';

/** Answers with one invented video for every id, except those that start with "removed". */
export function createFakeOEmbedApi(apiUrl: string, isOnline: () => boolean): OEmbedApi {
  return {
    async findMetadata(videoId) {
      if (!isOnline()) throw new ApiError('unreachable');
      if (videoId.startsWith('removed')) return null;
      return {
        title: 'Dogfight sweeps from half guard',
        channelName: 'Sunday Rolls',
        thumbnailUrl: `${apiUrl}/dev/thumbnails/guard-lab-10.jpg`,
      };
    },
  };
}
