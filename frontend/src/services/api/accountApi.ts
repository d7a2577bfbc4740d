import { type AxiosInstance, type AxiosResponse, HttpStatusCode } from 'axios';

import type { VerifyResponse } from '@/types/api';

import { ApiError, throwApiError } from './apiError';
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

/** A captive portal answers any request with status 200 and a web page. */
async function requireStatus(
  request: Promise<AxiosResponse>,
  expectedStatus: HttpStatusCode,
): Promise<void> {
  const { status } = await request.catch(throwApiError);
  if (status !== expectedStatus) throw new ApiError('captive_portal');
}

export function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    requestCode(email) {
      const request = http.post('/auth/request', { email }, { timeout: SLOW_REQUEST_TIMEOUT_MS });
      return requireStatus(request, HttpStatusCode.Accepted);
    },
    async verifyCode(email, code) {
      const request = http.post<VerifyResponse | null>('/auth/verify', { email, code });
      const { data } = await request.catch(throwApiError);
      if (!data?.token || !data.userId) throw new ApiError('captive_portal');
      return data;
    },
    revokeToken(token) {
      const headers = buildAuthorizationHeader(token);
      const request = http.post('/auth/logout', undefined, { headers });
      return requireStatus(request, HttpStatusCode.NoContent);
    },
    deleteAccount(token) {
      const headers = buildAuthorizationHeader(token);
      const request = http.delete('/account', { headers, timeout: SLOW_REQUEST_TIMEOUT_MS });
      return requireStatus(request, HttpStatusCode.NoContent);
    },
  };
}
