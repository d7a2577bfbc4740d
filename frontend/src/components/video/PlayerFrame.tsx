import { onlineManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useServices } from '@/services/servicesContext';
import type { PlaybackErrorReason } from '@/services/types/videoPlayer';
import { setVideoUnavailable } from '@/store/unavailableVideoStore';

import { VideoThumbnail } from '../feed/VideoThumbnail';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const ASPECT_RATIO = 16 / 9;

const ERROR_DESCRIPTIONS: Record<PlaybackErrorReason, string> = {
  unavailable: 'It was removed, or it only plays on YouTube.',
  load_failed: 'Check your connection and try again.',
};

interface PlayerFrameProps {
  videoId: string;
  /** Shows until the player covers it. */
  thumbnailUrl: string | null;
  startSec: number;
}

/** The player across the full width of the screen, or the reason why it cannot play. */
export function PlayerFrame({ videoId, thumbnailUrl, startSec }: PlayerFrameProps): ReactElement {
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
    if (reason === 'unavailable') setVideoUnavailable(videoId, true);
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
            // The player reads `startSec` only when it mounts.
            key={startSec}
            videoId={videoId}
            startSec={startSec}
            width={width}
            height={height}
            onPlay={() => setVideoUnavailable(videoId, false)}
            onError={handleError}
          />
        </View>
      )}
    </View>
  );
}
