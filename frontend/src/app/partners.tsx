import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PartnersScreen } from '@/components/partners/PartnersScreen';
import { parseStatsPeriod } from '@/utils/stats/ranges';

export default function PartnersRoute(): ReactElement {
  const { period } = useLocalSearchParams<{ period?: string }>();
  return <PartnersScreen initialPeriod={parseStatsPeriod(period)} />;
}
