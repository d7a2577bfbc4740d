import { focusManager, onlineManager } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

const retryCallbacks = new Set<() => void>();

/** Retries every failed load now, also on screens that are not visible. */
export function retryFailedLoads(): void {
  retryCallbacks.forEach((retryLoad) => retryLoad());
}

/**
 * While `hasFailed`, calls `onRetry` with exponential backoff and when the screen gains focus.
 * Attempts are skipped while the screen is not visible or the device has no connection.
 */
export function useAutomaticRetry(hasFailed: boolean, onRetry: () => void): void {
  const navigation = useNavigation();
  const handleRetry = useEffectEvent(onRetry);

  useEffect(() => {
    if (!hasFailed) return;
    const retryLoad = (): void => handleRetry();
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleRetry(delayMs: number): void {
      timeoutId = setTimeout(() => {
        const isVisible = navigation.isFocused() && focusManager.isFocused();
        if (isVisible && onlineManager.isOnline()) retryLoad();
        scheduleRetry(Math.min(delayMs * 2, MAX_RETRY_DELAY_MS));
      }, delayMs);
    }

    scheduleRetry(INITIAL_RETRY_DELAY_MS);
    retryCallbacks.add(retryLoad);
    const removeFocusListener = navigation.addListener('focus', retryLoad);
    return () => {
      clearTimeout(timeoutId);
      retryCallbacks.delete(retryLoad);
      removeFocusListener();
    };
  }, [hasFailed, navigation]);
}
