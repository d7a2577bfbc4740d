import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionsScreen } from '@/components/stats/SessionsScreen';

export default function PartnerRoute(): ReactElement {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return <SessionsScreen params={{ partnerName: name }} />;
}
