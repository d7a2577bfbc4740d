import type { ReactElement } from 'react';

import type { DayRange } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/numberFormat';
import type { PartnerSubmissions } from '@/utils/stats/rankings';

import { openSessions } from './openSessions';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 3;
const SUBMISSIONS_PER_ROW = 2;

interface CaughtByCardProps {
  range: DayRange;
  partners: PartnerSubmissions[];
}

export function CaughtByCard({ range, partners }: CaughtByCardProps): ReactElement | null {
  if (partners.length === 0) return null;
  return (
    <Card className="gap-2 px-4 pb-3 pt-4">
      <SectionHeader title="Who catches you" />
      {partners.slice(0, MAX_ROW_COUNT).map(({ partnerName, concededCount, submissions }, rank) => {
        const submissionsText = submissions
          .slice(0, SUBMISSIONS_PER_ROW)
          .map((total) => `${total.name}\u00a0×\u00a0${formatNumber(total.concededCount)}`)
          .join(', ');
        return (
          <ListRow
            key={rank}
            title={partnerName}
            subtitle={submissionsText}
            leading={<Avatar name={partnerName} />}
            trailing={
              <Text variant="numberMedium" color="destructive">
                {formatNumber(concededCount)}
              </Text>
            }
            aria-label={`${partnerName} caught you ${formatCount(concededCount, 'time')}: ${submissionsText}`}
            onPress={() =>
              openSessions({ range, partnerName, kind: 'submission', outcome: 'conceded' })
            }
          />
        );
      })}
    </Card>
  );
}
