import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useTimerEngine } from '@/hooks/timer/useTimerEngine';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface RunControlsProps {
  isPaused: boolean;
  onReset(): void;
}

export function RunControls({ isPaused, onReset }: RunControlsProps): ReactElement {
  const engine = useTimerEngine();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  return (
    <View className="gap-2.5">
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'primary' : 'light'}
        className="h-[68px]"
        onPress={isPaused ? engine.resumeRun : engine.pauseRun}
      />
      <View className="flex-row gap-2">
        <Button
          label="Reset"
          icon="refresh"
          variant="secondary"
          className="flex-1"
          onPress={() => setIsConfirmingReset(true)}
        />
        <Button
          label="Skip"
          icon="play-skip-forward"
          variant="secondary"
          className="flex-1"
          onPress={engine.skipPeriod}
        />
      </View>
      <ConfirmSheet
        title="Reset the timer?"
        message="This ends the rounds and goes back to your settings."
        confirmLabel="Reset timer"
        cancelLabel="Keep going"
        isVisible={isConfirmingReset}
        onClose={() => setIsConfirmingReset(false)}
        onConfirm={onReset}
      />
    </View>
  );
}
