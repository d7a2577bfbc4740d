import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { logError } from '@/utils/errorLog';
import silenceSound from '@assets/sounds/silence.wav';

import type { AudioSessionListeners } from '../../types/timerAudio';

const STATUS_INTERVAL_MS = 100;
// A failed restart can cause another status event, so restarts from that event need a limit.
const MAX_CONSECUTIVE_RESTARTS = 5;

interface SilentLoop {
  /** A repeated call with `true` restarts a loop that the system has stopped. */
  setPlaying(shouldPlay: boolean): void;
  stop(): void;
}

export function createLoopPlayer(): AudioPlayer {
  const player = createAudioPlayer(silenceSound, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  player.loop = true;
  return player;
}

/**
 * Plays silence between the bells. iOS suspends a background app that plays nothing, and Android
 * freezes its JavaScript timers but still delivers the status events of a playing player.
 */
export function createSilentLoop(
  player: AudioPlayer,
  { onTick, onPause, onResume }: AudioSessionListeners,
): SilentLoop {
  let requestedState: 'paused' | 'playing' | 'stopped' = 'paused';
  let isStalled = false;
  let hasLoggedStall = false;
  let hasSourceFailed = false;
  let restartCount = 0;

  function startPlayback(): void {
    try {
      if (hasSourceFailed) player.replace(silenceSound);
      hasSourceFailed = false;
      player.play();
    } catch (error) {
      // iOS cannot activate the audio session during a call, and `setPlaying` retries each second.
      if (!hasLoggedStall) logError('startPlayback', error);
      hasLoggedStall = true;
      isStalled = true;
    }
  }

  function restartPlayback(): void {
    isStalled = true;
    if (requestedState !== 'playing' || restartCount >= MAX_CONSECUTIVE_RESTARTS) return;
    restartCount += 1;
    startPlayback();
  }

  // An event can predate the app's own play() or pause(), so the player must confirm it.
  function reportExternalControl({ playing }: AudioStatus): void {
    if (requestedState === 'playing' && !playing && player.isLoaded && !player.playing) onPause();
    else if (requestedState === 'paused' && playing && player.playing) onResume();
  }

  function handleStatus(status: AudioStatus): void {
    if (status.playing && status.isLoaded) {
      isStalled = false;
      hasLoggedStall = false;
      restartCount = 0;
    }
    if (status.error) {
      hasSourceFailed = true;
      restartPlayback();
    } else if (Platform.OS === 'android') {
      // A mixing player holds no audio focus, so only the user's media controls pause it.
      reportExternalControl(status);
    } else if (status.isLoaded && !status.playing) {
      // iOS pauses every player for a call or a headphone disconnect.
      restartPlayback();
    }
    if (requestedState === 'playing') onTick();
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  return {
    setPlaying(shouldPlay) {
      if (requestedState === 'stopped') return;
      const wasPlaying = requestedState === 'playing';
      requestedState = shouldPlay ? 'playing' : 'paused';
      if (shouldPlay && (!wasPlaying || isStalled)) startPlayback();
      if (!shouldPlay && wasPlaying) player.pause();
    },
    stop() {
      requestedState = 'stopped';
      subscription.remove();
      player.pause();
    },
  };
}
