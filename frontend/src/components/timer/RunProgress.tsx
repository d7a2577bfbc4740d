import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';
import type { TimerBlock } from '@/constants/timer';
import {
  useAnimatedTimerPosition,
  usePhaseColor,
  useTimerPosition,
} from '@/hooks/timer/useTimerRun';
import { getTint } from '@/utils/colors';
import { formatSeconds } from '@/utils/numberFormat';
import { listBlockIntervals } from '@/utils/timer/blocks';
import { formatNextStep } from '@/utils/timer/timerFormat';
import { getRoundProgress, type TimerPosition } from '@/utils/timer/timerPosition';
import type { TimerRun } from '@/utils/timer/timerRun';

import { SegmentRow } from './SegmentRow';
import { Text } from '../ui/Text';

function getBlockProgress({ blockProgress }: TimerPosition): number {
  return blockProgress;
}

function listSegmentWeights(blocks: TimerBlock[]): number[] {
  if (blocks.length === 1) return blocks.flatMap(({ rounds }) => new Array<number>(rounds).fill(1));
  return listBlockIntervals(blocks).map(({ startSec, endSec }) => endSec - startSec);
}

function CurrentSegmentFill({ run, color }: { run: TimerRun; color: string }): ReactElement {
  const getProgress = run.blocks.length === 1 ? getRoundProgress : getBlockProgress;
  const progress = useAnimatedTimerPosition(run, getProgress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return <Animated.View style={[{ flex: 1, backgroundColor: color }, widthStyle]} />;
}

/** One segment for each block, to scale, or for each round of a single block. */
export function RunSegments({ run }: { run: TimerRun }): ReactElement {
  const color = COLORS[usePhaseColor(run)];
  const currentIndex = useTimerPosition(run, ({ round, blockIndex }) =>
    run.blocks.length === 1 ? round - 1 : blockIndex,
  );
  const weights = listSegmentWeights(run.blocks);

  return (
    <SegmentRow segmentCount={weights.length} height={8}>
      {weights.map((weight, index) => (
        <View
          key={index}
          className="overflow-hidden rounded-full"
          style={{
            flex: weight,
            backgroundColor: index < currentIndex ? color : getTint('foreground'),
          }}
        >
          {index === currentIndex && <CurrentSegmentFill run={run} color={color} />}
        </View>
      ))}
    </SegmentRow>
  );
}

export function NextStepText({
  run,
  ...props
}: ComponentProps<typeof Text> & { run: TimerRun }): ReactElement {
  const text = useTimerPosition(run, (position) => formatNextStep(run.blocks, position));
  return (
    <Text numberOfLines={2} maxFontSizeMultiplier={1.2} className="min-w-0 flex-1" {...props}>
      {text}
    </Text>
  );
}

function TotalRemainingText({ run }: { run: TimerRun }): ReactElement {
  const remainingSec = useTimerPosition(run, (position) => position.totalRemainingSec);
  return (
    <Text color="secondary" maxFontSizeMultiplier={1.2}>
      {formatSeconds(remainingSec)} left
    </Text>
  );
}

/** The segments, next step and remaining time of `run`. */
export function RunProgress({ run }: { run: TimerRun }): ReactElement {
  return (
    <View className="gap-2">
      <RunSegments run={run} />
      <View className="flex-row gap-2">
        <NextStepText run={run} color="secondary" />
        <TotalRemainingText run={run} />
      </View>
    </View>
  );
}
