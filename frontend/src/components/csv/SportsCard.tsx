import type { ReactElement } from 'react';

import type { Sport } from '@/utils/csv/sports';
import { formatCount } from '@/utils/numberFormat';

import { ReviewCard } from './ReviewCard';
import { CheckRow } from '../ui/CheckRow';
import { ExpandableRows } from '../ui/ExpandableRows';

interface SportsCardProps {
  sports: Sport[];
  onChangeSport(name: string, isIncluded: boolean): void;
}

export function SportsCard({ sports, onChangeSport }: SportsCardProps): ReactElement {
  return (
    <ReviewCard
      title="Which of these are grappling?"
      description="Only the ticked ones go into your journal."
    >
      <ExpandableRows
        items={sports}
        renderRow={({ name, rowCount, isIncluded }) => (
          <CheckRow
            key={name}
            role="checkbox"
            title={name}
            subtitle={formatCount(rowCount, 'row')}
            isChecked={isIncluded}
            onPress={() => onChangeSport(name, !isIncluded)}
          />
        )}
      />
    </ReviewCard>
  );
}
