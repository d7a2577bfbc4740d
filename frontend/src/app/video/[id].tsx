import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VideoScreen } from '@/components/video/VideoScreen';

export default function VideoRoute(): ReactElement {
  const { id, playlistId } = useLocalSearchParams<{ id: string; playlistId?: string }>();
  return <VideoScreen key={id} videoId={id} playlistId={playlistId} />;
}
