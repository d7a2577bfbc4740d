import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '../ui/IconButton';

export function StatsButton(): ReactElement {
  return <IconButton icon="stats-chart" label="Stats" onPress={() => router.navigate('/stats')} />;
}
