import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TaughtClass } from '@/utils/coach/records';
import { formatClockTime, formatDay } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { PressableCard } from '../../ui/Card';
import { DayLabel } from '../../ui/DayLabel';
import { Text } from '../../ui/Text';
import { openTaughtClass } from '../common/navigation';

const MAX_EXCERPT_LENGTH = 160;

export const TaughtClassCard = memo(function TaughtClassCard({
  record,
}: {
  record: TaughtClass;
}): ReactElement {
  const { id, date, startTime, classTitle, trainerName, lessonTitle, notes } = record;
  const detailText = joinDetails([formatClockTime(startTime), trainerName]);
  const excerpt = notes.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  const labelParts = [
    classTitle,
    formatDay(date, 'weekdayDayMonthLong'),
    detailText,
    lessonTitle,
    excerpt,
  ];

  return (
    <PressableCard
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openTaughtClass(id)}
      contentClassName="flex-row items-center gap-3 p-3"
    >
      <DayLabel day={date} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {classTitle}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {detailText}
        </Text>
        {lessonTitle !== null && <Text numberOfLines={2}>{lessonTitle}</Text>}
        {excerpt !== '' && (
          <Text variant="caption" color="secondary" numberOfLines={2} className="italic">
            {excerpt}
          </Text>
        )}
      </View>
    </PressableCard>
  );
});
