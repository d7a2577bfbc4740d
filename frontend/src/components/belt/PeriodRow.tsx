import type { ReactElement, ReactNode } from 'react';

import { formatElapsedTime, formatMatTime } from '@/utils/belt/beltText';
import type { Period } from '@/utils/belt/periods';
import { formatCount } from '@/utils/numberFormat';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface PeriodRowProps {
  label: string;
  period: Period;
  leading?: ReactNode;
  /** Opens the sessions of `period`. */
  onPress(): void;
}

/** The time, sessions and hours at a rank or a belt. */
export function PeriodRow({ label, period, ...props }: PeriodRowProps): ReactElement {
  const { range, untilDay, sessionCount, totalMinutes } = period;
  const hasSessions = sessionCount > 0;
  return (
    <ListRow
      {...props}
      title={`${label} · ${formatElapsedTime(range.startDay, untilDay)}`}
      subtitle={
        hasSessions
          ? `${formatCount(sessionCount, 'session')} · ${formatMatTime(totalMinutes)}`
          : 'No sessions logged'
      }
      disabled={!hasSessions}
      trailing={hasSessions && <Icon name="chevron-forward" size={16} color="secondary" />}
    />
  );
}
