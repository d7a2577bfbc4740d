import { isEqual } from 'es-toolkit/predicate/isEqual';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useJournalTotal, usePeriodRanges } from '@/hooks/stats/useStats';
import { formatCount } from '@/utils/numberFormat';
import {
  formatRangeWithYear,
  type PeriodRanges,
  STATS_PERIODS,
  type StatsPeriod,
} from '@/utils/stats/ranges';
import { listConditionLabels, type SessionParams } from '@/utils/stats/sessionParams';

import { EmptyRange } from './EmptyRange';
import { PeriodChips } from './PeriodChips';
import { JournalList } from '../journal/JournalList';
import { openTechnique } from '../techniques/openTechnique';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface SessionListProps {
  params: SessionParams;
  periodRanges: PeriodRanges;
  detailLabels: string[];
}

function SessionList({ params, periodRanges, detailLabels }: SessionListProps): ReactElement {
  const [selectedPeriod, setSelectedPeriod] = useState<StatsPeriod>();
  const { startDay, endDay, ...conditions } = params;
  const initialRange = startDay && endDay ? { startDay, endDay } : periodRanges.all_time;
  const range = selectedPeriod ? periodRanges[selectedPeriod] : initialRange;
  const period =
    selectedPeriod ??
    STATS_PERIODS.findLast((value) => isEqual(periodRanges[value], range)) ??
    null;
  const filter = { ...conditions, range };
  const { data: total } = useJournalTotal(filter);

  return (
    <>
      <PeriodChips value={period} onChange={setSelectedPeriod} />
      <View>
        <Text role="status" variant="bodyBold">
          {formatRangeWithYear(range)}
          {total && ` · ${formatCount(total.sessionCount, 'session')}`}
        </Text>
        {detailLabels.length > 0 && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {detailLabels.join(' · ')}
          </Text>
        )}
      </View>
      <JournalList
        filter={filter}
        emptyState={
          <EmptyRange
            icon="search"
            title="No sessions match"
            period={period}
            onChangePeriod={setSelectedPeriod}
          />
        }
      />
    </>
  );
}

/** Lists the sessions that a figure counts, with a range selector. */
export function SessionsScreen({ params }: { params: SessionParams }): ReactElement {
  const query = usePeriodRanges();
  const [title = 'Sessions', ...detailLabels] = listConditionLabels(params);
  const { techniqueName } = params;
  return (
    <StackScreen
      title={title}
      actions={
        techniqueName ? (
          <TextButton label="Technique" onPress={() => openTechnique(techniqueName)} />
        ) : null
      }
    >
      <QueryView query={query} errorTitle="Couldn’t load your journal">
        {(periodRanges) => (
          <SessionList params={params} periodRanges={periodRanges} detailLabels={detailLabels} />
        )}
      </QueryView>
    </StackScreen>
  );
}
