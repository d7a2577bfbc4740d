import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { ShareReceiver } from '../types/shareReceiver';

export const shareReceiver: ShareReceiver = {
  subscribeToText(onText) {
    // The app has no iOS share extension, without which `getSharedPayloads` throws.
    if (Platform.OS !== 'android') return () => undefined;

    function consumePayload(): void {
      const [payload] = getSharedPayloads();
      if (!payload) return;
      clearSharedPayloads();
      onText(payload.value);
    }

    // A share to a running app emits a URL event. One that launched the app is already stored.
    const subscription = Linking.addEventListener('url', consumePayload);
    consumePayload();
    return () => subscription.remove();
  },
};
