import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Belt, BELT_COLORS, BELT_LABELS } from '@/constants/coach';

export function BeltIcon({ belt, width = 46 }: { belt: Belt; width?: number }): ReactElement {
  const { cloth, rankBar } = BELT_COLORS[belt];
  return (
    <View
      accessible
      role="img"
      aria-label={`${BELT_LABELS[belt]} belt`}
      className="overflow-hidden rounded-[3px] border border-placeholder/60"
      style={{ width, height: Math.round(width / 4), backgroundColor: cloth }}
    >
      <View
        className="absolute inset-y-0 right-[12%] w-[28%]"
        style={{ backgroundColor: rankBar }}
      />
    </View>
  );
}
