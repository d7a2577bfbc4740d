import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClosureScreen } from '@/components/coach/schedule/ClosureScreen';

export default function EditClosureRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/coach/closure/[id]'>();
  return <ClosureScreen key={id} target={{ id }} />;
}
