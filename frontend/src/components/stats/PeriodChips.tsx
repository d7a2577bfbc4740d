import { memo, type ReactElement } from 'react';

import { buildOptions } from '@/utils/options';
import { STATS_PERIOD_LABELS, STATS_PERIODS, type StatsPeriod } from '@/utils/stats/ranges';

import { ChoiceChips } from '../ui/ChoiceChips';

const PERIOD_OPTIONS = buildOptions(STATS_PERIODS, STATS_PERIOD_LABELS);

interface PeriodChipsProps {
  value: StatsPeriod | null;
  onChange(period: StatsPeriod): void;
}

export const PeriodChips = memo(function PeriodChips(props: PeriodChipsProps): ReactElement {
  return <ChoiceChips label="Time range" options={PERIOD_OPTIONS} {...props} />;
});
