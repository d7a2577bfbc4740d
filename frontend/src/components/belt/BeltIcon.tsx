import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Belt, BELT_COLORS } from '@/constants/coach';
import { formatRank } from '@/utils/belt/ranks';

const FULL_WIDTH_HEIGHT = 46;
/** The rank bar holds this many stripes before they get narrower. */
const FULL_SIZE_STRIPE_COUNT = 4;

interface BeltIconProps {
  belt: Belt;
  stripeCount?: number;
  width?: number | '100%';
}

export function BeltIcon({ belt, stripeCount = 0, width = 46 }: BeltIconProps): ReactElement {
  const { cloth, rankBar } = BELT_COLORS[belt];
  const height = width === '100%' ? FULL_WIDTH_HEIGHT : Math.round(width / 4);
  // A stripe and the gap beside it are equally wide.
  const stripeWidth = `${50 / (Math.max(stripeCount, FULL_SIZE_STRIPE_COUNT) + 1)}%` as const;
  return (
    <View
      accessible
      role="img"
      aria-label={formatRank({ belt, stripeCount })}
      className="overflow-hidden border border-placeholder/60"
      style={{ width, height, borderRadius: height / 5, backgroundColor: cloth }}
    >
      <View
        className="absolute inset-y-0 right-[11%] w-[32%] flex-row-reverse"
        style={{ backgroundColor: rankBar }}
      >
        {range(stripeCount).map((index) => (
          <View
            key={index}
            className="bg-foreground"
            style={{ width: stripeWidth, marginRight: stripeWidth }}
          />
        ))}
      </View>
    </View>
  );
}
