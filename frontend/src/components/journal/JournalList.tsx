import { isEqual } from 'es-toolkit/predicate/isEqual';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { JournalFilter } from '@/db/journal/journalFilter';
import { useJournalPages } from '@/hooks/journal/useJournalPages';
import { formatDay } from '@/utils/dateFormat';
import { findSearchExcerpt } from '@/utils/journal/excerpt';
import {
  buildJournalListItems,
  type JournalListItem,
  type MonthTotal,
} from '@/utils/journal/journalList';
import { parseSearchQuery } from '@/utils/journal/searchTerms';
import { formatCount, formatMinutes } from '@/utils/numberFormat';

import { EntryCard } from './EntryCard';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface JournalListProps {
  filter: JournalFilter;
  header?: ReactElement;
  emptyState: ReactNode;
}

const MonthHeader = memo(function MonthHeader(
  props: MonthTotal & { hasRecapButton: boolean },
): ReactElement {
  const { month, sessionCount, totalMinutes, hasRecapButton } = props;
  const title = formatDay(`${month}-01`, 'monthYear');
  return (
    <SectionHeader title={title}>
      <Text variant="caption" color="secondary" className={hasRecapButton ? 'ml-auto pr-7' : ''}>
        {`${formatCount(sessionCount, 'session')} · ${formatMinutes(totalMinutes)}`}
      </Text>
      {hasRecapButton && (
        <Pressable
          role="button"
          aria-label={`Share ${title}`}
          onPress={() => router.navigate({ pathname: '/recap', params: { period: month } })}
          className="absolute -bottom-3 -right-3 h-11 w-11 items-center justify-center active:opacity-50"
        >
          <Icon name="share-outline" size={18} color="secondary" />
        </Pressable>
      )}
    </SectionHeader>
  );
});

export function JournalList({ filter, header, emptyState }: JournalListProps): ReactElement {
  const query = useJournalPages(filter);
  const items = useMemo(() => buildJournalListItems(query.data ?? []), [query.data]);
  const matchCount = query.data?.[0]?.matchCount;

  // The previous filter's rows stay, with their highlights, until the new ones have loaded.
  const [loadedFilter, setLoadedFilter] = useState(filter);
  if (!query.isPlaceholderData && !isEqual(loadedFilter, filter)) setLoadedFilter(filter);
  const { searchQuery } = loadedFilter;
  const terms = useMemo(() => (searchQuery ? parseSearchQuery(searchQuery) : null), [searchQuery]);
  // A recap covers the whole month, so it would not match a filtered total.
  const hasRecapButton = !Object.values(loadedFilter).some(Boolean);

  const renderItem = useCallback(
    ({ item }: { item: JournalListItem }) =>
      item.type === 'month' ? (
        <MonthHeader {...item.total} hasRecapButton={hasRecapButton} />
      ) : (
        <EntryCard entry={item.entry} excerpt={terms && findSearchExcerpt(item.entry, terms)} />
      ),
    [terms, hasRecapButton],
  );

  return (
    <List
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      scrollResetKey={JSON.stringify(filter)}
      {...query.listProps}
      ListHeaderComponent={
        <>
          {header}
          {matchCount !== undefined && (
            <Text role="status" variant="captionBold" className="pb-2.5">
              {`${formatCount(matchCount, 'session')} found`}
            </Text>
          )}
        </>
      }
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
