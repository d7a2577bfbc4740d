import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  value,
  max,
  color = 'brand',
  height = 10,
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // The native accessibility value must be an integer.
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full bg-border"
      style={{ height }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: COLORS[color] }}
      />
    </View>
  );
}
