import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SlotScreen } from '@/components/coach/schedule/SlotScreen';

export default function EditClassRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/coach/class/[id]'>();
  return <SlotScreen key={id} target={{ id }} />;
}
