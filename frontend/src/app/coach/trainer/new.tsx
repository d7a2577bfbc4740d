import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TrainerScreen } from '@/components/coach/trainers/TrainerScreen';

export default function NewTrainerRoute(): ReactElement {
  const { newId } = useLocalSearchParams<{ newId?: string }>();
  return <TrainerScreen newId={newId} />;
}
