import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useLifetimeStats } from '@/hooks/belt/useBelt';
import { useChartPage } from '@/hooks/charts/useChartPage';
import { useHeatMapDays } from '@/hooks/stats/useStats';
import { useWeekStartsOn } from '@/store/preferencesStore';
import type { DayRange } from '@/utils/dates';
import { getStartOfLastWeeks } from '@/utils/stats/weeks';

import { HeatMap } from './HeatMap';
import { ChartPager } from '../charts/ChartPager';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

// With more weeks on a page, a day's cell would be too narrow to tap.
const WEEKS_PER_PAGE = 18;

const Streak = memo(function Streak(): ReactElement | null {
  const { data: streaks } = useLifetimeStats();
  if (!streaks) return null;
  const { currentWeekCount, bestWeekCount } = streaks;
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens your belt and breaks"
      onPress={() => router.navigate('/belt')}
      className="min-h-11 shrink flex-row items-center gap-1 active:opacity-50"
    >
      <Icon name="flame" size={18} color={currentWeekCount > 0 ? 'destructive' : 'secondary'} />
      <Text variant="caption" color="secondary" className="shrink">
        <Text variant="number">{currentWeekCount}</Text> week streak · best {bestWeekCount}
      </Text>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Pressable>
  );
});

export function ConsistencyCard({ range }: { range: DayRange }): ReactElement {
  const weekStartsOn = useWeekStartsOn();
  const page = useChartPage(range, (endDay) =>
    getStartOfLastWeeks(endDay, WEEKS_PER_PAGE, weekStartsOn),
  );
  const query = useHeatMapDays(page.range);

  return (
    <Card className="gap-1.5 px-4 pb-4 pt-3">
      <SectionHeader title="Consistency">
        <Streak />
      </SectionHeader>
      <ChartPager page={page} unitLabel="days" />
      <QueryView
        query={query}
        errorTitle="Couldn’t load your training days"
        skeleton={{ rowCount: 1, rowHeight: 186 }}
      >
        {(data) => <HeatMap {...data} />}
      </QueryView>
    </Card>
  );
}
