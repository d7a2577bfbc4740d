import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/journal/PhotoViewer';
import { StackScreen } from '@/components/ui/Screen';

export default function PhotoRoute(): ReactElement {
  const { imageKey } = useLocalSearchParams<'/photo/[imageKey]'>();
  return (
    <StackScreen title="Photo">
      <PhotoViewer imageKey={imageKey} />
    </StackScreen>
  );
}
