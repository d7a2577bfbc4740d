import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

export interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function Skeleton({ rowCount = 4, rowHeight = 88 }: SkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-2.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="justify-end gap-2.5 p-4" style={{ height: rowHeight }}>
          <View className="h-4 w-2/3 rounded-full bg-border" />
          <View className="h-3 w-2/5 rounded-full bg-control" />
        </Card>
      ))}
    </View>
  );
}
