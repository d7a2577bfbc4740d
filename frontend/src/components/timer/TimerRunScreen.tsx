import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { useTimerPosition, useTimerRun } from '@/hooks/timer/useTimerRun';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { buildRunEntryPrefill } from '@/utils/timer/runSummary';
import { isRunPaused, type TimerRun } from '@/utils/timer/timerRun';

import { CountdownDial } from './CountdownDial';
import { KeepAwake } from './KeepAwake';
import { MuteWarning } from './MuteWarning';
import { PhaseBackground } from './PhaseBackground';
import { RoundProgress } from './RoundProgress';
import { RunControls } from './RunControls';
import { RunSummary } from './RunSummary';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen, StackScreen } from '../ui/Screen';
import { Text } from '../ui/Text';

function openSetupScreen(): void {
  router.dismissTo('/timer');
}

function RunView({ run }: { run: TimerRun }): ReactElement {
  const { clearRun } = useTimerEngine();
  const isFinished = useTimerPosition(run, (position) => position.isFinished);
  const closeScreen = useCloseScreen();
  const bottomInset = useBottomInset();

  function endRun(): void {
    clearRun();
    openSetupScreen();
  }

  function logSession(): void {
    clearRun();
    router.replace({ pathname: '/entry/new', params: buildRunEntryPrefill(run) });
  }

  return (
    <Screen>
      {!isFinished && <PhaseBackground run={run} />}
      <View className="flex-row items-center gap-3">
        <IconButton icon="chevron-down" label="Minimise timer" onPress={closeScreen} />
        <Text role="heading" aria-level={1} variant="title" numberOfLines={1} className="flex-1">
          {run.name}
        </Text>
      </View>
      <View className="flex-1 gap-2.5" style={{ paddingBottom: bottomInset }}>
        {isFinished ? (
          <RunSummary run={run} onLogSession={logSession} onClose={endRun} />
        ) : (
          <>
            <KeepAwake />
            <MuteWarning />
            <CountdownDial run={run} />
            <RoundProgress run={run} />
            <RunControls isPaused={isRunPaused(run)} onReset={endRun} />
          </>
        )}
      </View>
    </Screen>
  );
}

export function TimerRunScreen(): ReactElement {
  const run = useTimerRun();
  // A cleared run stays on the screen during the closing animation.
  const [shownRun, setShownRun] = useState(run);
  if (run && run !== shownRun) setShownRun(run);

  if (shownRun) return <RunView run={shownRun} />;
  return (
    <StackScreen title="Timer">
      <EmptyState
        icon="stopwatch"
        title="No timer is running"
        action={{ label: 'Set up rounds', onPress: openSetupScreen }}
      />
    </StackScreen>
  );
}
