import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';

import { CATEGORY_LABELS } from '@/constants/journal';
import type { PossibleDuplicate, SavedEntry } from '@/utils/csv/matchSessions';
import { formatClockTime, formatDay } from '@/utils/dateFormat';
import { getTimestampDay, getTimestampTime } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';

import { ReviewCard } from './ReviewCard';
import { CheckRow } from '../ui/CheckRow';
import { ExpandableRows } from '../ui/ExpandableRows';
import { TextButton } from '../ui/TextButton';

interface DuplicatesCardProps {
  duplicates: PossibleDuplicate[];
  includedIds: ReadonlySet<string>;
  onChangeIncludedIds(includedIds: ReadonlySet<string>): void;
}

function describeEntry({ startedAt, category, durationMin }: SavedEntry): string {
  return `${formatClockTime(getTimestampTime(startedAt))} · ${CATEGORY_LABELS[category]} · ${durationMin}m`;
}

export function DuplicatesCard({
  duplicates,
  includedIds,
  onChangeIncludedIds,
}: DuplicatesCardProps): ReactElement {
  const ids = duplicates.map(({ entry }) => entry.id);
  const areAllIncluded = ids.every((id) => includedIds.has(id));
  return (
    <ReviewCard
      title={formatCount(duplicates.length, 'possible duplicate')}
      description="You already logged a session that day. Tick any that were a different session."
    >
      <ExpandableRows
        items={duplicates}
        renderRow={({ entry, savedEntry }) => (
          <CheckRow
            key={entry.id}
            role="checkbox"
            title={`${formatDay(getTimestampDay(entry.startedAt), 'dayMonthYear')}\n${describeEntry(entry)}`}
            subtitle={`You logged ${describeEntry(savedEntry)}`}
            isChecked={includedIds.has(entry.id)}
            onPress={() => onChangeIncludedIds(new Set(xor([...includedIds], [entry.id])))}
          />
        )}
      />
      {duplicates.length > 1 && (
        <TextButton
          label={areAllIncluded ? 'Leave all out' : 'Include all'}
          onPress={() => onChangeIncludedIds(new Set(areAllIncluded ? [] : ids))}
        />
      )}
    </ReviewCard>
  );
}
