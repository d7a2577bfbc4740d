import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

// Above this count, wide gaps would leave no room for the segments.
const MAX_SPACED_SEGMENT_COUNT = 12;

interface SegmentRowProps extends PropsWithChildren {
  segmentCount: number;
  height: number;
}

export function SegmentRow({ segmentCount, height, children }: SegmentRowProps): ReactElement {
  return (
    <View
      className="flex-row"
      style={{ height, gap: segmentCount > MAX_SPACED_SEGMENT_COUNT ? 1 : 4 }}
    >
      {children}
    </View>
  );
}
