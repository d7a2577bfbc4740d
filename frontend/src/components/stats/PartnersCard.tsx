import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCount, formatNumber, pluralizeNoun } from '@/utils/numberFormat';
import type { PartnerTotal } from '@/utils/stats/rankings';

import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 5;

export function PartnersCard({ totals }: { totals: PartnerTotal[] }): ReactElement {
  return (
    <Card className="gap-1 p-4">
      <SectionHeader title="Training partners" />
      {totals.slice(0, MAX_ROW_COUNT).map(({ name, sessionCount }) => (
        <ListRow
          key={name}
          title={name}
          aria-label={`${name}: ${formatCount(sessionCount, 'session')}`}
          leading={<Avatar name={name} />}
          trailing={
            <Text variant="caption" color="secondary">
              <Text variant="number">{formatNumber(sessionCount)}</Text>{' '}
              {pluralizeNoun(sessionCount, 'session')}
            </Text>
          }
          onPress={() => router.navigate({ pathname: '/sessions', params: { partnerName: name } })}
        />
      ))}
    </Card>
  );
}
