import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

// With more rounds, wide gaps would leave no room for the segments.
const MAX_SPACED_ROUNDS = 12;

interface SegmentRowProps extends PropsWithChildren {
  rounds: number;
  height: number;
}

export function SegmentRow({ rounds, height, children }: SegmentRowProps): ReactElement {
  return (
    <View className="flex-row" style={{ height, gap: rounds > MAX_SPACED_ROUNDS ? 1 : 4 }}>
      {children}
    </View>
  );
}
