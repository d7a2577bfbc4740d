import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { usePhaseColor } from '@/hooks/timer/useTimerRun';
import type { TimerRun } from '@/utils/timer/timerRun';

/** Fills the screen with the phase colour, which is legible at a greater distance than text. */
export function PhaseBackground({ run }: { run: TimerRun }): ReactElement {
  const color = usePhaseColor(run);
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={color} cx="50%" cy="40%" r="75%">
            <Stop offset={0} stopColor={COLORS[color]} stopOpacity={0.3} />
            <Stop offset={1} stopColor={COLORS[color]} stopOpacity={0.04} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${color})`} />
      </Svg>
    </View>
  );
}
