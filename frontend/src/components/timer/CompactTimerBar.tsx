import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { useTimerPosition, useTimerRun } from '@/hooks/timer/useTimerRun';
import { formatPhase } from '@/utils/timer/timerFormat';
import { isRunPaused, type TimerRun } from '@/utils/timer/timerRun';

import { CountdownText } from './CountdownText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

function BarAction({ run, isFinished }: { run: TimerRun; isFinished: boolean }): ReactElement {
  const { clearRun, pauseRun, resumeRun } = useTimerEngine();
  const props = { variant: 'flat', color: 'foreground' } as const;
  if (isFinished) {
    return <IconButton {...props} icon="close" label="Dismiss timer" onPress={clearRun} />;
  }
  if (isRunPaused(run)) {
    return <IconButton {...props} icon="play" label="Resume timer" onPress={resumeRun} />;
  }
  return <IconButton {...props} icon="pause" label="Pause timer" onPress={pauseRun} />;
}

function RunBar({ run }: { run: TimerRun }): ReactElement {
  const phase = useTimerPosition(run, (position) => position.phase);
  const round = useTimerPosition(run, (position) => position.round);
  const isFinished = useTimerPosition(run, (position) => position.isFinished);
  const color = isFinished ? 'brand' : phase;
  const title = isFinished ? 'Finished' : formatPhase(phase, isRunPaused(run));
  const subtitle = isFinished ? 'See the summary' : `Round ${round}/${run.settings.rounds}`;

  return (
    <View
      className="flex-row items-center rounded-card border-2 border-b-4 bg-card pr-1"
      style={{ borderColor: COLORS[color] }}
    >
      <Pressable
        role="button"
        aria-label={`Open timer: ${title}, ${subtitle}`}
        onPress={() => router.navigate('/timer-run')}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 pl-3.5 pr-1 active:opacity-70"
      >
        <Icon name="chevron-up" color={color} />
        <View className="flex-1">
          <Text variant="label" color={color} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="captionBold" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        {!isFinished && <CountdownText run={run} variant="numberMedium" />}
      </Pressable>
      <BarAction run={run} isFinished={isFinished} />
    </View>
  );
}

/** Shows the current run above the tabs, and returns to it when pressed. */
export function CompactTimerBar(): ReactElement | null {
  const run = useTimerRun();
  return run && <RunBar run={run} />;
}
