import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutomaticRetry } from '@/hooks/feed/useAutomaticRetry';
import { formatSeconds } from '@/utils/numberFormat';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface VideoThumbnailProps {
  url: string | null;
  durationSec?: number | null;
  /** Width and corner radius. */
  className?: string;
}

/** Crops to 16:9, which removes YouTube's letterbox. The placeholder shows until the image covers it. */
export function VideoThumbnail({
  url,
  durationSec,
  className = '',
}: VideoThumbnailProps): ReactElement {
  // A URL instead of a flag, because a recycled row keeps its state.
  const [failedUrl, setFailedUrl] = useState<string>();
  const [retryCount, setRetryCount] = useState(0);
  useAutomaticRetry(failedUrl === url, () => setRetryCount((count) => count + 1));

  return (
    <View
      className={`aspect-video items-center justify-center overflow-hidden bg-control ${className}`}
    >
      <Icon name="film-outline" size={28} color="placeholder" />
      {url ? (
        <Image
          key={retryCount}
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onLoad={() => setFailedUrl(undefined)}
          onError={() => setFailedUrl(url)}
        />
      ) : null}
      {durationSec ? (
        <View className="absolute bottom-1.5 right-1.5 rounded-md bg-black px-1.5">
          <Text variant="number">{formatSeconds(durationSec)}</Text>
        </View>
      ) : null}
    </View>
  );
}
