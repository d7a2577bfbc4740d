import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PAGE_SIZE } from '@/constants/limits';
import { formatNumber } from '@/utils/numberFormat';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const INITIAL_ROW_COUNT = 12;

interface ReviewCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

interface ExpandableRowsProps<Item> {
  items: Item[];
  /** Returns an element with a key. */
  renderRow(item: Item): ReactElement;
}

export function ReviewCard({ title, description, children }: ReviewCardProps): ReactElement {
  return (
    <Card>
      <View className="gap-0.5">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      <View className="gap-2">{children}</View>
    </Card>
  );
}

/** Renders the first of `items`, of which a file can have thousands, and more on request. */
export function ExpandableRows<Item>({
  items,
  renderRow,
}: ExpandableRowsProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map((item) => renderRow(item))}
      {items.length > rowCount && (
        <TextButton
          label={`Show more (${formatNumber(items.length - rowCount)})`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
