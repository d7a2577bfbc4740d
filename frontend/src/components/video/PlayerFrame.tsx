import { onlineManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useServices } from '@/services/servicesContext';
import type {
  PlaybackErrorReason,
  PlaybackState,
  VideoPlayerProps,
} from '@/services/types/videoPlayer';
import { setVideoUnavailable } from '@/store/unavailableVideoStore';

import { VideoThumbnail } from '../feed/VideoThumbnail';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const ASPECT_RATIO = 16 / 9;

const ERROR_DESCRIPTIONS: Record<PlaybackErrorReason, string> = {
  unavailable: 'It was removed, or it only plays on YouTube.',
  load_failed: 'Check your connection and try again.',
};

interface PlayerFrameProps extends Omit<VideoPlayerProps, 'width' | 'height' | 'onError'> {
  /** Shows until the player covers it. */
  thumbnailUrl: string;
  onUnavailable(): void;
}

/** The player across the full width of the screen, or the reason why it cannot play. */
export function PlayerFrame({
  videoId,
  thumbnailUrl,
  onStateChange,
  onUnavailable,
  ...playerProps
}: PlayerFrameProps): ReactElement {
  const { VideoPlayer } = useServices();
  const { width } = useSafeAreaFrame();
  const height = width / ASPECT_RATIO;
  const isFocused = useIsFocused();
  // Offline, the player would report the failure only after its timeout.
  const [errorReason, setErrorReason] = useState<PlaybackErrorReason | null>(
    onlineManager.isOnline() ? null : 'load_failed',
  );

  function handleError(reason: PlaybackErrorReason): void {
    setErrorReason(reason);
    if (reason !== 'unavailable') return;
    setVideoUnavailable(videoId, true);
    onUnavailable();
  }

  function handleStateChange(state: PlaybackState): void {
    if (state === 'playing') setVideoUnavailable(videoId, false);
    onStateChange(state);
  }

  if (errorReason) {
    return (
      <View
        className="-mx-4 items-center justify-center gap-1 bg-black p-4"
        style={{ minHeight: height }}
      >
        <Text role="alert" variant="heading">
          Video unavailable
        </Text>
        <Text variant="caption" color="secondary" className="mb-2 text-center">
          {ERROR_DESCRIPTIONS[errorReason]}
        </Text>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label="Retry"
          accessibleLabel="Retry playback"
          onPress={() => setErrorReason(null)}
        />
      </View>
    );
  }

  return (
    <View className="-mx-4">
      <VideoThumbnail url={thumbnailUrl} />
      {/* Unmounting is the only way to stop playback on Android. */}
      {isFocused && (
        <View className="absolute inset-0">
          <VideoPlayer
            {...playerProps}
            videoId={videoId}
            width={width}
            height={height}
            onStateChange={handleStateChange}
            onError={handleError}
          />
        </View>
      )}
    </View>
  );
}
