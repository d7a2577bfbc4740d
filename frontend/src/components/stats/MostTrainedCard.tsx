import type { ReactElement } from 'react';

import type { DayRange } from '@/utils/dates';
import { formatCount, formatNumber, pluralizeNoun } from '@/utils/numberFormat';
import type { TechniqueFrequency } from '@/utils/stats/rankings';

import { openSessions } from './openSessions';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface MostTrainedCardProps {
  range: DayRange;
  techniques: TechniqueFrequency[];
}

export function MostTrainedCard({ range, techniques }: MostTrainedCardProps): ReactElement | null {
  if (techniques.length === 0) return null;
  return (
    <Card className="gap-1 px-4 pb-2 pt-4">
      <SectionHeader title="Most trained" />
      {techniques.map(({ name, sessionCount }, rank) => (
        <ListRow
          key={rank}
          title={name}
          aria-label={`${name}: ${formatCount(sessionCount, 'session')}`}
          trailing={
            <Text variant="caption" color="secondary">
              <Text variant="number">{formatNumber(sessionCount)}</Text>
              {` ${pluralizeNoun(sessionCount, 'session')}`}
            </Text>
          }
          onPress={() => openSessions({ range, techniqueName: name })}
        />
      ))}
    </Card>
  );
}
