import { groupBy } from 'es-toolkit/array/groupBy';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { PagedRows } from '@/hooks/usePagedRows';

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

type SectionListItem<Row> =
  { type: 'header'; key: string; title: string } | { type: 'row'; key: string; row: Row };

/** Flattens sorted `rows` into list items, with a header before each section. */
function buildSectionListItems<Row extends { id: string }>(
  rows: Row[],
  getSectionTitle: (row: Row) => string,
): SectionListItem<Row>[] {
  return Object.entries(groupBy(rows, getSectionTitle)).flatMap(([title, sectionRows]) => [
    { type: 'header' as const, key: title, title },
    ...sectionRows.map((row) => ({ type: 'row' as const, key: row.id, row })),
  ]);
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
