import type { ComponentProps, ReactElement } from 'react';

import { useTimerPosition } from '@/hooks/timer/useTimerRun';
import { formatSeconds } from '@/utils/numberFormat';
import { formatRoundProgress } from '@/utils/timer/timerFormat';
import { isRunPaused, type TimerRun } from '@/utils/timer/timerRun';

import { Text } from '../ui/Text';

// Fractions of the font size.
const MONO_CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.25;

const MIN_FONT_SIZE = 11;

interface FittedCountdownProps {
  run: TimerRun;
  width: number;
  maxFontSize?: number;
}

/** `scaledSize` follows a measured size and can be 0, which throws on Android. */
export function buildFontStyle(scaledSize: number): { fontSize: number; lineHeight: number } {
  const fontSize = Math.max(MIN_FONT_SIZE, scaledSize);
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT };
}

/** The time left in the current round or rest. It is a leaf, because it renders every second. */
export function CountdownText({
  run,
  ...props
}: ComponentProps<typeof Text> & { run: TimerRun }): ReactElement {
  const remainingSec = useTimerPosition(run, (position) => position.periodRemainingSec);
  return <Text {...props}>{formatSeconds(remainingSec)}</Text>;
}

/** The countdown at the font size that fills `width`. */
export function FittedCountdown({
  run,
  width,
  maxFontSize = Infinity,
}: FittedCountdownProps): ReactElement {
  const characterCount = useTimerPosition(
    run,
    (position) => formatSeconds(position.periodRemainingSec).length,
  );
  const fontSize = Math.min(maxFontSize, width / (characterCount * MONO_CHARACTER_WIDTH));
  return (
    <CountdownText
      run={run}
      role="timer"
      variant="numberDisplay"
      color={isRunPaused(run) ? 'secondary' : 'foreground'}
      style={buildFontStyle(fontSize)}
    />
  );
}

export function RoundCounter({ run, fontSize }: { run: TimerRun; fontSize: number }): ReactElement {
  const roundText = useTimerPosition(run, formatRoundProgress);
  const label = useTimerPosition(run, ({ round, block }) => `Round ${round} of ${block.rounds}`);
  return (
    <Text role="status" aria-label={label} variant="numberDisplay" style={buildFontStyle(fontSize)}>
      {roundText}
    </Text>
  );
}
