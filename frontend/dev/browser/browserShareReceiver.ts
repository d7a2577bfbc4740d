import type { ShareReceiver } from '@/services/types/shareReceiver';

/** `?share=text` simulates a share that launches the app. */
export function createBrowserShareReceiver(searchParams: URLSearchParams): ShareReceiver {
  return {
    subscribeToText(onText) {
      searchParams.getAll('share').forEach((text) => onText(text));
      return () => undefined;
    },
  };
}
