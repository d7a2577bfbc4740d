import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';
import { useAnimatedTimerPosition, useTimerPosition } from '@/hooks/timer/useTimerRun';
import { getTint } from '@/utils/colors';
import { formatSeconds } from '@/utils/numberFormat';
import { formatNextPeriod } from '@/utils/timer/timerFormat';
import { getRoundProgress } from '@/utils/timer/timerPosition';
import type { TimerRun } from '@/utils/timer/timerRun';

import { SegmentRow } from './SegmentRow';
import { Text } from '../ui/Text';

function CurrentRoundFill({ run, color }: { run: TimerRun; color: string }): ReactElement {
  const progress = useAnimatedTimerPosition(run, getRoundProgress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return <Animated.View style={[{ flex: 1, backgroundColor: color }, widthStyle]} />;
}

function TotalRemainingText({ run }: { run: TimerRun }): ReactElement {
  const remainingSec = useTimerPosition(run, (position) => position.totalRemainingSec);
  return (
    <Text color="secondary" maxFontSizeMultiplier={1.2}>
      {formatSeconds(remainingSec)} left
    </Text>
  );
}

/** One segment for each round, what comes next and the time left in the run. */
export function RoundProgress({ run }: { run: TimerRun }): ReactElement {
  const { settings } = run;
  const color = useTimerPosition(run, (position) => COLORS[position.phase]);
  const roundIndex = useTimerPosition(run, (position) => position.round - 1);
  const nextPeriodText = useTimerPosition(run, (position) => formatNextPeriod(settings, position));

  return (
    <View className="gap-2">
      <SegmentRow rounds={settings.rounds} height={8}>
        {Array.from({ length: settings.rounds }, (_, index) => (
          <View
            key={index}
            className="flex-1 overflow-hidden rounded-full"
            style={{ backgroundColor: index < roundIndex ? color : getTint('foreground') }}
          >
            {index === roundIndex && <CurrentRoundFill run={run} color={color} />}
          </View>
        ))}
      </SegmentRow>
      <View className="flex-row justify-between gap-2">
        <Text color="secondary" maxFontSizeMultiplier={1.2}>
          {nextPeriodText}
        </Text>
        <TotalRemainingText run={run} />
      </View>
    </View>
  );
}
