import type { ReactElement } from 'react';

import { formatCount } from '@/utils/numberFormat';
import type { StatsPeriod } from '@/utils/stats/ranges';
import type { PartnerTotal } from '@/utils/stats/rankings';

import { openPartner } from './openPartner';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface PartnerRowProps {
  total: PartnerTotal;
  period: StatsPeriod;
}

export function PartnerRow({ total, period }: PartnerRowProps): ReactElement {
  const { name, sessionCount, roundCount } = total;
  const details = [formatCount(sessionCount, 'session')];
  if (roundCount > 0) details.push(formatCount(roundCount, 'round'));
  return (
    <ListRow
      title={name}
      subtitle={details.join(' · ')}
      aria-label={`${name}: ${details.join(', ')}`}
      leading={<Avatar name={name} />}
      trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
      onPress={() => openPartner(name, period)}
    />
  );
}
