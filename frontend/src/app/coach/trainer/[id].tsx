import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TrainerScreen } from '@/components/coach/trainers/TrainerScreen';

export default function EditTrainerRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/coach/trainer/[id]'>();
  return <TrainerScreen key={id} id={id} />;
}
