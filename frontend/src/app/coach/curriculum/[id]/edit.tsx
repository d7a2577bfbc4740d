import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CurriculumFormScreen } from '@/components/coach/curricula/CurriculumFormScreen';

export default function EditCurriculumRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CurriculumFormScreen key={id} id={id} />;
}
