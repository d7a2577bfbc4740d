import type { ReactElement } from 'react';

import type { DayRange } from '@/utils/dates';
import type { TechniqueFrequency } from '@/utils/stats/rankings';

import { SessionCountRow } from './SessionCountRow';
import { openSessions } from './openSessions';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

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
        <SessionCountRow
          key={rank}
          title={name}
          sessionCount={sessionCount}
          onPress={() => openSessions({ range, techniqueName: name })}
        />
      ))}
    </Card>
  );
}
