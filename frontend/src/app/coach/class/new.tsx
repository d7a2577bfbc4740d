import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SlotScreen } from '@/components/coach/schedule/SlotScreen';

export default function NewClassRoute(): ReactElement {
  const { weekday } = useLocalSearchParams<{ weekday?: string }>();
  return <SlotScreen target={{ weekday: Number(weekday) }} />;
}
