import { useSyncExternalStore } from 'react';

import { formatAge } from '@/utils/dateFormat';

import { subscribeToClock } from '../useToday';

/** Returns the age of `timestamp`, and re-renders when it changes. */
export function useAgeText(timestamp: string): string {
  return useSyncExternalStore(subscribeToClock, () => formatAge(timestamp, new Date()));
}
