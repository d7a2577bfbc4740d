import { BELL_SOUNDS } from '@/constants/bellSounds';
import type { TimerAudio } from '@/services/types/timerAudio';
import { Asset } from 'expo-asset';

// A page cannot read the system volume, so `?muted` simulates a muted device.
const isMuted = new URLSearchParams(location.search).has('muted');

export const browserTimerAudio: TimerAudio = {
  // A hidden tab keeps its JavaScript timers, so the engine's interval is enough.
  startSession: () => ({ update: () => undefined, stop: () => undefined }),
  playBell: (bellType) => new Audio(Asset.fromModule(BELL_SOUNDS[bellType]).uri).play(),
  subscribeToMuteState(listener) {
    listener(isMuted);
    return () => undefined;
  },
};
