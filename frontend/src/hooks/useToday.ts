import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type Day, getLocalDay } from '@/utils/dates';

const POLL_INTERVAL_MS = 10_000;

// Polling also notices a change of time zone or system clock, which a midnight timeout would miss.
export function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the device's current day, and re-renders when it changes. */
export function useToday(): Day {
  return useSyncExternalStore(subscribeToClock, () => getLocalDay(new Date()));
}
