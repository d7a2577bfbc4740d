import type { AxiosInstance } from 'axios';

import type { SyncRequest, SyncResponse } from '@/types/api';

import { ApiError, throwApiError } from './apiError';
import { buildAuthorizationHeader, type RequestSession } from './authorization';

// Allows a full batch in each direction on a slow mobile connection.
const SYNC_TIMEOUT_MS = 90_000;
const INVALID_TOKEN_CLOSE_CODE = 4401;

export interface SocketListener {
  /** Also called once the server accepts the token. */
  onRecordsChanged(): void;
  onClose(isTokenInvalid: boolean): void;
}

export interface SyncApi {
  /** Rejects with an `ApiError`. */
  exchangeRecords(request: SyncRequest, session: RequestSession): Promise<SyncResponse>;
  /** Returns a function that closes the socket without calling `listener` again. */
  openSocket(token: string, listener: SocketListener): () => void;
}

export function createSyncApi(http: AxiosInstance, baseUrl: string): SyncApi {
  return {
    async exchangeRecords(request, { token, signal }) {
      const headers = buildAuthorizationHeader(token);
      const { data } = await http
        .post<SyncResponse | null>('/sync', request, { headers, signal, timeout: SYNC_TIMEOUT_MS })
        .catch(throwApiError);
      // A captive portal answers 200 with a web page.
      if (!data?.records) throw new ApiError('captive_portal');
      return data;
    },

    openSocket(token, listener) {
      const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/ws`);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = () => listener.onRecordsChanged();
      socket.onclose = ({ code }) => listener.onClose(code === INVALID_TOKEN_CLOSE_CODE);
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
