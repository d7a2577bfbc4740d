import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { BELL_SOUNDS } from '@/constants/bellSounds';
import type { BellType } from '@/constants/timer';

import { createLockScreenControls } from './lockScreenControls';
import { createMuteMonitor } from './muteMonitor';
import { createLoopPlayer, createSilentLoop } from './silentLoop';
import type { TimerAudio } from '../../types/timerAudio';

// expo-audio resets every omitted field to its default. Mixing keeps other apps' music playing.
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
};

type Players = Record<BellType | 'loop', AudioPlayer>;

function createPlayers(): Players {
  const createBellPlayer = (bellType: BellType): AudioPlayer =>
    createAudioPlayer(BELL_SOUNDS[bellType], { keepAudioSessionActive: true });
  return {
    start: createBellPlayer('start'),
    warning: createBellPlayer('warning'),
    end: createBellPlayer('end'),
    loop: createLoopPlayer(),
  };
}

export function createTimerAudio(): TimerAudio {
  let players: Players | null = null;
  let audioModeRequest: Promise<void> | null = null;

  // Creating a player blocks the main thread, so startup does not do it.
  const getPlayers = (): Players => (players ??= createPlayers());

  // Setting the mode before every bell would end a dictation on iOS.
  function applyAudioModeOnce(): Promise<void> {
    audioModeRequest ??= setAudioModeAsync(AUDIO_MODE).catch((error: unknown) => {
      audioModeRequest = null;
      throw error;
    });
    return audioModeRequest;
  }

  return {
    startSession(listeners) {
      // Another library may have changed the iOS audio category since the last session.
      audioModeRequest = null;
      const silentLoop = createSilentLoop(getPlayers().loop, listeners);
      const lockScreenControls = createLockScreenControls(getPlayers().loop);
      return {
        update({ isPaused, ...text }) {
          lockScreenControls.show(text);
          applyAudioModeOnce().then(
            () => silentLoop.setPlaying(!isPaused),
            // The next update retries, and playBell reports the failure.
            () => undefined,
          );
        },
        stop() {
          silentLoop.stop();
          lockScreenControls.hide();
        },
      };
    },

    async playBell(bellType) {
      const player = getPlayers()[bellType];
      await applyAudioModeOnce();
      // A player stays at the end of its sound. Without zero tolerances, iOS may seek anywhere.
      if (player.currentTime > 0) await player.seekTo(0, 0, 0);
      player.play();
    },

    subscribeToMuteState: createMuteMonitor(),
  };
}
