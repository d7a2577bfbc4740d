import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { COLORS, SCREEN_GUTTER } from '@/constants/theme';
import type { TimerPhase } from '@/constants/timer';
import { useAnimatedTimerPosition, useTimerPosition } from '@/hooks/timer/useTimerRun';
import { formatSeconds } from '@/utils/numberFormat';
import { formatPhase } from '@/utils/timer/timerFormat';
import { getRemainingFraction } from '@/utils/timer/timerPosition';
import { isRunPaused, type TimerRun } from '@/utils/timer/timerRun';

import { CountdownText } from './CountdownText';
import { Text } from '../ui/Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Fractions of the dial's diameter, so that the dial fills any screen.
const STROKE_WIDTH_RATIO = 0.042;
const DIGITS_WIDTH_RATIO = 0.76;
const PHASE_FONT_RATIO = 0.085;
const PAUSED_PHASE_FONT_RATIO = 0.052;
const ROUND_FONT_RATIO = 0.11;

// Fractions of the font size.
const MONO_CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.25;

function buildFontStyle(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT };
}

interface RingProps {
  run: TimerRun;
  phase: TimerPhase;
  diameter: number;
}

function Ring({ run, phase, diameter }: RingProps): ReactElement {
  const remainingFraction = useAnimatedTimerPosition(run, getRemainingFraction);
  const strokeWidth = diameter * STROKE_WIDTH_RATIO;
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, stroke: COLORS[phase] };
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
  const phase = useTimerPosition(run, (position) => position.phase);
  const round = useTimerPosition(run, (position) => position.round);
  const characterCount = useTimerPosition(
    run,
    (position) => formatSeconds(position.periodRemainingSec).length,
  );
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const diameter = Math.min(useSafeAreaFrame().width - 2 * SCREEN_GUTTER, availableHeight);
  const digitFontSize = (diameter * DIGITS_WIDTH_RATIO) / (characterCount * MONO_CHARACTER_WIDTH);
  const isPaused = isRunPaused(run);

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <Ring run={run} phase={phase} diameter={diameter} />
      <Text
        variant="button"
        color={phase}
        maxFontSizeMultiplier={1}
        style={[
          buildFontStyle(diameter * PHASE_FONT_RATIO),
          isPaused ? { fontSize: diameter * PAUSED_PHASE_FONT_RATIO } : { letterSpacing: 4 },
        ]}
      >
        {formatPhase(phase, isPaused)}
      </Text>
      <CountdownText
        run={run}
        role="timer"
        variant="numberDisplay"
        color={isPaused ? 'secondary' : 'foreground'}
        style={buildFontStyle(digitFontSize)}
      />
      <Text
        role="status"
        aria-label={`Round ${round} of ${run.settings.rounds}`}
        variant="numberDisplay"
        style={buildFontStyle(diameter * ROUND_FONT_RATIO)}
      >
        {round}/{run.settings.rounds}
      </Text>
    </View>
  );
}
