import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import { ApiError, type ApiErrorCode } from '@/services/api/apiError';
import { isStorageFullError } from '@/utils/account/storageErrors';
import { formatCount } from '@/utils/numberFormat';

const MESSAGE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  code_attempts_exhausted: 'Too many wrong tries, so this code no longer works. Send a new code.',
  invalid_code: 'That code is wrong or has expired. Check the newest email, or send a new code.',
  invalid_request: 'We can’t send a code to that address. Check it for typos.',
  invalid_token: 'You were signed out. Sign in and try again.',
  mail_failed: 'We couldn’t send the email. Check the address, or try again in a few minutes.',
  captive_portal:
    'The answer didn’t come from our server. If this Wi-Fi has a sign-in page, open it and try again.',
  unreachable: 'Can’t reach the server. Check your connection and try again.',
};

function formatRetryDelay(retryAfterSec: number | undefined): string {
  if (!retryAfterSec) return 'later';
  const delayMinutes = Math.ceil(retryAfterSec / secondsInMinute);
  if (delayMinutes <= minutesInHour) return `in ${formatCount(delayMinutes, 'minute')}`;
  return `in ${formatCount(Math.ceil(delayMinutes / minutesInHour), 'hour')}`;
}

/** Returns the user-facing message for a failed sign-in, sign-out or account deletion. */
export function describeAccountError(error: Error): string {
  if (!(error instanceof ApiError)) {
    return isStorageFullError(error)
      ? 'Couldn’t save to this phone. Free up some space and try again.'
      : 'Something went wrong in the app. Try again.';
  }
  if (error.code === 'rate_limited') {
    return `Too many attempts. Try again ${formatRetryDelay(error.retryAfterSec)}.`;
  }
  return MESSAGE_BY_CODE[error.code] ?? 'The server has a problem. Try again in a few minutes.';
}
