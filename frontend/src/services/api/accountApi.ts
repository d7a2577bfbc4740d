import type { AxiosInstance } from 'axios';

import type { VerifyResponse } from '@/types/api';

import { throwApiError } from './apiError';
import { buildAuthorizationHeader } from './authorization';

// The server answers only after its SMTP exchange, or after it has deleted every photo.
const SLOW_REQUEST_TIMEOUT_MS = 30_000;

/** Every method rejects with an `ApiError`. */
export interface AccountApi {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<VerifyResponse>;
  revokeToken(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

export function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    async requestCode(email) {
      await http
        .post('/auth/request', { email }, { timeout: SLOW_REQUEST_TIMEOUT_MS })
        .catch(throwApiError);
    },
    async verifyCode(email, code) {
      const request = http.post<VerifyResponse>('/auth/verify', { email, code });
      return (await request.catch(throwApiError)).data;
    },
    async revokeToken(token) {
      const headers = buildAuthorizationHeader(token);
      await http.post('/auth/logout', undefined, { headers }).catch(throwApiError);
    },
    async deleteAccount(token) {
      const headers = buildAuthorizationHeader(token);
      await http
        .delete('/account', { headers, timeout: SLOW_REQUEST_TIMEOUT_MS })
        .catch(throwApiError);
    },
  };
}
