import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionsScreen } from '@/components/stats/SessionsScreen';
import { parseSessionParams } from '@/utils/stats/sessionParams';

export default function SessionsRoute(): ReactElement {
  const params = parseSessionParams(useLocalSearchParams());
  return params ? <SessionsScreen params={params} /> : <Redirect href="/stats" />;
}
