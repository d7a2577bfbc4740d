import { type ReactElement, useState } from 'react';

import type { JournalFilter } from '@/db/journal/journalFilter';
import { getMaxOutcomeCount, type SubmissionTotal } from '@/utils/stats/rankings';

import { openSessions } from './openSessions';
import { type OutcomeLabels, OutcomeRow } from '../charts/OutcomeRow';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_ROW_COUNT = 5;

interface SubmissionRowsProps extends OutcomeLabels {
  totals: SubmissionTotal[];
  /** The filter with which `totals` was counted. */
  filter: Pick<JournalFilter, 'range' | 'partnerName'>;
}

export function SubmissionRows({ totals, filter, ...labels }: SubmissionRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const maxCount = getMaxOutcomeCount(totals);
  return (
    <>
      {totals.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((total, rank) => (
        <OutcomeRow
          key={rank}
          {...labels}
          title={total.name}
          counts={total}
          maxCount={maxCount}
          onPress={() => openSessions({ ...filter, techniqueName: total.name, outcome: 'either' })}
        />
      ))}
      {totals.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `Show all ${totals.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
