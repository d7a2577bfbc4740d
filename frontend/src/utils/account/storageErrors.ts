// The wording of SQLite, Android and iOS.
const STORAGE_FULL_PATTERN = /disk is full|no space left|ENOSPC|out of space|enough space/i;

/** Reads only the root cause, because Drizzle's wrapper quotes the statement's parameters. */
export function isStorageFullError(error: unknown): boolean {
  if (error instanceof Error && error.cause) return isStorageFullError(error.cause);
  return STORAGE_FULL_PATTERN.test(String(error));
}

/** Returns the sentence that follows a failure message. It names storage only if `error` does. */
export function getRetryAdvice(error: unknown): string {
  return isStorageFullError(error) ? 'Free up some space and try again.' : 'Try again.';
}
