import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type {
  PlaybackState,
  VideoPlayerHandle,
  VideoPlayerProps,
} from '@/services/types/videoPlayer';
import type { Clip } from '@/utils/playlists/playlist';

const POLL_INTERVAL_MS = 250;
// A position further past `endSec` than this was reached by seeking, for example to mark a new end.
const MAX_OVERSHOOT_SEC = 2;

interface ClipPlaybackOptions {
  clip: Clip;
  isLooping: boolean;
  /** Called when playback reaches the end of `clip` while `isLooping` is false. */
  onClipEnd(): void;
}

interface ClipPlayback {
  /** Null unless a player is mounted and ready. */
  player: VideoPlayerHandle | null;
  /** Where the last player was in the clip when it unmounted. Null if it had not started or had finished. */
  resumeSec: number | null;
  playerProps: Pick<VideoPlayerProps, 'ref' | 'onStateChange'>;
}

/** Pauses the player at the end of `clip`, or seeks to its start if `isLooping`. */
export function useClipPlayback({ clip, isLooping, onClipEnd }: ClipPlaybackOptions): ClipPlayback {
  const { endSec } = clip;
  const startSec = clip.startSec ?? 0;
  const [player, setPlayer] = useState<VideoPlayerHandle | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  // The `endSec` that was ahead at the last poll. An end marked at the current position never was.
  const upcomingEndSecRef = useRef<number | null>(null);
  const positionSecRef = useRef<number | null>(null);
  const [resumeSec, setResumeSec] = useState<number | null>(null);

  const handlePlayerChange = useCallback((nextPlayer: VideoPlayerHandle | null) => {
    setPlayer(nextPlayer);
    if (nextPlayer) return;
    setIsPlaying(false);
    setResumeSec(positionSecRef.current);
  }, []);

  const handlePosition = useEffectEvent((timeSec: number) => {
    positionSecRef.current = timeSec < (endSec ?? Infinity) ? Math.floor(timeSec) : null;
    if (!endSec) return;
    const wasEndUpcoming = upcomingEndSecRef.current === endSec;
    upcomingEndSecRef.current = timeSec < endSec ? endSec : null;
    if (timeSec < endSec) return;
    if (isLooping) {
      player?.seekTo(startSec);
    } else if (wasEndUpcoming && timeSec < endSec + MAX_OVERSHOOT_SEC) {
      player?.pauseVideo();
      onClipEnd();
    }
  });

  useEffect(() => {
    if (!player || !isPlaying) return;
    const intervalId = setInterval(
      async () => handlePosition(await player.getCurrentTime()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [player, isPlaying]);

  function handleStateChange(state: PlaybackState): void {
    setIsPlaying(state === 'playing');
    if (state !== 'ended') return;
    positionSecRef.current = null;
    if (isLooping) player?.seekTo(startSec);
    else onClipEnd();
  }

  return {
    player,
    resumeSec,
    playerProps: { ref: handlePlayerChange, onStateChange: handleStateChange },
  };
}
