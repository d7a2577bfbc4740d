import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { JournalFilter } from '@/db/journal/journalFilter';
import { useJournalPages } from '@/hooks/journal/useJournalPages';
import { formatDay } from '@/utils/dateFormat';
import {
  buildJournalListItems,
  type JournalListItem,
  type MonthTotal,
} from '@/utils/journal/journalList';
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
  const items = useMemo(() => buildJournalListItems(query.data ?? []), [query.data]);
  return (
    <List
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      scrollResetKey={JSON.stringify(filter)}
      {...query.listProps}
      ListHeaderComponent={header}
      ListFooterComponent={
        // The padding lets the last row scroll clear of the add button.
        <View className="pb-16">
          <QueryView query={query} errorTitle="Couldn’t load your journal">
            {(rows) => rows.length === 0 && !query.isPlaceholderData && emptyState}
          </QueryView>
        </View>
      }
    />
  );
}
