import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SlotScreen } from '@/components/coach/schedule/SlotScreen';

export default function EditClassRoute(): ReactElement {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  return <SlotScreen key={id} target={{ id, date }} />;
}
