import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChallengeScreen } from '@/components/challenges/ChallengeScreen';

export default function ChallengeRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/challenges/[id]'>();
  return <ChallengeScreen key={id} challengeId={id} />;
}
