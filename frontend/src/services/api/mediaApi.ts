import { type AxiosInstance, HttpStatusCode } from 'axios';

import { ApiError, createResponseError, throwApiError } from './apiError';
import { buildAuthorizationHeader, type RequestSession } from './authorization';

const TRANSFER_TIMEOUT_MS = 120_000;

/** Every method rejects with an `ApiError`. */
export interface MediaApi {
  uploadImage(imageKey: string, jpeg: Blob, session: RequestSession): Promise<void>;
  downloadImage(imageKey: string, session: RequestSession): Promise<ArrayBuffer>;
}

function getMediaPath(imageKey: string): string {
  return `/media/${encodeURIComponent(imageKey)}`;
}

export function createMediaApi(http: AxiosInstance, baseUrl: string): MediaApi {
  return {
    // Uses Expo's `fetch`: the XMLHttpRequest behind axios does not take an Expo `File` as a part.
    async uploadImage(imageKey, jpeg, { token, signal }) {
      const body = new FormData();
      body.append('file', jpeg);
      const response = await fetch(baseUrl + getMediaPath(imageKey), {
        method: 'PUT',
        body,
        headers: buildAuthorizationHeader(token),
        signal: AbortSignal.any([signal, AbortSignal.timeout(TRANSFER_TIMEOUT_MS)]),
      }).catch(throwApiError);
      if (response.status === HttpStatusCode.NoContent) return;
      throw createResponseError(response.status, await response.json().catch(() => null));
    },

    // Uses axios: on Android, Expo's `fetch` resolves with a partial body if the connection breaks.
    async downloadImage(imageKey, { token, signal }) {
      const { data, headers } = await http
        .get<ArrayBuffer>(getMediaPath(imageKey), {
          responseType: 'arraybuffer',
          headers: buildAuthorizationHeader(token),
          signal,
          timeout: TRANSFER_TIMEOUT_MS,
        })
        .catch(throwApiError);
      if (headers['content-type'] !== 'image/jpeg') throw new ApiError('unexpected_response');
      // On Android, a read error without a message arrives as a success with an empty body.
      if (data.byteLength === 0) throw new ApiError('unreachable');
      return data;
    },
  };
}
