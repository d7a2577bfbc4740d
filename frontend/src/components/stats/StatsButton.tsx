import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRangeStats } from '@/hooks/stats/useStats';
import { DEFAULT_STATS_PERIOD } from '@/utils/stats/ranges';

import { IconButton } from '../ui/IconButton';

export function StatsButton(): ReactElement {
  // Keeps the default range cached, so that Stats has its figures in its first render.
  useRangeStats(DEFAULT_STATS_PERIOD);
  return <IconButton icon="stats-chart" label="Stats" onPress={() => router.navigate('/stats')} />;
}
