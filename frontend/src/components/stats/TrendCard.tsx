import { type ReactElement, useState } from 'react';

import { COUNTABLE_KINDS, type TechniqueKind } from '@/constants/techniques';
import type { DayRange } from '@/utils/dates';
import { buildOptions, type Option } from '@/utils/options';
import { getMonth } from '@/utils/stats/months';
import { filterByKind, type OutcomeTotal } from '@/utils/stats/rankings';
import { KIND_PLURAL_LABELS } from '@/utils/stats/sessionParams';
import { type Denominator, getConcededLabel } from '@/utils/stats/trends';

import { OutcomeChart } from '../charts/OutcomeChart';
import { OutcomeLegend } from '../charts/OutcomeRow';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

const KIND_TAB_LABELS = { ...KIND_PLURAL_LABELS, submission: 'Subs' };
const DENOMINATOR_OPTIONS: Option<Denominator>[] = [
  { value: 'round', label: 'Per round' },
  { value: 'session', label: 'Per session' },
];

interface TrendCardProps {
  range: DayRange;
  totals: OutcomeTotal[];
}

/** Monthly rates for each kind that has an outcome in `totals`. A single month has no trend. */
export function TrendCard({ range, totals }: TrendCardProps): ReactElement | null {
  const [selectedKind, setSelectedKind] = useState<TechniqueKind>();
  const [selectedDenominator, setSelectedDenominator] = useState<Denominator>('round');
  const kinds = COUNTABLE_KINDS.filter((value) => filterByKind(totals, value).length > 0);
  const kind = kinds.find((value) => value === selectedKind) ?? kinds[0];
  if (!kind || getMonth(range.startDay) === getMonth(range.endDay)) return null;
  const hasRounds = filterByKind(totals, kind).some((total) => total.hasRounds);
  const denominator = hasRounds ? selectedDenominator : 'session';

  return (
    <Card className="gap-2 px-4 pb-3 pt-4">
      <SectionHeader title={`${KIND_PLURAL_LABELS[kind]} per ${denominator}`}>
        <OutcomeLegend landedLabel="Landed" concededLabel={getConcededLabel(kind)} />
      </SectionHeader>
      {kinds.length > 1 && (
        <SegmentedControl
          label="Trend"
          options={buildOptions(kinds, KIND_TAB_LABELS)}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      <OutcomeChart trend={{ range, kind, denominator }} />
      {hasRounds && (
        <SegmentedControl
          label="Rate"
          options={DENOMINATOR_OPTIONS}
          value={denominator}
          onChange={setSelectedDenominator}
        />
      )}
    </Card>
  );
}
