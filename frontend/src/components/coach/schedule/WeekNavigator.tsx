import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatDayRange } from '@/utils/dateFormat';
import { type Day, DAYS_PER_WEEK, getWeekRange, getWeekStart, addDaysToDay } from '@/utils/dates';

import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

export interface DaySelectionProps {
  today: Day;
  selectedDay: Day;
  onSelectDay(day: Day): void;
}

/** Changes the week and keeps the weekday, so that the same slot stays selected. */
export function WeekNavigator({
  today,
  selectedDay,
  onSelectDay,
}: DaySelectionProps): ReactElement {
  const range = getWeekRange(getWeekStart(selectedDay, useWeekStartsOn()));
  const isCurrentWeek = range.startDay <= today && today <= range.endDay;
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="chevron-back"
        label="Previous week"
        onPress={() => onSelectDay(addDaysToDay(selectedDay, -DAYS_PER_WEEK))}
      />
      <View aria-live="polite" className="flex-1 flex-row items-center justify-center">
        <Text variant="bodyBold" className="shrink text-center">
          {formatDayRange(range, today)}
        </Text>
        {!isCurrentWeek && <TextButton label="Today" onPress={() => onSelectDay(today)} />}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        onPress={() => onSelectDay(addDaysToDay(selectedDay, DAYS_PER_WEEK))}
      />
    </View>
  );
}
