import { router } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { useTimerPosition, useTimerRun } from '@/hooks/timer/useTimerRun';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { usePendingRunStore } from '@/store/timerRunStore';
import { useTimerSetupStore } from '@/store/timerSetupStore';
import type { TimerRun } from '@/utils/timer/timerRun';

import { CountdownDial, CountdownRow } from './CountdownDial';
import { KeepAwake } from './KeepAwake';
import { LessonCard } from './LessonCard';
import { MatView } from './MatView';
import { MuteWarning } from './MuteWarning';
import { PhaseBackground } from './PhaseBackground';
import { clearPendingRun, ReplaceRunPrompt } from './ReplaceRunPrompt';
import { RunControls } from './RunControls';
import { RunProgress } from './RunProgress';
import { RunSummary } from './RunSummary';
import { SummaryActions } from './SummaryActions';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen, StackScreen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { Text } from '../ui/Text';

// A shorter frame, as in a split screen, has no room for the dial above the controls.
const MIN_DIAL_FRAME_HEIGHT = 480;
// A longer title does not fit between the buttons of a 320 px screen in the `title` variant.
const MAX_SHORT_TITLE_LENGTH = 14;

interface RunPartProps {
  run: TimerRun;
  isFinished: boolean;
}

function openSetupScreen(): void {
  router.dismissTo('/timer');
}

function RunHeader({ run, isFinished }: RunPartProps): ReactElement {
  const closeScreen = useCloseScreen();
  const title = useTimerPosition(run, ({ block }) => (isFinished ? run.name : block.title));
  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon="chevron-down" label="Minimise timer" onPress={closeScreen} />
      <View className="flex-1">
        {run.lesson && !isFinished && (
          <Text variant="label" color="brand" numberOfLines={1}>
            {run.name}
          </Text>
        )}
        <Text
          role="heading"
          aria-level={1}
          variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </View>
      {!isFinished && (
        <IconButton
          icon="expand"
          label="Mat view"
          onPress={() => useTimerSetupStore.setState({ isMatView: true })}
        />
      )}
    </View>
  );
}

function RunScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="grow gap-2.5"
      alwaysBounceVertical={false}
    >
      {children}
    </ScrollView>
  );
}

function RunCountdown({ run }: { run: TimerRun }): ReactElement {
  const [isLessonExpanded, setIsLessonExpanded] = useState(false);
  const hasDial = useSafeAreaFrame().height >= MIN_DIAL_FRAME_HEIGHT && !isLessonExpanded;
  return (
    <>
      <KeepAwake />
      {!hasDial && <CountdownRow run={run} />}
      <RunScrollView>
        <MuteWarning />
        {hasDial && <CountdownDial run={run} />}
        <RunProgress run={run} />
        {run.lesson?.text ? (
          <LessonCard
            lessonText={run.lesson.text}
            isExpanded={isLessonExpanded}
            onToggle={() => setIsLessonExpanded(!isLessonExpanded)}
          />
        ) : null}
      </RunScrollView>
    </>
  );
}

function RunFooter({ run, isFinished }: RunPartProps): ReactElement {
  const { clearRun } = useTimerEngine();
  const closeScreen = useCloseScreen();
  const pendingRequest = usePendingRunStore((state) => state.request);

  function endRun(): void {
    clearRun();
    if (run.lesson) closeScreen();
    else openSetupScreen();
  }

  if (pendingRequest) return <ReplaceRunPrompt request={pendingRequest} isFinished={isFinished} />;
  if (isFinished) return <SummaryActions run={run} onDismiss={endRun} />;
  return <RunControls run={run} onReset={endRun} />;
}

function RunView({ run }: { run: TimerRun }): ReactElement {
  const isFinished = useTimerPosition(run, (position) => position.isFinished);
  const isMatView = useTimerSetupStore((state) => state.isMatView);
  const hasPendingRequest = usePendingRunStore(({ request }) => request !== null);

  if (isMatView && !isFinished && !hasPendingRequest) return <MatView run={run} />;
  return (
    <Screen>
      {!isFinished && <PhaseBackground run={run} />}
      <RunHeader run={run} isFinished={isFinished} />
      {isFinished ? (
        <RunScrollView>
          <RunSummary run={run} />
        </RunScrollView>
      ) : (
        <RunCountdown run={run} />
      )}
      <ScreenFooter>
        <RunFooter run={run} isFinished={isFinished} />
      </ScreenFooter>
    </Screen>
  );
}

export function TimerRunScreen(): ReactElement {
  const run = useTimerRun();
  // A cleared run stays on the screen during the closing animation.
  const [shownRun, setShownRun] = useState(run);
  if (run && run !== shownRun) setShownRun(run);

  // Leaving the screen declines a pending request.
  useEffect(() => clearPendingRun, []);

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
