import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLifetimeStats } from '@/hooks/belt/useBelt';
import { formatCount, formatNumber } from '@/utils/numberFormat';
import { getNextMilestoneHours } from '@/utils/stats/milestones';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function MilestoneCard(): ReactElement | null {
  const { data: lifetimeStats } = useLifetimeStats();
  const totalHours = Math.floor((lifetimeStats?.totalMinutes ?? 0) / minutesInHour);
  if (totalHours === 0) return null;
  const milestoneHours = getNextMilestoneHours(totalHours);

  return (
    <Card className="flex-row items-center gap-3.5 p-4">
      <Icon name="trophy" size={26} color="brand" />
      <View className="flex-1">
        <Text variant="heading">{formatNumber(totalHours)} h on the mat</Text>
        <Text variant="caption" color="secondary" className="mb-2">
          {`Train ${formatCount(milestoneHours - totalHours, 'more hour')} to reach ${formatNumber(milestoneHours)}.`}
        </Text>
        <ProgressBar
          label="Progress to the next milestone"
          value={totalHours}
          max={milestoneHours}
        />
      </View>
    </Card>
  );
}
