import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonPlanScreen } from '@/components/coach/plans/LessonPlanScreen';

export default function EditLessonPlanRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/coach/plan/[id]'>();
  return <LessonPlanScreen key={id} target={{ id }} />;
}
