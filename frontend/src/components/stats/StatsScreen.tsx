import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';

import type { RangeStats } from '@/db/stats/statsQueries';
import { useRangeStats } from '@/hooks/stats/useStats';
import { buildOptions } from '@/utils/options';
import { DEFAULT_STATS_PERIOD, STATS_PERIOD_LABELS, STATS_PERIODS } from '@/utils/stats/ranges';

import { CategoryCard } from './CategoryCard';
import { ConsistencyCard } from './ConsistencyCard';
import { MetricTiles } from './MetricTiles';
import { MilestoneCard } from './MilestoneCard';
import { RankingCards } from './RankingCards';
import { WeeklyChartCard } from './WeeklyChartCard';
import { ChoiceChips } from '../ui/ChoiceChips';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';

const PERIOD_OPTIONS = buildOptions(STATS_PERIODS, STATS_PERIOD_LABELS);

function EmptyStats({ description }: { description: string }): ReactElement {
  return (
    <EmptyState
      icon="stats-chart"
      title="Log a session to see stats"
      description={description}
      action={{ label: 'Log a session', onPress: () => router.navigate('/entry/new') }}
    />
  );
}

// Memoised, so that the previous period's charts do not render again while the next one loads.
const StatsCards = memo(function StatsCards({ stats }: { stats: RangeStats }): ReactElement {
  return (
    <>
      {stats.total.sessionCount === 0 ? (
        <EmptyStats description="Nothing in this range. Pick a longer one to see earlier training." />
      ) : (
        <>
          <MetricTiles stats={stats} />
          <WeeklyChartCard range={stats.range} weekTotals={stats.weekTotals} />
          <CategoryCard totals={stats.categoryTotals} />
        </>
      )}
      <ConsistencyCard />
      <RankingCards range={stats.range} />
      <MilestoneCard />
    </>
  );
});

export function StatsScreen(): ReactElement {
  const [period, setPeriod] = useState(DEFAULT_STATS_PERIOD);
  const query = useRangeStats(period);

  return (
    <StackScreen title="Stats">
      <ChoiceChips
        label="Time range"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <ScrollBody>
        <QueryView
          query={query}
          errorTitle="Couldn’t load your stats"
          skeleton={{ rowCount: 3, rowHeight: 190 }}
        >
          {(stats) =>
            stats ? (
              <StatsCards stats={stats} />
            ) : (
              <EmptyStats description="Your mat time, streaks and submissions will show here." />
            )
          }
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
