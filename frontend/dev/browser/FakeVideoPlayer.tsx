import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { VideoPlayerProps } from '@/services/types/videoPlayer';
import { formatSeconds } from '@/utils/numberFormat';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

export function FakeVideoPlayer({
  startSec,
  width,
  height,
  onPlay,
}: VideoPlayerProps): ReactElement {
  const [isPlaying, setIsPlaying] = useState(false);

  function startPlayback(): void {
    setIsPlaying(true);
    onPlay();
  }

  return (
    <View style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
      {isPlaying ? (
        <Text>Playing from {formatSeconds(startSec)}</Text>
      ) : (
        <IconButton variant="primary" icon="play" label="Play video" onPress={startPlayback} />
      )}
    </View>
  );
}
