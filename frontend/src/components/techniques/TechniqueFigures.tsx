import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RECENT_WEEK_COUNT, type TechniqueSummary } from '@/db/techniques/techniqueQueries';
import { useChartPage } from '@/hooks/charts/useChartPage';
import { useMonthSessionCounts } from '@/hooks/techniques/useTechniques';
import { formatDay } from '@/utils/dateFormat';
import type { Day, DayRange } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/numberFormat';
import { getMonthRange, getMonthStart, getStartOfLastMonths } from '@/utils/stats/months';
import { getConcededLabel } from '@/utils/stats/trends';

import { BarChart } from '../charts/BarChart';
import { ChartPager } from '../charts/ChartPager';
import { FigureTile } from '../charts/FigureTile';
import { OutcomeChart } from '../charts/OutcomeChart';
import { openSessions } from '../stats/openSessions';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';

const MONTHS_PER_PAGE = 12;

function getPageStart(endDay: Day): Day {
  return getStartOfLastMonths(endDay, MONTHS_PER_PAGE);
}

/** Returns at least one page that contains `span`. It ends `today`, unless that page is empty. */
function getChartRange(span: DayRange, today: Day): DayRange {
  const endDay = span.endDay >= getPageStart(today) && span.endDay < today ? today : span.endDay;
  const pageStart = getPageStart(endDay);
  return { startDay: span.startDay < pageStart ? span.startDay : pageStart, endDay };
}

interface SessionChartProps {
  techniqueName: string;
  range: DayRange;
}

function SessionChart({ techniqueName, range }: SessionChartProps): ReactElement {
  const page = useChartPage(range, getPageStart);
  const query = useMonthSessionCounts(techniqueName, page.range);
  return (
    <>
      <ChartPager page={page} unitLabel="months" />
      <QueryView
        query={query}
        errorTitle="Couldn’t load this chart"
        skeleton={{ rowCount: 1, rowHeight: 192 }}
      >
        {(counts) => (
          <BarChart
            label="Sessions by month"
            columns={counts.map(({ month, sessionCount }) => ({
              key: month,
              upValue: sessionCount,
              downValue: 0,
            }))}
            axisLabelWidth={16}
            formatAxisLabel={({ key }) => formatDay(getMonthStart(key), 'monthInitial')}
            describeColumn={({ key, upValue }) => ({
              title: formatDay(getMonthStart(key), 'monthYear'),
              subtitle: formatCount(upValue, 'session'),
            })}
            onOpen={({ key }) => openSessions({ techniqueName, range: getMonthRange(key) })}
          />
        )}
      </QueryView>
    </>
  );
}

interface TechniqueFiguresProps {
  summary: TechniqueSummary;
  span: DayRange;
  today: Day;
}

/** The totals and monthly chart: of outcomes if any were counted, otherwise of sessions. */
export function TechniqueFigures({ summary, span, today }: TechniqueFiguresProps): ReactElement {
  const { note, kind, landedCount, concededCount, sessionCount } = summary;
  const hasCounts = landedCount + concededCount > 0;
  const filter = { techniqueName: note.name, kind, range: span };
  const chartRange = getChartRange(span, today);

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {hasCounts && (
          <>
            <FigureTile
              label="Landed"
              valueText={formatNumber(landedCount)}
              color="brand"
              onPress={() => openSessions({ ...filter, outcome: 'landed' })}
            />
            <FigureTile
              label={getConcededLabel(kind)}
              valueText={formatNumber(concededCount)}
              color="destructive"
              onPress={() => openSessions({ ...filter, outcome: 'conceded' })}
            />
          </>
        )}
        <FigureTile
          label="Sessions"
          valueText={formatNumber(sessionCount)}
          color="highlight"
          onPress={() => openSessions(filter)}
        />
        {!hasCounts && (
          <FigureTile
            label={`Last ${RECENT_WEEK_COUNT} weeks`}
            valueText={formatNumber(summary.recentSessionCount)}
            color="foreground"
            onPress={() => openSessions({ ...filter, range: summary.recentRange })}
          />
        )}
      </View>
      {sessionCount > 1 && (
        <Card className="gap-2 px-4 pb-2 pt-3.5">
          <SectionHeader title={hasCounts ? 'By month' : 'Sessions by month'} />
          {hasCounts ? (
            <OutcomeChart trend={{ ...filter, range: chartRange }} />
          ) : (
            <SessionChart techniqueName={note.name} range={chartRange} />
          )}
        </Card>
      )}
    </>
  );
}
