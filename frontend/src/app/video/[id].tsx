import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VideoScreen } from '@/components/video/VideoScreen';

const START_SEC_PATTERN = /^[1-9]\d{0,4}$/;

export default function VideoRoute(): ReactElement {
  const {
    id,
    playlistId,
    startSec = '',
    autoplay,
  } = useLocalSearchParams<{
    id: string;
    playlistId?: string;
    startSec?: string;
    autoplay?: string;
  }>();
  return (
    <VideoScreen
      videoId={id}
      playlistId={playlistId}
      linkStartSec={START_SEC_PATTERN.test(startSec) ? Number(startSec) : null}
      autoplays={autoplay === 'true'}
    />
  );
}
