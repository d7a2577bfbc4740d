import { type ReactElement, useState } from 'react';

import { usePartnerTotals } from '@/hooks/partners/usePartners';
import type { StatsPeriod } from '@/utils/stats/ranges';
import { matchesSearch } from '@/utils/text';

import { PartnerRow } from './PartnerRow';
import { EmptyRange } from '../stats/EmptyRange';
import { PeriodChips } from '../stats/PeriodChips';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';

export function PartnersScreen({ initialPeriod }: { initialPeriod: StatsPeriod }): ReactElement {
  const [period, setPeriod] = useState(initialPeriod);
  const [searchQuery, setSearchQuery] = useState('');
  const query = usePartnerTotals(period);

  return (
    <StackScreen title="Training partners">
      <PeriodChips value={period} onChange={setPeriod} />
      <SearchField label="Search partners" value={searchQuery} onChangeText={setSearchQuery} />
      <QueryView query={query} errorTitle="Couldn’t load your partners">
        {(totals) => (
          <List
            data={totals.filter(({ name }) => matchesSearch(name, searchQuery))}
            keyExtractor={({ name }) => name}
            renderItem={({ item }) => <PartnerRow total={item} period={period} />}
            scrollResetKey={`${period}:${searchQuery}`}
            ListEmptyComponent={
              searchQuery && period === 'all_time' ? (
                <EmptyState
                  icon="search"
                  title="No partner has that name"
                  action={{ label: 'Show all partners', onPress: () => setSearchQuery('') }}
                />
              ) : (
                <EmptyRange
                  icon="people"
                  title="No partners found"
                  period={period}
                  onChangePeriod={setPeriod}
                />
              )
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
