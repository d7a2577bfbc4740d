import { memo, type ReactElement } from 'react';

import { getTrendFilter, type Trend } from '@/db/stats/trendQueries';
import { useChartPage } from '@/hooks/charts/useChartPage';
import { useMonthOutcomes } from '@/hooks/stats/useStats';
import { formatDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';
import { getMonthRange, getMonthStart, getStartOfLastMonths } from '@/utils/stats/months';
import { intersectRanges } from '@/utils/stats/ranges';
import { calculateRates, describeMonthOutcome, type MonthOutcome } from '@/utils/stats/trends';

import { BarChart } from './BarChart';
import { ChartPager } from './ChartPager';
import { openSessions } from '../stats/openSessions';
import { QueryView } from '../ui/QueryView';

// A range of 12 months overlaps 13 calendar months.
const MONTHS_PER_PAGE = 13;
const MAX_NAMED_MONTH_COUNT = 6;
const AXIS_LABEL_WIDTHS = { monthInitial: 16, monthShort: 36 };

function getPageStart(endDay: Day): Day {
  return getStartOfLastMonths(endDay, MONTHS_PER_PAGE);
}

interface OutcomeBarsProps {
  trend: Trend;
  outcomes: MonthOutcome[];
}

// Memoised, so that the previous trend does not render again while the next one loads.
const OutcomeBars = memo(function OutcomeBars({ trend, outcomes }: OutcomeBarsProps): ReactElement {
  const columns = outcomes.map((outcome) => {
    const { landed, conceded } = calculateRates(outcome);
    return { ...outcome, key: outcome.month, upValue: landed, downValue: conceded };
  });
  const labelStyle = columns.length > MAX_NAMED_MONTH_COUNT ? 'monthInitial' : 'monthShort';
  return (
    <BarChart
      label="Landed and conceded by month"
      columns={columns}
      minStep={trend.denominator ? 0.01 : 1}
      axisLabelWidth={AXIS_LABEL_WIDTHS[labelStyle]}
      formatAxisLabel={({ month }) => formatDay(getMonthStart(month), labelStyle)}
      describeColumn={(outcome) => describeMonthOutcome(outcome, trend.kind, trend.denominator)}
      onOpen={({ month }) =>
        openSessions(
          getTrendFilter({ ...trend, range: intersectRanges(getMonthRange(month), trend.range) }),
        )
      }
    />
  );
});

/** Loads and draws `trend` by month, landed up and conceded down. Its parent is a `Card`. */
export function OutcomeChart({ trend }: { trend: Trend }): ReactElement {
  const page = useChartPage(trend.range, getPageStart);
  const query = useMonthOutcomes({ ...trend, range: page.range });
  return (
    <>
      <ChartPager page={page} unitLabel="months" />
      <QueryView
        query={query}
        errorTitle="Couldn’t load this chart"
        skeleton={{ rowCount: 1, rowHeight: 192 }}
      >
        {(data) => <OutcomeBars {...data} />}
      </QueryView>
    </>
  );
}
