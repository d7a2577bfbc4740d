import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { JournalFilter } from '@/db/journal/journalQueries';
import { useJournalPages } from '@/hooks/journal/useJournalPages';
import { formatDay } from '@/utils/dateFormat';
import type { JournalListItem, MonthTotal } from '@/utils/journal/journalList';
import { formatCount, formatMinutes } from '@/utils/numberFormat';

import { EntryCard } from './EntryCard';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface JournalListProps {
  filter: JournalFilter;
  header?: ReactElement;
  emptyState: ReactNode;
}

function MonthHeader({ month, sessionCount, totalMin }: MonthTotal): ReactElement {
  return (
    <SectionHeader title={formatDay(`${month}-01`, 'monthYear')}>
      <Text variant="caption" color="secondary">
        {formatCount(sessionCount, 'session')} · {formatMinutes(totalMin)}
      </Text>
    </SectionHeader>
  );
}

function renderItem({ item }: { item: JournalListItem }): ReactElement {
  return item.type === 'month' ? <MonthHeader {...item.total} /> : <EntryCard entry={item.entry} />;
}

export function JournalList({ filter, header, emptyState }: JournalListProps): ReactElement {
  const query = useJournalPages(filter);
  return (
    <List
      data={query.data}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      scrollResetKey={JSON.stringify(filter)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={header}
      ListFooterComponent={
        // The padding lets the last row scroll clear of the add button.
        <View className="pb-16">
          <QueryView query={query} errorTitle="Couldn’t load your journal">
            {(items) => items.length === 0 && !query.isPlaceholderData && emptyState}
          </QueryView>
        </View>
      }
    />
  );
}
