import { type ReactElement, useState } from 'react';

import { useAbandonChallenge, useDeleteChallenge } from '@/hooks/challenges/useChallengeMutations';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import { useShareText } from '@/hooks/useShareText';
import { formatShareText } from '@/utils/challenges/challengeText';
import { getChallengeStatus } from '@/utils/challenges/progress';

import type { ProgressProps } from './progressProps';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

/** The header's options button with its sheets. */
export function ChallengeMenu({ progress, today }: ProgressProps): ReactElement {
  const { id, technique } = progress.challenge;
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'abandon' | 'delete' | null>(null);
  const shareText = useShareText();
  const getKind = useTechniqueKinds();
  const abandonChallenge = useAbandonChallenge(id);
  const deleteChallenge = useDeleteChallenge(id);
  const closeSheet = (): void => setVisibleSheet(null);
  const isActive = getChallengeStatus(progress, today) === 'active';

  const shareAction: SheetAction = {
    label: 'Share progress',
    icon: 'share-outline',
    onPress: () => shareText(formatShareText(progress, getKind(technique), today)),
  };
  const abandonAction: SheetAction = {
    label: 'Abandon challenge',
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => setVisibleSheet('abandon'),
  };
  const deleteAction: SheetAction = {
    label: 'Delete challenge',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => setVisibleSheet('delete'),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Challenge options"
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        onClose={closeSheet}
        title={technique}
        actions={[shareAction, isActive ? abandonAction : deleteAction]}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'abandon'}
        onClose={closeSheet}
        title="Abandon this challenge?"
        message="It moves to Finished with its log. You can restart it at any time."
        confirmLabel="Abandon"
        cancelLabel="Keep going"
        onConfirm={abandonChallenge}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'delete'}
        onClose={closeSheet}
        title="Delete this challenge?"
        message="This removes the challenge and its log for good. Your journal stays as it is."
        confirmLabel="Delete"
        onConfirm={deleteChallenge}
      />
    </>
  );
}
