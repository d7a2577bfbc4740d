import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';

import { Text } from './Text';

/** The weekday above the day of the month, for a row under a month header. */
export function DayLabel({ day }: { day: Day }): ReactElement {
  return (
    <View className="min-w-9 items-center">
      <Text variant="label" color="secondary">
        {formatDay(day, 'weekdayShort')}
      </Text>
      <Text variant="numberMedium">{day.slice(-2)}</Text>
    </View>
  );
}
