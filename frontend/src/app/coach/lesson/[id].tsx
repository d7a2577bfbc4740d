import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonScreen } from '@/components/coach/plans/LessonScreen';

export default function LessonRoute(): ReactElement {
  const { id, classId } = useLocalSearchParams<{ id: string; classId?: string }>();
  return <LessonScreen key={id} id={id} classId={classId} />;
}
