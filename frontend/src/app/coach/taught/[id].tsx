import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TaughtClassScreen } from '@/components/coach/history/TaughtClassScreen';

export default function TaughtClassRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/coach/taught/[id]'>();
  return <TaughtClassScreen key={id} id={id} />;
}
