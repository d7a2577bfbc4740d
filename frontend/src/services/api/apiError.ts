import { isAxiosError } from 'axios';

import type { ErrorResponse } from '@/types/api';

export type ApiErrorCode =
  ErrorResponse['code'] | 'unreachable' | 'captive_portal' | 'unexpected_response';

// For bodies without a readable code: a reverse proxy's, and those of a binary request.
const CODE_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'invalid_token',
  404: 'not_found',
  413: 'too_large',
  422: 'invalid_request',
  429: 'rate_limited',
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: ApiErrorCode, options: { retryAfterSec?: number; cause?: unknown } = {}) {
    super(`API request failed with code ${code}`, { cause: options.cause });
    this.code = code;
    this.retryAfterSec = options.retryAfterSec;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function createResponseError(
  status: number,
  body: Partial<ErrorResponse> | null,
  retryAfterHeader?: unknown,
): ApiError {
  const code = body?.code ?? CODE_BY_STATUS[status] ?? 'unexpected_response';
  return new ApiError(code, { retryAfterSec: Number(retryAfterHeader) || undefined });
}

/** Rethrows the failure of a request as an `ApiError`. */
export function throwApiError(error: unknown): never {
  const response = isAxiosError<ErrorResponse>(error) ? error.response : undefined;
  if (!response) throw new ApiError('unreachable', { cause: error });
  throw createResponseError(response.status, response.data, response.headers['retry-after']);
}
