import { ApiError } from '@/services/api/apiError';
import type { MediaApi } from '@/services/api/mediaApi';

import { authenticateRequest, type FakeServer } from './fakeServer';

export function createFakeMediaApi(server: FakeServer): MediaApi {
  return {
    async uploadImage(imageKey, jpeg, session) {
      authenticateRequest(server, session).images.set(imageKey, jpeg);
    },

    async downloadImage(imageKey, session) {
      const jpeg = authenticateRequest(server, session).images.get(imageKey);
      if (!jpeg) throw new ApiError('not_found');
      return jpeg.arrayBuffer();
    },
  };
}
