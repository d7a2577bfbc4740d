import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { usePauseToggle } from '@/hooks/timer/usePauseToggle';
import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { useTimerPosition } from '@/hooks/timer/useTimerRun';
import { canAddRound, canRestartRound } from '@/utils/timer/runActions';
import { isRunWaiting, type TimerRun } from '@/utils/timer/timerRun';

import { PressGuard } from './PressGuard';
import { UndoSkipChip } from './UndoSkipChip';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon, type IconName } from '../ui/Icon';
import { RaisedPressable } from '../ui/RaisedPressable';
import { Text } from '../ui/Text';
import type { Action } from '../ui/TextButton';

interface ControlTileProps extends Action {
  icon: IconName;
  accessibleLabel?: string;
  disabled?: boolean;
}

function ControlTile({
  label,
  accessibleLabel = label,
  icon,
  ...props
}: ControlTileProps): ReactElement {
  return (
    <RaisedPressable
      variant="secondary"
      aria-label={accessibleLabel}
      className="h-14 grow basis-11"
      contentClassName="items-center justify-center gap-0.5"
      {...props}
    >
      <Icon name={icon} />
      <Text variant="smallBold" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </RaisedPressable>
  );
}

export function RunControls({ run, onReset }: { run: TimerRun; onReset(): void }): ReactElement {
  const engine = useTimerEngine();
  const pauseToggle = usePauseToggle(run);
  const isAddEnabled = useTimerPosition(run, canAddRound);
  const isRestartEnabled = useTimerPosition(run, (position) => canRestartRound(run, position));
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  return (
    <PressGuard resetKey={isRunWaiting(run)} className="gap-2">
      <View className="flex-row gap-1.5">
        {/* The button widens under the second tap of a double tap on Undo skip. */}
        <PressGuard key={run.seeks.length} className="flex-1">
          <Button {...pauseToggle} className="min-h-[68px]" />
        </PressGuard>
        <UndoSkipChip run={run} />
      </View>
      <View className="flex-row gap-1.5">
        <ControlTile label="Reset" icon="close" onPress={() => setIsConfirmingReset(true)} />
        <ControlTile label="Finish" icon="flag" onPress={engine.finishRun} />
        <ControlTile
          label="Round"
          accessibleLabel="Add a round"
          icon="add"
          disabled={!isAddEnabled}
          onPress={engine.addRound}
        />
        <ControlTile
          label="Restart"
          accessibleLabel="Restart round"
          icon="refresh"
          disabled={!isRestartEnabled}
          onPress={engine.restartRound}
        />
        <ControlTile label="Skip" icon="play-skip-forward" onPress={engine.skipPeriod} />
      </View>
      <ConfirmSheet
        title="Reset the timer?"
        message="This discards the rounds so far. To keep them for your journal, use Finish instead."
        confirmLabel="Reset timer"
        cancelLabel="Keep going"
        isVisible={isConfirmingReset}
        onClose={() => setIsConfirmingReset(false)}
        onConfirm={onReset}
      />
    </PressGuard>
  );
}
