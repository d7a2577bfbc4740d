import { sumBy } from 'es-toolkit/math/sumBy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useCurrentRank } from '@/hooks/belt/useBelt';
import { useDayTotals } from '@/hooks/stats/useStats';
import { useToday } from '@/hooks/useToday';
import { usePreferencesStore } from '@/store/preferencesStore';
import { formatRank } from '@/utils/belt/ranks';
import { formatDay } from '@/utils/dateFormat';
import { type Day, getWeekRange, getWeekStart, listWeekDays } from '@/utils/dates';
import { formatCount, formatMinutes, pluralizeNoun } from '@/utils/numberFormat';

import { BeltIcon } from '../belt/BeltIcon';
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

function CurrentRankRow(): ReactElement | null {
  const { data: currentRank } = useCurrentRank();
  if (!currentRank) return null;
  const { promotion, sessionCount } = currentRank;
  const promotionText =
    promotion.stripeCount > 0 ? 'last stripe' : formatRank(promotion).toLowerCase();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/belt')}
      className="-mb-3 mt-1 min-h-12 flex-row items-center gap-2.5 border-t border-border active:opacity-50"
    >
      <BeltIcon belt={promotion.belt} stripeCount={promotion.stripeCount} width={60} />
      <Text variant="caption" color="secondary" className="flex-1">
        <Text variant="captionBold">{formatCount(sessionCount, 'session')}</Text>
        {` since your ${promotionText}`}
      </Text>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Pressable>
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
                {formatMinutes(sumBy(dayTotals, (total) => total.totalMinutes))}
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
      <CurrentRankRow />
    </Card>
  );
}
