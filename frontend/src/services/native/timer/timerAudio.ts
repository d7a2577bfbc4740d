import { type AudioMode, type AudioPlayer, setAudioModeAsync } from 'expo-audio';

import { BELL_SOUNDS } from '@/constants/bellSounds';
import type { BellType } from '@/constants/timer';
import { logError } from '@/utils/errorLog';

import { type BellPlayer, createBellPlayer } from './bellPlayer';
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

type Players = Record<BellType, BellPlayer> & { loop: AudioPlayer };

function createPlayers(): Players {
  return {
    start: createBellPlayer(BELL_SOUNDS.start),
    warning: createBellPlayer(BELL_SOUNDS.warning),
    end: createBellPlayer(BELL_SOUNDS.end),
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
            // The next update retries.
            (error: unknown) => logError('setAudioModeAsync', error),
          );
        },
        stop() {
          silentLoop.stop();
          lockScreenControls.hide();
        },
      };
    },

    async playBell(bellType) {
      await applyAudioModeOnce();
      await getPlayers()[bellType].playFromStart();
    },

    subscribeToMuteState: createMuteMonitor(),
  };
}
