import type { AxiosInstance } from 'axios';
import * as z from 'zod/mini';

import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { buildVideoUrl } from '@/utils/feed/videoUrl';
import type { VideoMetadata } from '@/utils/playlists/playlist';

import { ApiError, throwApiError } from './apiError';

const OEMBED_URL = 'https://www.youtube.com/oembed';
const REQUEST_TIMEOUT_MS = 10_000;
// For an invalid, non-embeddable, private and removed video, in that order.
const UNAVAILABLE_STATUSES = [400, 401, 403, 404];

const textSchema = z.string().check(z.maxLength(MAX_MULTILINE_LENGTH));
const responseSchema = z.object({
  title: textSchema,
  author_name: textSchema,
  thumbnail_url: textSchema,
});

export interface OEmbedApi {
  /** Resolves to null for a video that cannot be embedded. Rejects with an `ApiError`. */
  findMetadata(videoId: string): Promise<VideoMetadata | null>;
}

export function createOEmbedApi(http: AxiosInstance): OEmbedApi {
  return {
    async findMetadata(videoId) {
      const response = await http
        .get(OEMBED_URL, {
          params: { format: 'json', url: buildVideoUrl(videoId) },
          timeout: REQUEST_TIMEOUT_MS,
          validateStatus: (status) => status === 200 || UNAVAILABLE_STATUSES.includes(status),
        })
        .catch(throwApiError);
      if (response.status !== 200) return null;
      // The body can be plain text even with status 200.
      const { data, error } = responseSchema.safeParse(response.data);
      if (!data) throw new ApiError('unexpected_response', { cause: error });
      return { title: data.title, channelName: data.author_name, thumbnailUrl: data.thumbnail_url };
    },
  };
}
