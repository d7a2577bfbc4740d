import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { PagedRows } from '@/hooks/usePagedRows';
import { buildSectionListItems } from '@/utils/coach/listSections';

import { List } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { SectionHeader } from '../../ui/SectionHeader';

interface PagedSectionListProps<Row> {
  query: PagedRows<Row>;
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
      {...query.listProps}
      ListHeaderComponent={props.header}
      ListFooterComponent={
        <QueryView query={query} errorTitle={props.errorTitle}>
          {(rows) => rows.length === 0 && !query.isPlaceholderData && props.emptyState}
        </QueryView>
      }
    />
  );
}
