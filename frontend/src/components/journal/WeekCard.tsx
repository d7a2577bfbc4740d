import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDayTotals } from '@/hooks/stats/useStats';
import { useToday } from '@/hooks/useToday';
import { usePreferencesStore } from '@/store/preferencesStore';
import { formatDay } from '@/utils/dateFormat';
import { type Day, getWeekRange, getWeekStart, listWeekDays } from '@/utils/dates';
import { formatMinutes, pluralizeNoun } from '@/utils/numberFormat';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface DayMarkerProps {
  day: Day;
  isToday: boolean;
  hasSession: boolean;
}

function DayMarker({ day, isToday, hasSession }: DayMarkerProps): ReactElement {
  const fillClassName = hasSession ? 'bg-brand' : 'bg-border';
  const ringClassName = isToday || hasSession ? 'border-brand' : 'border-border';
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDay(day, 'weekdayLong')}: ${hasSession ? 'trained' : 'no session'}`}
      className="items-center gap-1"
    >
      <Text variant="small" color={isToday ? 'brand' : 'secondary'}>
        {formatDay(day, 'weekdayInitial')}
      </Text>
      <View
        className={`h-[33px] w-[33px] items-center justify-center rounded-full border-2 ${fillClassName} ${ringClassName}`}
      >
        {hasSession && <Icon name="checkmark" size={18} color="background" />}
      </View>
    </View>
  );
}

export function WeekCard(): ReactElement {
  const today = useToday();
  const { weeklyGoal, weekStartsOn } = usePreferencesStore();
  const weekStart = getWeekStart(today, weekStartsOn);
  const { data: dayTotals = [], isSuccess } = useDayTotals(getWeekRange(weekStart));
  const sessionCount = sumBy(dayTotals, (total) => total.sessionCount);
  const isGoalMet = weeklyGoal > 0 && sessionCount >= weeklyGoal;

  return (
    <Card className="gap-2 p-4">
      <SectionHeader title="This week">
        <Text variant="caption" color="secondary" className="min-h-5">
          {isSuccess && (
            <>
              <Text variant="number" color={isGoalMet ? 'brand' : 'foreground'}>
                {weeklyGoal > 0 ? `${sessionCount}/${weeklyGoal}` : sessionCount}
              </Text>
              {` ${pluralizeNoun(weeklyGoal || sessionCount, 'session')} · `}
              <Text variant="number">
                {formatMinutes(sumBy(dayTotals, (total) => total.totalMin))}
              </Text>
            </>
          )}
        </Text>
      </SectionHeader>
      <View className="flex-row justify-between">
        {listWeekDays(weekStart).map((day) => (
          <DayMarker
            key={day}
            day={day}
            isToday={day === today}
            hasSession={dayTotals.some((total) => total.day === day)}
          />
        ))}
      </View>
    </Card>
  );
}
