import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { StatsPeriod } from '@/utils/stats/ranges';

import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';

interface EmptyRangeProps {
  icon: IconName;
  title: string;
  period: StatsPeriod | null;
  onChangePeriod(period: StatsPeriod): void;
}

/** An empty list that offers All time, or a new session if `period` is already `all_time`. */
export function EmptyRange({ period, onChangePeriod, ...props }: EmptyRangeProps): ReactElement {
  const action =
    period === 'all_time'
      ? { label: 'Log a session', onPress: () => router.navigate('/entry/new') }
      : { label: 'Show all time', onPress: () => onChangePeriod('all_time') };
  return <EmptyState {...props} action={action} />;
}
