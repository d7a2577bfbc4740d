import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { VideoPlayerProps } from '@/services/types/videoPlayer';
import { formatSeconds } from '@/utils/numberFormat';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

/** The fake player reports the video with this id as removed. */
export const REMOVED_VIDEO_ID = 'removed-video';

export function FakeVideoPlayer({
  videoId,
  startSec,
  width,
  height,
  onPlay,
  onError,
}: VideoPlayerProps): ReactElement {
  const [isPlaying, setIsPlaying] = useState(false);

  function startPlayback(): void {
    if (!navigator.onLine) return onError('load_failed');
    if (videoId === REMOVED_VIDEO_ID) return onError('unavailable');
    setIsPlaying(true);
    onPlay();
  }

  return (
    <View style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
      {isPlaying ? (
        <Text style={{ backgroundColor: 'black', padding: 8 }}>
          Playing from {formatSeconds(startSec)}
        </Text>
      ) : (
        <IconButton variant="primary" icon="play" label="Play video" onPress={startPlayback} />
      )}
    </View>
  );
}
