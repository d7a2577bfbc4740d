import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { RangeStats } from '@/db/stats/statsQueries';
import { useLifetimeStats } from '@/hooks/belt/useBelt';
import { useRangeStats } from '@/hooks/stats/useStats';
import { countDays } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { STATS_PERIOD_LABELS } from '@/utils/stats/ranges';
import { calculateSessionMetrics } from '@/utils/stats/totals';

import { MenuCard } from '../ui/MenuCard';

function formatSummary(stats: RangeStats, streakWeekCount: number): string {
  const { sessionsPerWeek } = calculateSessionMetrics(stats.total, countDays(stats.range));
  const rangeText =
    stats.period === 'all_time' ? 'all time' : `last ${STATS_PERIOD_LABELS[stats.period]}`;
  const frequencyText = `${formatCount(Number(sessionsPerWeek.toFixed(1)), 'session')} a week, ${rangeText}`;
  return streakWeekCount > 0 ? `${frequencyText} · ${streakWeekCount} week streak` : frequencyText;
}

export function StatsMenuCard(): ReactElement {
  const { data: stats } = useRangeStats(null);
  const streakWeekCount = useLifetimeStats().data?.currentWeekCount ?? 0;
  return (
    <MenuCard
      icon="stats-chart"
      color="brand"
      title="Stats"
      summary={
        stats?.total.sessionCount
          ? formatSummary(stats, streakWeekCount)
          : 'Mat time, streaks and submissions'
      }
      onPress={() => router.navigate('/stats')}
    />
  );
}
