import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimerBlock } from '@/constants/timer';
import { formatSeconds } from '@/utils/numberFormat';
import { listBlockIntervals } from '@/utils/timer/blocks';
import { formatBlockDetails } from '@/utils/timer/timerFormat';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** The read-only list of `blocks`, each with its length. */
export function BlockList({ blocks }: { blocks: TimerBlock[] }): ReactElement | null {
  if (blocks.length === 0) return null;
  return (
    <Card role="list" aria-label="Blocks">
      {listBlockIntervals(blocks).map(({ block, startSec, endSec }, index) => (
        <View key={index} role="listitem" accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="bodyBold">{block.title}</Text>
            <Text variant="caption" color="secondary">
              {formatBlockDetails(block)}
            </Text>
          </View>
          <Text variant="number">{formatSeconds(endSec - startSec)}</Text>
        </View>
      ))}
    </Card>
  );
}
