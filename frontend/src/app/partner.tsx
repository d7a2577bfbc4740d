import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PartnerScreen } from '@/components/partners/PartnerScreen';
import { getPartnerKey } from '@/utils/journal/partners';
import { parseStatsPeriod } from '@/utils/stats/ranges';

export default function PartnerRoute(): ReactElement {
  const { name = '', period } = useLocalSearchParams<{ name?: string; period?: string }>();
  if (!getPartnerKey(name)) return <Redirect href="/partners" />;
  return <PartnerScreen name={name} initialPeriod={parseStatsPeriod(period)} />;
}
