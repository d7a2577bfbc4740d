/** `unavailable` means removed or not embeddable. `load_failed` says nothing about the video. */
export type PlaybackErrorReason = 'unavailable' | 'load_failed';

export interface VideoPlayerProps {
  videoId: string;
  startSec: number;
  width: number;
  height: number;
  onPlay(): void;
  onError(reason: PlaybackErrorReason): void;
}
