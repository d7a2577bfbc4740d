import { type ReactElement, useState } from 'react';

import { PAGE_SIZE } from '@/constants/limits';
import { formatNumber } from '@/utils/numberFormat';

import { TextButton } from './TextButton';

const DEFAULT_INITIAL_ROW_COUNT = 12;

interface ExpandableRowsProps<Item> {
  items: Item[];
  /** Returns an element with a key. */
  renderRow(item: Item): ReactElement;
  initialRowCount?: number;
  rowsPerBatch?: number;
  /** Defaults to "Show more" with the number of hidden rows. */
  buttonLabel?: string;
}

/** Renders the first `initialRowCount` of `items`, and a button that adds `rowsPerBatch` more. */
export function ExpandableRows<Item>({
  items,
  renderRow,
  initialRowCount = DEFAULT_INITIAL_ROW_COUNT,
  rowsPerBatch = PAGE_SIZE,
  buttonLabel,
}: ExpandableRowsProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <>
      {items.slice(0, rowCount).map((item) => renderRow(item))}
      {items.length > rowCount && (
        <TextButton
          label={buttonLabel ?? `Show more (${formatNumber(items.length - rowCount)})`}
          onPress={() => setRowCount(rowCount + rowsPerBatch)}
        />
      )}
    </>
  );
}
