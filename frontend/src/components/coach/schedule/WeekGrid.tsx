import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatHour } from '@/utils/coach/classTimes';
import { needsLesson, type WeekSchedule } from '@/utils/coach/schedule';
import { buildGridRows, listLegendBlocks, summarizeClasses } from '@/utils/coach/weekGrid';
import { formatDayRange } from '@/utils/dateFormat';
import { DAYS_PER_WEEK, getWeekRange, listWeekDays } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';

import { NoLessonMark } from './ClassBlock';
import { DAY_HEADER_HEIGHT, DayColumn, getRowHeight } from './DayColumn';
import type { DaySelectionProps } from './WeekNavigator';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** The width in px that the gutters, the card's edges, the hours and the gaps take from the blocks. */
const GRID_INSET = 90;

/** A column per day and a row per hour in which a class starts. Classes in one hour are stacked. */
export const WeekGrid = memo(function WeekGrid({
  week,
  today,
  selectedDay,
  onSelectDay,
}: DaySelectionProps & { week: WeekSchedule }): ReactElement {
  const { weekStart, classes } = week;
  const rows = buildGridRows(
    week,
    today,
    (useWindowDimensions().width - GRID_INSET) / DAYS_PER_WEEK,
  );
  const unplannedCount = classes.filter((candidate) => needsLesson(candidate, today)).length;
  const cancelledCount = classes.filter(({ status }) => status === 'cancelled').length;
  const rangeText = formatDayRange(getWeekRange(weekStart), today);

  return (
    <Card
      role="figure"
      aria-label={`Schedule for ${rangeText}: ${summarizeClasses(classes, today)}`}
      className="gap-1.5 px-1 py-2"
    >
      <View className="flex-row">
        <View aria-hidden>
          <View className="mb-1" style={{ height: DAY_HEADER_HEIGHT }} />
          {rows.map((row) => (
            <View
              key={row.hour}
              className="items-end border-t border-border pr-0.5 pt-0.5"
              style={{ height: getRowHeight(row) }}
            >
              <Text variant="small" color="secondary" maxFontSizeMultiplier={1}>
                {formatHour(row.hour)}
              </Text>
            </View>
          ))}
        </View>
        <View role="radiogroup" aria-label="Day" className="flex-1 flex-row">
          {/* Index keys let the next week reuse these views instead of mounting new ones. */}
          {listWeekDays(weekStart).map((day, index) => (
            <DayColumn
              key={index}
              day={day}
              rows={rows}
              summary={summarizeClasses(
                classes.filter(({ date }) => date === day),
                today,
              )}
              isToday={day === today}
              isSelected={day === selectedDay}
              onPress={() => onSelectDay(day)}
            />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-3 px-2">
        {listLegendBlocks(rows).map(({ scheduledClass: { classTitle }, color, labelLines }) => (
          <Text
            key={classTitle}
            variant="small"
            color={color}
            numberOfLines={1}
            className="max-w-full"
          >
            {labelLines.join(' ')} = {classTitle}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4 px-2">
        <Text variant="caption" color="secondary">
          {formatCount(classes.length, 'class', 'classes')}
          {cancelledCount > 0 && `, ${cancelledCount} cancelled`}
        </Text>
        {unplannedCount > 0 && (
          <View className="flex-row items-center gap-1.5">
            <NoLessonMark />
            <Text variant="caption" color="warning">
              {unplannedCount} with no lesson
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
});
