import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDayTotals, useLifetimeStats } from '@/hooks/stats/useStats';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { DAYS_PER_WEEK, getWeekStart, addDaysToDay } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';

import { HeatMap } from './HeatMap';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const WEEK_COUNT = 18;

export const ConsistencyCard = memo(function ConsistencyCard(): ReactElement {
  const today = useToday();
  const weekStart = getWeekStart(today, useWeekStartsOn());
  const range = {
    startDay: addDaysToDay(weekStart, (1 - WEEK_COUNT) * DAYS_PER_WEEK),
    endDay: today,
  };
  const { data: dayTotals = [] } = useDayTotals(range);
  const lifetimeQuery = useLifetimeStats();

  return (
    <QueryView
      query={lifetimeQuery}
      errorTitle="Couldn’t load your streak"
      skeleton={{ rowCount: 1, rowHeight: 220 }}
    >
      {({ currentWeekCount, bestWeekCount }) => (
        <Card>
          <SectionHeader title="Consistency">
            <View className="flex-row items-center gap-1">
              <Icon
                name="flame"
                size={18}
                color={currentWeekCount > 0 ? 'destructive' : 'secondary'}
              />
              <Text variant="caption" color="secondary">
                <Text variant="number">{currentWeekCount}</Text> week streak · best {bestWeekCount}
              </Text>
            </View>
          </SectionHeader>
          {dayTotals.length > 0 && (
            <>
              <HeatMap range={range} dayTotals={dayTotals} />
              <Text variant="caption" color="secondary">
                {formatCount(dayTotals.length, 'training day')} in the last {WEEK_COUNT} weeks
              </Text>
            </>
          )}
        </Card>
      )}
    </QueryView>
  );
});
