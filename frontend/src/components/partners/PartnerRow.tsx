import type { ReactElement } from 'react';

import { formatCount } from '@/utils/numberFormat';
import type { StatsPeriod } from '@/utils/stats/ranges';
import type { PartnerTotal } from '@/utils/stats/rankings';

import { openPartner } from './openPartner';
import { SessionCountRow } from '../stats/SessionCountRow';
import { Avatar } from '../ui/Avatar';

interface PartnerRowProps {
  total: PartnerTotal;
  period: StatsPeriod;
}

export function PartnerRow({ total, period }: PartnerRowProps): ReactElement {
  const { name, sessionCount, roundCount } = total;
  return (
    <SessionCountRow
      title={name}
      subtitle={roundCount > 0 ? formatCount(roundCount, 'round') : undefined}
      sessionCount={sessionCount}
      leading={<Avatar name={name} />}
      onPress={() => openPartner(name, period)}
    />
  );
}
