import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, COLORS, SCREEN_GUTTER } from '@/constants/theme';
import {
  useAnimatedTimerPosition,
  usePhaseColor,
  useTimerPosition,
} from '@/hooks/timer/useTimerRun';
import { formatPhase } from '@/utils/timer/timerFormat';
import { getRemainingFraction } from '@/utils/timer/timerPosition';
import { isRunPaused, type TimerRun } from '@/utils/timer/timerRun';

import { buildFontStyle, FittedCountdown, RoundCounter } from './CountdownText';
import { Text } from '../ui/Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Fractions of the dial's diameter, so that the dial fills any screen.
const STROKE_WIDTH_RATIO = 0.042;
const DIGITS_WIDTH_RATIO = 0.76;
const PHASE_FONT_RATIO = 0.085;
const PAUSED_PHASE_FONT_RATIO = 0.052;
const ROUND_FONT_RATIO = 0.11;

// Keeps the paused phase at 11 px.
const MIN_DIAMETER = 212;

interface RingProps {
  run: TimerRun;
  color: ColorName;
  diameter: number;
}

function Ring({ run, color, diameter }: RingProps): ReactElement {
  const remainingFraction = useAnimatedTimerPosition(run, getRemainingFraction);
  const strokeWidth = diameter * STROKE_WIDTH_RATIO;
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, stroke: COLORS[color] };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - remainingFraction.get()),
  }));

  return (
    // An SVG circle starts at three o'clock.
    <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circleProps} strokeOpacity={0.2} fill={COLORS.background} fillOpacity={0.7} />
        <AnimatedCircle
          {...circleProps}
          fill="none"
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

/** The phase, the countdown and the round inside a ring, as large as the free space allows. */
export function CountdownDial({ run }: { run: TimerRun }): ReactElement {
  const color = usePhaseColor(run);
  const phaseText = useTimerPosition(run, (position) => formatPhase(run, position));
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const availableWidth = useSafeAreaFrame().width - 2 * SCREEN_GUTTER;
  const diameter = Math.max(MIN_DIAMETER, Math.min(availableWidth, availableHeight));

  return (
    <View
      testID="countdown-dial"
      className="flex-1 items-center justify-center"
      style={{ minHeight: MIN_DIAMETER }}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <Ring run={run} color={color} diameter={diameter} />
      <Text
        variant="button"
        color={color}
        maxFontSizeMultiplier={1}
        style={[
          buildFontStyle(diameter * PHASE_FONT_RATIO),
          isRunPaused(run)
            ? { fontSize: diameter * PAUSED_PHASE_FONT_RATIO }
            : { letterSpacing: 4 },
        ]}
      >
        {phaseText}
      </Text>
      <FittedCountdown run={run} width={diameter * DIGITS_WIDTH_RATIO} />
      <RoundCounter run={run} fontSize={diameter * ROUND_FONT_RATIO} />
    </View>
  );
}

/** The content of the dial in one row. */
export function CountdownRow({ run }: { run: TimerRun }): ReactElement {
  const color = usePhaseColor(run);
  const phaseText = useTimerPosition(run, (position) => formatPhase(run, position));
  const digitsWidth = useSafeAreaFrame().width / 2 - SCREEN_GUTTER;
  return (
    <View className="flex-row items-center gap-3">
      <FittedCountdown run={run} width={digitsWidth} maxFontSize={56} />
      <View className="flex-1 items-end">
        <Text variant="button" color={color} maxFontSizeMultiplier={1} className="text-right">
          {phaseText}
        </Text>
        <RoundCounter run={run} fontSize={21} />
      </View>
    </View>
  );
}
