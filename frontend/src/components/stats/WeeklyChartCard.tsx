import { chunk } from 'es-toolkit/array/chunk';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatDayRange } from '@/utils/dateFormat';
import type { Day, DayRange } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import type { WeekTotal } from '@/utils/stats/totals';
import { fillEmptyWeeks, getCountedWeekRange } from '@/utils/stats/weeks';

import { CHART_PAGE_HEIGHT, WeeklyChartPage } from './WeeklyChartPage';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

// Three months overlap at most 14 weeks, so that range fits without scrolling.
const MAX_WEEKS_PER_PAGE = 14;
const MIN_WEEKS_PER_PAGE = 4;
const CARD_BORDER_AND_PADDING = 18;

interface WeeklyChartCardProps {
  range: DayRange;
  weekTotals: WeekTotal[];
}

/** Draws the weeks in pages of a virtualised list, so that ten years cost as much as one page. */
export function WeeklyChartCard({ range, weekTotals }: WeeklyChartCardProps): ReactElement {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  // Measuring the card instead would draw the bars one render late.
  const chartWidth = useSafeAreaFrame().width - 2 * (SCREEN_GUTTER + CARD_BORDER_AND_PADDING);
  const listRef = useRef<FlatList>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [selectedWeekStart, setSelectedWeekStart] = useState<Day | null>(null);

  const weeks = useMemo(
    () => fillEmptyWeeks(weekTotals, range, weekStartsOn),
    [weekTotals, range, weekStartsOn],
  );
  const pagesNewestFirst = chunk([...weeks].reverse(), MAX_WEEKS_PER_PAGE).map((page) =>
    page.reverse(),
  );
  const weeksPerPage = Math.min(MAX_WEEKS_PER_PAGE, Math.max(MIN_WEEKS_PER_PAGE, weeks.length));
  const selectedWeek =
    weeks.find(({ weekStart }) => weekStart === selectedWeekStart) ?? weeks.at(-1);
  const maxSessionCount = Math.max(...weekTotals.map(({ sessionCount }) => sessionCount));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [range.startDay]);

  return (
    <Card className="gap-1 p-4">
      <SectionHeader title="Sessions per week">
        {selectedWeek && (
          <Text role="status" variant="caption" color="secondary">
            <Text variant="number" color="brand">
              {selectedWeek.sessionCount}
            </Text>
            {` · ${formatDayRange(getCountedWeekRange(selectedWeek.weekStart, range), today)}`}
          </Text>
        )}
      </SectionHeader>
      <View role="figure" aria-label="Sessions per week" style={{ height: CHART_PAGE_HEIGHT }}>
        <FlatList
          ref={listRef}
          horizontal
          inverted
          data={pagesNewestFirst}
          initialNumToRender={1}
          // Earlier pages are drawn once the user scrolls, not on every range change.
          windowSize={isScrolled ? 3 : 1}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
          getItemLayout={(_pages, index) => ({
            index,
            length: chartWidth,
            offset: index * chartWidth,
          })}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <WeeklyChartPage
              weeks={item}
              columnWidth={chartWidth / weeksPerPage}
              maxSessionCount={maxSessionCount}
              selectedWeek={selectedWeek}
              today={today}
              onSelect={setSelectedWeekStart}
            />
          )}
        />
      </View>
      <Text variant="caption" color="secondary">
        Best week: {formatCount(maxSessionCount, 'session')}
        {pagesNewestFirst.length > 1 && ' · Scroll for earlier weeks'}
      </Text>
    </Card>
  );
}
