import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';

import type { RangeStats } from '@/db/stats/statsQueries';
import { useRangeStats } from '@/hooks/stats/useStats';
import type { StatsPeriod } from '@/utils/stats/ranges';

import { CategoryCard } from './CategoryCard';
import { ConsistencyCard } from './ConsistencyCard';
import { MetricTiles } from './MetricTiles';
import { MilestoneCard } from './MilestoneCard';
import { PeriodChips } from './PeriodChips';
import { RankingCards } from './RankingCards';
import { WeeklyChartCard } from './WeeklyChartCard';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';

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
          <CategoryCard range={stats.range} totals={stats.categoryTotals} />
        </>
      )}
      <ConsistencyCard range={stats.range} />
      <RankingCards period={stats.period} range={stats.range} />
      <MilestoneCard />
    </>
  );
});

function StatsBody(): ReactElement {
  const [selectedPeriod, setSelectedPeriod] = useState<StatsPeriod | null>(null);
  const query = useRangeStats(selectedPeriod);

  return (
    <>
      <PeriodChips
        value={selectedPeriod ?? query.data?.period ?? null}
        onChange={setSelectedPeriod}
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
    </>
  );
}

export function StatsScreen(): ReactElement {
  const hasSessions = Boolean(useRangeStats(null).data);
  return (
    <StackScreen
      title="Stats"
      actions={
        hasSessions && (
          <IconButton icon="share-outline" label="Recap" onPress={() => router.push('/recap')} />
        )
      }
    >
      <StatsBody />
    </StackScreen>
  );
}
