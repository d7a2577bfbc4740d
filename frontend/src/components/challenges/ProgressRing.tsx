import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { type ColorName, COLORS } from '@/constants/theme';

const SIZE = 52;
const STROKE_WIDTH = 4;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  /** 1 or more fills the ring. */
  fraction: number;
  color: ColorName;
  children: ReactNode;
}

/** Hidden from screen readers: the parent card has the accessible label. */
export function ProgressRing({ fraction, color, children }: ProgressRingProps): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={COLORS.border} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={COLORS[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
