const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 10 * 60_000;

/** Returns the delay after `failureCount` consecutive failures. It doubles each time. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
}
