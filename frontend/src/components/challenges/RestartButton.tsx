import { type ReactElement, useState } from 'react';

import { useStartChallenge } from '@/hooks/challenges/useChallengeMutations';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import { useToday } from '@/hooks/useToday';
import type { ChallengeGoal } from '@/utils/challenges/challenge';
import { formatGoal, formatStartNotice } from '@/utils/challenges/challengeText';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function RestartButton({ goal }: { goal: ChallengeGoal }): ReactElement {
  const today = useToday();
  const getKind = useTechniqueKinds();
  const startMutation = useStartChallenge();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label="Restart"
        icon="refresh"
        variant="secondary"
        isLoading={startMutation.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Restart as a new challenge?"
        message={`${formatGoal(goal, getKind(goal.technique))}. ${formatStartNotice(goal.days, today)} This one stays under Finished.`}
        confirmLabel="Start challenge"
        confirmVariant="primary"
        onConfirm={() => startMutation.mutate(goal)}
      />
    </>
  );
}
