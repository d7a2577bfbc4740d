import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '@/constants/theme';
import { useIsMuted } from '@/hooks/timer/useIsMuted';
import { usePauseToggle } from '@/hooks/timer/usePauseToggle';
import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { usePhaseColor, useTimerPosition } from '@/hooks/timer/useTimerRun';
import { useTimerSetupStore } from '@/store/timerSetupStore';
import { canAddRound } from '@/utils/timer/runActions';
import { formatPhase } from '@/utils/timer/timerFormat';
import { isRunWaiting, type TimerRun } from '@/utils/timer/timerRun';

import { buildFontStyle, FittedCountdown, RoundCounter } from './CountdownText';
import { KeepAwake } from './KeepAwake';
import { PhaseBackground } from './PhaseBackground';
import { PressGuard } from './PressGuard';
import { NextStepText, RunSegments } from './RunProgress';
import { UndoSkipChip } from './UndoSkipChip';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RaisedPressable } from '../ui/RaisedPressable';
import { Text } from '../ui/Text';

// Fractions of the rotated view's height.
const DIGITS_FONT_RATIO = 0.72;
const TITLE_FONT_RATIO = 0.085;
const ROUND_FONT_RATIO = 0.11;
// Fraction of its width. The remainder absorbs rounding, which would wrap the digits.
const DIGITS_WIDTH_RATIO = 0.97;
// A narrower view, as in a split screen, has no room for the next step and "+1 round".
const MIN_WIDE_VIEW_WIDTH = 480;

function MatHeader({ run, viewHeight }: { run: TimerRun; viewHeight: number }): ReactElement {
  const blockTitle = useTimerPosition(run, ({ block }) => block.title);
  const color = usePhaseColor(run);
  const phaseText = useTimerPosition(run, (position) => formatPhase(run, position));
  const isMuted = useIsMuted();
  const titleProps = {
    variant: 'title',
    maxFontSizeMultiplier: 1,
    style: buildFontStyle(viewHeight * TITLE_FONT_RATIO),
  } as const;

  return (
    <View className="flex-row items-center gap-5">
      <Text {...titleProps} role="heading" aria-level={1} numberOfLines={1} className="flex-1">
        {blockTitle}
      </Text>
      {isMuted && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="volume-mute" color="warning" />
          <Text role="alert" variant="heading" color="warning" maxFontSizeMultiplier={1}>
            Muted
          </Text>
        </View>
      )}
      <Text {...titleProps} color={color} className="uppercase">
        {isRunWaiting(run) ? 'Tap to start' : phaseText}
      </Text>
      <RoundCounter run={run} fontSize={viewHeight * ROUND_FONT_RATIO} />
    </View>
  );
}

function MatControls({ run, isWide }: { run: TimerRun; isWide: boolean }): ReactElement {
  const { addRound, skipPeriod } = useTimerEngine();
  const { label, icon, ...pauseToggle } = usePauseToggle(run);
  const isAddEnabled = useTimerPosition(run, canAddRound);

  return (
    <View className="flex-row items-center justify-end gap-2">
      {isWide && <NextStepText run={run} variant="heading" maxFontSizeMultiplier={1} />}
      <UndoSkipChip run={run} />
      {isWide && isAddEnabled && <Chip label="+1 round" onPress={addRound} />}
      <RaisedPressable
        {...pauseToggle}
        aria-label={label}
        className="h-11 w-24"
        contentClassName="items-center justify-center"
      >
        <Icon name={icon} color="background" />
      </RaisedPressable>
      <IconButton icon="play-skip-forward" label="Skip" onPress={skipPeriod} />
      <IconButton
        icon="contract"
        label="Leave mat view"
        onPress={() => useTimerSetupStore.setState({ isMatView: false })}
      />
    </View>
  );
}

/** The run in landscape. A transform rotates it, because the app stays locked to portrait. */
export function MatView({ run }: { run: TimerRun }): ReactElement {
  const { resumeRun } = useTimerEngine();
  const isFocused = useIsFocused();
  const frame = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeWidth = frame.width - left - right - 2 * SCREEN_GUTTER;
  const safeHeight = frame.height - top - bottom - 2 * SCREEN_GUTTER;
  const width = Math.max(safeWidth, safeHeight);
  const height = Math.min(safeWidth, safeHeight);
  // A split screen can already be wider than it is high.
  const rotate = safeHeight > safeWidth ? '90deg' : '0deg';

  return (
    <View
      role="main"
      className="flex-1 items-center justify-center overflow-hidden bg-background"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <StatusBar hidden={isFocused} style="light" />
      <KeepAwake />
      <PhaseBackground run={run} />
      <View testID="mat-view" style={{ width, height, transform: [{ rotate }] }}>
        <View className="absolute inset-0 bottom-4 items-center justify-center">
          <FittedCountdown
            run={run}
            width={width * DIGITS_WIDTH_RATIO}
            maxFontSize={height * DIGITS_FONT_RATIO}
          />
        </View>
        <PressGuard resetKey={isRunWaiting(run)} className="flex-1 gap-2">
          <View className="flex-1">
            <MatHeader run={run} viewHeight={height} />
            {isRunWaiting(run) && (
              <Pressable
                role="button"
                aria-label="Tap to start"
                className="absolute inset-0"
                onPress={resumeRun}
              />
            )}
          </View>
          <RunSegments run={run} />
          <MatControls run={run} isWide={width >= MIN_WIDE_VIEW_WIDTH} />
        </PressGuard>
      </View>
    </View>
  );
}
