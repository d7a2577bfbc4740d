import { millisecondsInMinute } from 'date-fns/constants';

/** Options of every feed request. It fails at once when offline, so the screen can fall back. */
export const FEED_QUERY_DEFAULTS = {
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
  staleTime: 15 * millisecondsInMinute,
} as const;
