import { sortBy } from 'es-toolkit/array/sortBy';
import { type ReactElement, useState } from 'react';

import { COLUMN_ROLE_LABELS, type ColumnRole } from '@/constants/csv';
import type { Column } from '@/utils/csv/columns';
import { quoteCell } from '@/utils/csv/csvErrors';
import { buildOptions } from '@/utils/options';

import { ReviewCard } from './ReviewCard';
import { ChoiceChips } from '../ui/ChoiceChips';
import { ExpandableRows } from '../ui/ExpandableRows';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const ROLE_OPTIONS = buildOptions(
  Object.keys(COLUMN_ROLE_LABELS) as ColumnRole[],
  COLUMN_ROLE_LABELS,
);

interface ColumnsCardProps {
  columns: Column[];
  onChangeRole(columnIndex: number, role: ColumnRole): void;
}

export function ColumnsCard({ columns, onChangeRole }: ColumnsCardProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const namedColumns = columns.map((column, index) => ({
    ...column,
    index,
    name: column.header || `Column ${index + 1}`,
  }));
  const filledColumns = namedColumns.filter(({ sampleText }) => sampleText);
  const selectedColumn = namedColumns[selectedIndex];

  function openSheet(columnIndex: number): void {
    setSelectedIndex(columnIndex);
    setIsSheetVisible(true);
  }

  function changeRole(role: ColumnRole): void {
    setIsSheetVisible(false);
    onChangeRole(selectedIndex, role);
  }

  return (
    <>
      <ReviewCard title="How your columns are read" description="Tap one to change or ignore it.">
        <ExpandableRows
          items={sortBy(filledColumns, [({ role }) => role === 'ignored'])}
          renderRow={({ index, name, role, sampleText = '' }) => (
            <ListRow
              key={index}
              aria-label={`Column ${name}: ${COLUMN_ROLE_LABELS[role]}`}
              title={name}
              subtitle={quoteCell(sampleText)}
              trailing={
                <>
                  <Text variant="captionBold" color={role === 'ignored' ? 'secondary' : 'brand'}>
                    {COLUMN_ROLE_LABELS[role]}
                  </Text>
                  <Icon name="chevron-forward" size={18} color="secondary" />
                </>
              }
              onPress={() => openSheet(index)}
            />
          )}
        />
      </ReviewCard>
      {selectedColumn && (
        <Sheet
          title={`Read ${quoteCell(selectedColumn.name)} as`}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        >
          <ChoiceChips
            label="Read as"
            options={ROLE_OPTIONS}
            value={selectedColumn.role}
            onChange={changeRole}
          />
        </Sheet>
      )}
    </>
  );
}
