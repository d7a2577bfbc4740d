import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { COUNTABLE_KINDS } from '@/constants/techniques';
import type { PartnerStats } from '@/db/partners/partnerQueries';
import { formatCount, formatNumber } from '@/utils/numberFormat';
import { filterByKind, getMaxOutcomeCount, sumOutcomes } from '@/utils/stats/rankings';
import { KIND_PLURAL_LABELS } from '@/utils/stats/sessionParams';

import { FigureTile } from '../charts/FigureTile';
import { OutcomeChart } from '../charts/OutcomeChart';
import { OutcomeLegend, OutcomeRow } from '../charts/OutcomeRow';
import { SubmissionRows } from '../stats/SubmissionRows';
import { openSessions } from '../stats/openSessions';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface StatsProps {
  stats: PartnerStats;
}

function PartnerTiles({ stats }: StatsProps): ReactElement {
  const { name, range, sessionCount, roundCount, outcomeTotals } = stats;
  const filter = { range, partnerName: name };
  const { landedCount, concededCount } = sumOutcomes(filterByKind(outcomeTotals, 'submission'));
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <FigureTile
        label={roundCount > 0 ? 'Rounds' : 'Sessions'}
        valueText={formatNumber(roundCount || sessionCount)}
        color="highlight"
        onPress={() => openSessions({ ...filter, hasRounds: roundCount > 0 })}
      />
      <FigureTile
        label="You"
        valueText={formatNumber(landedCount)}
        caption="subs"
        color="brand"
        onPress={() => openSessions({ ...filter, kind: 'submission', outcome: 'landed' })}
      />
      <FigureTile
        label={name}
        valueText={formatNumber(concededCount)}
        caption="subs"
        color="destructive"
        onPress={() => openSessions({ ...filter, kind: 'submission', outcome: 'conceded' })}
      />
    </View>
  );
}

function OutcomeCards({ stats: { name, range, outcomeTotals } }: StatsProps): ReactElement {
  const filter = { range, partnerName: name };
  const labels = { landedLabel: 'You', concededLabel: name };
  const submissionTotals = filterByKind(outcomeTotals, 'submission');
  const kindTotals = COUNTABLE_KINDS.filter((kind) => kind !== 'submission')
    .map((kind) => ({ kind, ...sumOutcomes(filterByKind(outcomeTotals, kind)) }))
    .filter(({ landedCount, concededCount }) => landedCount + concededCount > 0);

  if (submissionTotals.length + kindTotals.length === 0) {
    return <Text color="secondary">Log how your rounds go to see who lands what.</Text>;
  }
  return (
    <>
      {submissionTotals.length > 0 && (
        <Card className="gap-1 px-4 pb-2 pt-4">
          <SectionHeader title="Submissions by month" />
          <OutcomeChart trend={{ ...filter, kind: 'submission' }} />
        </Card>
      )}
      <Card className="gap-1 px-4 pb-2 pt-4">
        <SectionHeader title="Who lands what">
          <OutcomeLegend {...labels} />
        </SectionHeader>
        <SubmissionRows {...labels} totals={submissionTotals} filter={filter} />
        {submissionTotals.length > 0 && kindTotals.length > 0 && (
          <View className="h-px bg-border" />
        )}
        {kindTotals.map((total) => (
          <OutcomeRow
            key={total.kind}
            {...labels}
            title={KIND_PLURAL_LABELS[total.kind]}
            counts={total}
            maxCount={getMaxOutcomeCount(kindTotals)}
            onPress={() => openSessions({ ...filter, kind: total.kind, outcome: 'either' })}
          />
        ))}
      </Card>
    </>
  );
}

// Memoised, so that the previous period's figures do not render again while the next one loads.
export const PartnerSummary = memo(function PartnerSummary({ stats }: StatsProps): ReactElement {
  return (
    <View className="gap-2.5 pb-2.5">
      <PartnerTiles stats={stats} />
      <OutcomeCards stats={stats} />
      <Text role="heading" aria-level={2} variant="heading" className="mt-1">
        {formatCount(stats.sessionCount, 'session')} together
      </Text>
    </View>
  );
});
