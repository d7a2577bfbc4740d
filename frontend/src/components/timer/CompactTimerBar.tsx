import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { usePauseToggle } from '@/hooks/timer/usePauseToggle';
import { usePhaseColor, useTimerPosition, useTimerRun } from '@/hooks/timer/useTimerRun';
import { formatPhase, formatRoundProgress } from '@/utils/timer/timerFormat';
import { isRunWaiting, type TimerRun } from '@/utils/timer/timerRun';

import { CountdownText } from './CountdownText';
import { PressGuard } from './PressGuard';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

function RunBar({ run }: { run: TimerRun }): ReactElement {
  const pauseToggle = usePauseToggle(run);
  const phaseColor = usePhaseColor(run);
  const phaseText = useTimerPosition(run, (position) => formatPhase(run, position));
  const roundText = useTimerPosition(run, formatRoundProgress);
  const blockTitle = useTimerPosition(run, ({ block }) => block.title);
  const isFinished = useTimerPosition(run, (position) => position.isFinished);
  const color = isFinished ? 'brand' : phaseColor;
  const title = isFinished ? 'Finished' : phaseText;
  const progressText = `${run.lesson ? blockTitle : 'Round'} ${roundText}`;
  const subtitle = isFinished ? 'See the summary' : progressText;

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
      {!isFinished && (
        <PressGuard resetKey={isRunWaiting(run)}>
          <IconButton
            {...pauseToggle}
            label={`${pauseToggle.label} timer`}
            variant="flat"
            color="foreground"
          />
        </PressGuard>
      )}
    </View>
  );
}

/** Shows the current run, and returns to it when pressed. */
export function CompactTimerBar(): ReactElement | null {
  const run = useTimerRun();
  return run && <RunBar run={run} />;
}
