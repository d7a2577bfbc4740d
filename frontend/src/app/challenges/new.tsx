import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewChallengeScreen } from '@/components/challenges/NewChallengeScreen';
import { getCanonicalTechniqueName } from '@/utils/techniques/names';

export default function NewChallengeRoute(): ReactElement {
  const { technique } = useLocalSearchParams();
  const name = typeof technique === 'string' ? getCanonicalTechniqueName(technique.trim()) : '';
  return <NewChallengeScreen key={name} initialTechnique={name} />;
}
