import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CurriculumScreen } from '@/components/coach/curricula/CurriculumScreen';

export default function CurriculumRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CurriculumScreen key={id} id={id} />;
}
