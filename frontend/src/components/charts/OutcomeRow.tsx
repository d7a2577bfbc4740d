import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatNumber } from '@/utils/numberFormat';
import type { OutcomeCounts } from '@/utils/stats/trends';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

// The rest of a side's width is for its count.
const MAX_BAR_PERCENT = 55;

export interface OutcomeLabels {
  landedLabel: string;
  concededLabel: string;
}

interface OutcomeRowProps extends OutcomeLabels {
  title: string;
  counts: OutcomeCounts;
  /** The count of the longest bar among the card's rows. */
  maxCount: number;
  onPress(): void;
}

/** Names the two colours of a card's rows or chart. */
export function OutcomeLegend({ landedLabel, concededLabel }: OutcomeLabels): ReactElement {
  return (
    <Text variant="caption" color="brand" numberOfLines={1} className="shrink">
      {`${landedLabel} · `}
      <Text variant="caption" color="destructive">
        {concededLabel}
      </Text>
    </Text>
  );
}

/** A row with the landed count to the left of its centre and the conceded count to the right. */
export function OutcomeRow(props: OutcomeRowProps): ReactElement {
  const { title, counts, maxCount, landedLabel, concededLabel, onPress } = props;
  const { landedCount, concededCount } = counts;
  const getBarWidth = (count: number): `${number}%` => `${(count / maxCount) * MAX_BAR_PERCENT}%`;
  return (
    <Pressable
      role="button"
      aria-label={`${title}: ${landedLabel} ${landedCount}, ${concededLabel} ${concededCount}`}
      onPress={onPress}
      // The bars wrap below a `title` that needs their width.
      className="min-h-11 flex-row flex-wrap content-center items-center gap-x-1 py-1 active:opacity-50"
    >
      <Text numberOfLines={2} className="shrink">
        {title}
      </Text>
      <View className="ml-auto w-[52%] flex-row items-center gap-0.5">
        <View className="flex-1 flex-row items-center justify-end gap-1.5">
          <Text variant="number" color="brand">
            {formatNumber(landedCount)}
          </Text>
          <View
            className="h-2.5 shrink rounded-l-full bg-brand"
            style={{ width: getBarWidth(landedCount) }}
          />
        </View>
        <View className="flex-1 flex-row items-center gap-1.5">
          <View
            className="h-2.5 shrink rounded-r-full bg-destructive"
            style={{ width: getBarWidth(concededCount) }}
          />
          <Text variant="number" color="destructive">
            {formatNumber(concededCount)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
    </Pressable>
  );
}
