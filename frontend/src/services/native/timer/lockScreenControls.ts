import type { AudioLockScreenOptions, AudioPlayer } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import type { LockScreenText } from '../../types/timerAudio';

// A live stream has no seek bar, which would show the position in the silent loop.
const CONTROL_OPTIONS: AudioLockScreenOptions = {
  isLiveStream: true,
  showSeekBackward: false,
  showSeekForward: false,
};

interface LockScreenControls {
  show(text: LockScreenText): void;
  hide(): void;
}

/**
 * Android's media notification. It starts the foreground service, without which background playback
 * stops after about 3 minutes. iOS gives a mixing app no lock screen controls.
 */
export function createLockScreenControls(player: AudioPlayer): LockScreenControls {
  let shownText: LockScreenText | null = null;

  return {
    show(text) {
      if (Platform.OS !== 'android') return;
      if (text.title === shownText?.title && text.subtitle === shownText.subtitle) return;
      // Android lets only a visible app start a foreground service.
      if (!shownText && AppState.currentState !== 'active') return;

      const metadata = { title: text.title, artist: text.subtitle };
      // A second activation rebuilds the media session, and overlapping ones can crash.
      if (shownText) player.updateLockScreenMetadata(metadata);
      else player.setActiveForLockScreen(true, metadata, CONTROL_OPTIONS);
      shownText = text;
    },
    hide() {
      if (shownText) player.setActiveForLockScreen(false);
      shownText = null;
    },
  };
}
