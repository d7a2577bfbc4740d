import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TechniqueVideosScreen } from '@/components/feed/TechniqueVideosScreen';

export default function VideosRoute(): ReactElement {
  const { technique, intent } = useLocalSearchParams();
  if (typeof technique !== 'string' || technique.trim() === '') return <Redirect href="/" />;
  return <TechniqueVideosScreen techniqueName={technique} showsDefences={intent === 'defences'} />;
}
