import type { Ref } from 'react';

/** `unavailable` means removed or not embeddable. `load_failed` says nothing about the video. */
export type PlaybackErrorReason = 'unavailable' | 'load_failed';

export type PlaybackState = 'playing' | 'paused' | 'ended';

export interface VideoPlayerHandle {
  /** Resolves to seconds. */
  getCurrentTime(): Promise<number>;
  /** Also starts playback, unless the state is `paused`. */
  seekTo(timeSec: number): void;
  pauseVideo(): void;
  /** `onPlaybackRateChange` reports the rate if the player accepts it. */
  setPlaybackRate(rate: number): void;
}

/** The player reads `videoId`, `startSec`, `autoplays` and `initialRate` only when it mounts. */
export interface VideoPlayerProps {
  /** Null until the player is ready. */
  ref: Ref<VideoPlayerHandle | null>;
  videoId: string;
  startSec: number;
  autoplays: boolean;
  initialRate: number;
  width: number;
  height: number;
  onStateChange(state: PlaybackState): void;
  onPlaybackRateChange(rate: number): void;
  onError(reason: PlaybackErrorReason): void;
}
