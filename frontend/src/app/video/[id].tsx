import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VideoScreen } from '@/components/video/VideoScreen';

export default function VideoRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/video/[id]'>();
  return <VideoScreen key={id} videoId={id} />;
}
