import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { buildSectionListItems } from '@/utils/coach/listSections';

import { List } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { SectionHeader } from '../../ui/SectionHeader';

interface PagedSectionListProps<Row> {
  query: UseInfiniteQueryResult<Row[]>;
  getSectionTitle(row: Row): string;
  renderRow(row: Row): ReactElement;
  scrollResetKey: string;
  header: ReactElement;
  errorTitle: string;
  emptyState: ReactNode;
}

export function PagedSectionList<Row extends { id: string }>(
  props: PagedSectionListProps<Row>,
): ReactElement {
  const { query, getSectionTitle, renderRow } = props;
  const items = useMemo(
    () => buildSectionListItems(query.data ?? [], getSectionTitle),
    [query.data, getSectionTitle],
  );

  return (
    <List
      data={items}
      renderItem={({ item }) =>
        item.type === 'header' ? <SectionHeader title={item.title} /> : renderRow(item.row)
      }
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      scrollResetKey={props.scrollResetKey}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={props.header}
      ListFooterComponent={
        <QueryView query={query} errorTitle={props.errorTitle}>
          {(rows) => rows.length === 0 && !query.isPlaceholderData && props.emptyState}
        </QueryView>
      }
    />
  );
}
