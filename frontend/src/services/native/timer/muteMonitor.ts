import { AppState, type EmitterSubscription } from 'react-native';
import { addVolumeListener, getVolume, type VolumeResult } from 'react-native-volume-manager';

import { logError } from '@/utils/errorLog';

import type { TimerAudio } from '../../types/timerAudio';

/** Bells ignore the silent switch and the ringer mode, so only the media volume can mute them. */
export function createMuteMonitor(): TimerAudio['subscribeToMuteState'] {
  const listeners = new Set<(isMuted: boolean) => void>();
  let volumeSubscription: EmitterSubscription | null = null;

  // Android also reports the ring, alarm and other streams. iOS sends no `type`.
  function reportVolume({ volume, type = 'music' }: VolumeResult): void {
    if (type === 'music') listeners.forEach((listener) => listener(volume === 0));
  }

  function readVolume(): void {
    // The warning is optional, so an unreadable volume keeps the last state.
    getVolume().then(reportVolume, (error: unknown) => logError('getVolume', error));
  }

  return (listener) => {
    listeners.add(listener);
    // Never removed: on Android, removing one subscription stops the events of all the others.
    volumeSubscription ??= addVolumeListener(reportVolume);
    // Android sends no volume events to a background app.
    const appStateSubscription = AppState.addEventListener('change', readVolume);
    readVolume();
    return () => {
      listeners.delete(listener);
      appStateSubscription.remove();
    };
  };
}
