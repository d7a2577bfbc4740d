import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecapScreen } from '@/components/recap/RecapScreen';
import { useToday } from '@/hooks/useToday';
import { parseRecapPeriod } from '@/utils/recap/recapPeriod';

export default function RecapRoute(): ReactElement {
  const { period } = useLocalSearchParams<{ period?: string }>();
  return <RecapScreen initialPeriod={parseRecapPeriod(period, useToday())} />;
}
