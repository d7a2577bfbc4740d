import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatHour } from '@/utils/coach/classTimes';
import { needsLesson, type WeekSchedule } from '@/utils/coach/schedule';
import { buildGridRows, summarizeClasses } from '@/utils/coach/weekGrid';
import { formatDayRange } from '@/utils/dateFormat';
import { getWeekRange, listWeekDays } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';

import { NoLessonMark } from './ClassBlock';
import { DAY_HEADER_HEIGHT, DayColumn, getRowHeight } from './DayColumn';
import type { DaySelectionProps } from './WeekNavigator';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** A column per day and a row per hour in which a class starts. Classes in one hour are stacked. */
export const WeekGrid = memo(function WeekGrid({
  week: { weekStart, classes },
  today,
  selectedDay,
  onSelectDay,
}: DaySelectionProps & { week: WeekSchedule }): ReactElement {
  const rows = buildGridRows(classes);
  const unplannedCount = classes.filter(needsLesson).length;
  const rangeText = formatDayRange(getWeekRange(weekStart), today);

  return (
    <Card
      role="figure"
      aria-label={`Schedule for ${rangeText}: ${summarizeClasses(classes)}`}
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
              summary={summarizeClasses(classes.filter(({ date }) => date === day))}
              isToday={day === today}
              isSelected={day === selectedDay}
              onPress={() => onSelectDay(day)}
            />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4 px-2">
        <Text variant="caption" color="secondary">
          {formatCount(classes.length, 'class', 'classes')}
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
