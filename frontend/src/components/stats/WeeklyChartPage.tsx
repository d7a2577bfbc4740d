import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { COLORS } from '@/constants/theme';
import { formatDay, formatShortDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import type { WeekTotal } from '@/utils/stats/totals';

import { Text } from '../ui/Text';

export const CHART_PAGE_HEIGHT = 144;
const MAX_BAR_HEIGHT = 110;
const EMPTY_BAR_HEIGHT = 3;
const BAR_GAP = 6;
const AXIS_LABEL_WIDTH = 80;

interface WeeklyChartPageProps {
  weeks: WeekTotal[];
  columnWidth: number;
  maxSessionCount: number;
  selectedWeek: WeekTotal | undefined;
  today: Day;
  onSelect(weekStart: Day): void;
}

export function WeeklyChartPage(props: WeeklyChartPageProps): ReactElement {
  const { weeks, columnWidth, maxSessionCount, selectedWeek, today, onSelect } = props;
  const pageWidth = weeks.length * columnWidth;
  const columnsPerLabel = Math.ceil(AXIS_LABEL_WIDTH / columnWidth);
  const hasAxisLabel = (index: number): boolean =>
    index % columnsPerLabel === 0 && index + columnsPerLabel <= weeks.length;

  const bars = weeks.map((week) => ({
    value: Math.max(EMPTY_BAR_HEIGHT, (week.sessionCount / maxSessionCount) * MAX_BAR_HEIGHT),
    frontColor: week === selectedWeek ? COLORS.brand : COLORS.brandMuted,
  }));

  return (
    <View className="overflow-hidden" style={{ width: pageWidth, height: CHART_PAGE_HEIGHT }}>
      <BarChart
        data={bars}
        width={pageWidth}
        height={MAX_BAR_HEIGHT}
        maxValue={MAX_BAR_HEIGHT}
        noOfSections={1}
        barWidth={columnWidth - BAR_GAP}
        spacing={BAR_GAP}
        initialSpacing={BAR_GAP / 2}
        endSpacing={0}
        barBorderTopLeftRadius={5}
        barBorderTopRightRadius={5}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
      {/* Full-height columns take the taps, because an empty week's bar is too low to hit. */}
      <View className="absolute inset-0 z-10 flex-row">
        {weeks.map(({ weekStart, sessionCount }, index) => (
          <Pressable
            key={weekStart}
            role="button"
            aria-label={`Week of ${formatShortDay(weekStart, today)}: ${formatCount(sessionCount, 'session')}`}
            onPress={() => onSelect(weekStart)}
            className="flex-1"
          >
            {hasAxisLabel(index) && (
              <Text
                variant="small"
                color="secondary"
                numberOfLines={1}
                className="absolute bottom-0 left-1"
                style={{ width: AXIS_LABEL_WIDTH, maxWidth: AXIS_LABEL_WIDTH }}
              >
                {formatDay(weekStart, index === 0 ? 'dayMonthYear' : 'dayMonth')}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}
