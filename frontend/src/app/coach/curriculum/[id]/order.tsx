import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonOrderScreen } from '@/components/coach/curricula/LessonOrderScreen';

export default function LessonOrderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonOrderScreen key={id} id={id} />;
}
