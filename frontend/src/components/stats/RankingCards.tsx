import type { ReactElement } from 'react';

import { useRankings } from '@/hooks/stats/useStats';
import type { DayRange } from '@/utils/dates';

import { PartnersCard } from './PartnersCard';
import { SubmissionsCard } from './SubmissionsCard';
import { QueryView } from '../ui/QueryView';

export function RankingCards({ range }: { range: DayRange }): ReactElement {
  const query = useRankings(range);
  return (
    <QueryView
      query={query}
      errorTitle="Couldn’t load submissions and partners"
      skeleton={{ rowCount: 1 }}
    >
      {({ submissions, partners }) => (
        <>
          {submissions.length > 0 && <SubmissionsCard totals={submissions} />}
          {partners.length > 0 && <PartnersCard totals={partners} />}
        </>
      )}
    </QueryView>
  );
}
