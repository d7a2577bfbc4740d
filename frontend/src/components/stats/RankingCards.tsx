import { memo, type ReactElement } from 'react';

import { type PeriodRankings, useRankings } from '@/hooks/stats/useStats';
import type { DayRange } from '@/utils/dates';
import type { StatsPeriod } from '@/utils/stats/ranges';
import { filterByKind } from '@/utils/stats/rankings';

import { CaughtByCard } from './CaughtByCard';
import { CompetitionCard } from './CompetitionCard';
import { MostTrainedCard } from './MostTrainedCard';
import { PartnersCard } from './PartnersCard';
import { SubmissionsCard } from './SubmissionsCard';
import { TrendCard } from './TrendCard';
import { QueryView } from '../ui/QueryView';

// Memoised, so that the previous period's cards do not render again while the next one loads.
const LoadedCards = memo(function LoadedCards(rankings: PeriodRankings): ReactElement {
  const { period, range, outcomeTotals } = rankings;
  return (
    <>
      <TrendCard range={range} totals={outcomeTotals} />
      <SubmissionsCard range={range} totals={filterByKind(outcomeTotals, 'submission')} />
      <CaughtByCard range={range} partners={rankings.partnerSubmissions} />
      <MostTrainedCard range={range} techniques={rankings.mostTrainedTechniques} />
      <PartnersCard period={period} totals={rankings.partnerTotals} />
      <CompetitionCard range={range} record={rankings.competitionRecord} />
    </>
  );
});

interface RankingCardsProps {
  period: StatsPeriod;
  range: DayRange;
}

/** The optional sections of Stats. A card without data renders nothing. */
export function RankingCards({ period, range }: RankingCardsProps): ReactElement {
  const query = useRankings(period, range);
  return (
    <QueryView
      query={query}
      errorTitle="Couldn’t load techniques and partners"
      skeleton={{ rowCount: 1 }}
    >
      {(rankings) => <LoadedCards {...rankings} />}
    </QueryView>
  );
}
