import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClosureScreen } from '@/components/coach/schedule/ClosureScreen';

export default function NewClosureRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <ClosureScreen target={{ date }} />;
}
