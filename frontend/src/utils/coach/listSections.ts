import { groupBy } from 'es-toolkit/array/groupBy';

export type SectionListItem<Row> =
  { type: 'header'; key: string; title: string } | { type: 'row'; key: string; row: Row };

/** Flattens sorted `rows` into list items, with a header before each section. */
export function buildSectionListItems<Row extends { id: string }>(
  rows: Row[],
  getSectionTitle: (row: Row) => string,
): SectionListItem<Row>[] {
  return Object.entries(groupBy(rows, getSectionTitle)).flatMap(([title, sectionRows]) => [
    { type: 'header' as const, key: title, title },
    ...sectionRows.map((row) => ({ type: 'row' as const, key: row.id, row })),
  ]);
}
