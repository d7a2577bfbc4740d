import { shallow } from 'zustand/shallow';

import type { RowControls } from './ReorderableList';
import type { RowAction } from './SwipeActions';

export interface RowProps<Row> extends RowControls {
  row: Row;
  listSwipeActions(row: Row): RowAction[];
  /** Opens the menu that offers the swipe actions and reordering without a gesture. */
  onOpenMenu(row: Row): void;
}

/** Compares `row` by value, because a refetch replaces each object whose index has changed. */
export function areRowPropsEqual<Row>(
  { row: previousRow, ...previousProps }: RowProps<Row>,
  { row: nextRow, ...nextProps }: RowProps<Row>,
): boolean {
  return shallow(previousRow, nextRow) && shallow(previousProps, nextProps);
}
