import type { ReactElement } from 'react';

import { useChartPage } from '@/hooks/charts/useChartPage';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatDay, formatDayRange } from '@/utils/dateFormat';
import { type DayRange, getWeekRange } from '@/utils/dates';
import { formatCount, formatMinutes } from '@/utils/numberFormat';
import { intersectRanges } from '@/utils/stats/ranges';
import type { WeekTotal } from '@/utils/stats/totals';
import { fillEmptyWeeks, getStartOfLastWeeks } from '@/utils/stats/weeks';

import { openSessions } from './openSessions';
import { BarChart } from '../charts/BarChart';
import { ChartPager } from '../charts/ChartPager';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

// A range of 12 months overlaps at most 54 weeks.
const WEEKS_PER_PAGE = 54;

interface WeeklyChartCardProps {
  range: DayRange;
  weekTotals: WeekTotal[];
}

export function WeeklyChartCard({ range, weekTotals }: WeeklyChartCardProps): ReactElement {
  const weekStartsOn = useWeekStartsOn();
  const page = useChartPage(range, (endDay) =>
    getStartOfLastWeeks(endDay, WEEKS_PER_PAGE, weekStartsOn),
  );
  const columns = fillEmptyWeeks(weekTotals, page.range, weekStartsOn).map((week) => ({
    ...week,
    key: week.weekStart,
    upValue: week.sessionCount,
    downValue: 0,
  }));
  const maxSessionCount = Math.max(...weekTotals.map(({ sessionCount }) => sessionCount));
  const getCountedRange = ({ weekStart }: WeekTotal): DayRange =>
    intersectRanges(getWeekRange(weekStart), range);

  return (
    <Card className="gap-1 px-4 pb-2 pt-4">
      <SectionHeader title="Sessions per week">
        <Text variant="caption" color="secondary">
          Best week: {maxSessionCount}
        </Text>
      </SectionHeader>
      <ChartPager page={page} unitLabel="weeks" />
      <BarChart
        label="Sessions per week"
        columns={columns}
        axisLabelWidth={52}
        formatAxisLabel={({ weekStart }) => formatDay(weekStart, 'dayMonth')}
        describeColumn={(week) => ({
          title: formatDayRange(getCountedRange(week), range.endDay),
          subtitle: `${formatCount(week.sessionCount, 'session')} · ${formatMinutes(week.totalMinutes)}`,
        })}
        onOpen={(week) => openSessions({ range: getCountedRange(week) })}
      />
    </Card>
  );
}
