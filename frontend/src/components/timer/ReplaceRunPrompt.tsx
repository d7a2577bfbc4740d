import type { ReactElement } from 'react';

import { useTimerEngine } from '@/hooks/timer/useTimerEngine';
import { usePendingRunStore } from '@/store/timerRunStore';
import type { RunRequest } from '@/utils/timer/timerRun';

import { PressGuard } from './PressGuard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface ReplaceRunPromptProps {
  request: RunRequest;
  /** Whether the run that `request` would replace has finished. */
  isFinished: boolean;
}

export function clearPendingRun(): void {
  usePendingRunStore.setState({ request: null });
}

export function ReplaceRunPrompt({ request, isFinished }: ReplaceRunPromptProps): ReactElement {
  const { startRun } = useTimerEngine();

  function replaceRun(): void {
    startRun(request);
    clearPendingRun();
  }

  return (
    <PressGuard>
      <Card className="gap-2 p-4">
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
          Start “{request.name}”?
        </Text>
        <Text color="secondary" className="mb-1">
          {isFinished ? 'These rounds aren’t saved yet.' : 'This timer hasn’t finished yet.'}
        </Text>
        <Button label="Discard and start" variant="destructive" isCompact onPress={replaceRun} />
        <Button label="Keep this one" variant="secondary" isCompact onPress={clearPendingRun} />
      </Card>
    </PressGuard>
  );
}
