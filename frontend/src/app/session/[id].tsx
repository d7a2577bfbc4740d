import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionScreen } from '@/components/session/SessionScreen';

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/session/[id]'>();
  return <SessionScreen entryId={id} />;
}
