import { createAudioPlayer } from 'expo-audio';

export interface BellPlayer {
  playFromStart(): Promise<void>;
}

export function createBellPlayer(source: number): BellPlayer {
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let hasSourceFailed = false;

  player.addListener('playbackStatusUpdate', ({ error }) => {
    if (error) hasSourceFailed = true;
  });

  return {
    async playFromStart() {
      if (hasSourceFailed) {
        // After a playback error, a player ignores play() until its source is replaced.
        hasSourceFailed = false;
        player.replace(source);
      } else if (player.currentTime > 0) {
        // A player stays at the end of its sound. Without zero tolerances, iOS may seek anywhere.
        await player.seekTo(0, 0, 0);
      }
      player.play();
    },
  };
}
