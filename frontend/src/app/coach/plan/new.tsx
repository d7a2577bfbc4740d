import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonPlanScreen } from '@/components/coach/plans/LessonPlanScreen';

export default function NewLessonPlanRoute(): ReactElement {
  const { classIds = '' } = useLocalSearchParams();
  return <LessonPlanScreen target={{ classIds: String(classIds) }} />;
}
