import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  CHALLENGE_STATUS_COLORS,
  CHALLENGE_STATUS_LABELS,
  type ChallengeStatus,
} from '@/constants/challenges';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import { useToday } from '@/hooks/useToday';
import {
  formatGoal,
  formatPace,
  formatProgressSummary,
  formatTimeframe,
} from '@/utils/challenges/challengeText';
import { type ChallengeProgress, getChallengeStatus } from '@/utils/challenges/progress';

import { CountText } from './CountText';
import { PaceBadge } from './PaceBadge';
import { ProgressRing } from './ProgressRing';
import { PressableCard } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const STATUS_ICONS: Record<ChallengeStatus, IconName> = {
  active: 'flame',
  completed: 'trophy',
  expired: 'hourglass-outline',
  abandoned: 'flag-outline',
};

interface ChallengeCardProps {
  progress: ChallengeProgress;
}

function openChallenge(id: string): void {
  router.navigate({ pathname: '/challenges/[id]', params: { id } });
}

export const ActiveChallengeCard = memo(function ActiveChallengeCard({
  progress,
}: ChallengeCardProps): ReactElement {
  const today = useToday();
  const getKind = useTechniqueKinds();
  const { challenge, count } = progress;
  return (
    <PressableCard
      aria-label={`${formatProgressSummary(progress, today)}, ${formatPace(progress, today)}`}
      onPress={() => openChallenge(challenge.id)}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {challenge.technique}
          </Text>
          <Text variant="caption" color="secondary">
            {formatGoal(challenge, getKind(challenge.technique))}
          </Text>
        </View>
        <CountText progress={progress} color="brand" fontSize={36} />
      </View>
      <View aria-hidden>
        <ProgressBar label="Progress" value={count} max={challenge.targetCount} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PaceBadge progress={progress} today={today} />
        <Text variant="caption" color="secondary">
          {formatTimeframe(progress, today)}
        </Text>
      </View>
    </PressableCard>
  );
});

export const FinishedChallengeCard = memo(function FinishedChallengeCard({
  progress,
}: ChallengeCardProps): ReactElement {
  const today = useToday();
  const { challenge, count } = progress;
  const status = getChallengeStatus(progress, today);
  const color = CHALLENGE_STATUS_COLORS[status];
  const timeframeText = formatTimeframe(progress, today);
  return (
    <PressableCard
      aria-label={`${formatProgressSummary(progress, today)}, ${timeframeText}`}
      onPress={() => openChallenge(challenge.id)}
      contentClassName="flex-row items-center gap-3 py-3 pl-3 pr-4"
    >
      <ProgressRing fraction={count / challenge.targetCount} color={color}>
        <Icon name={STATUS_ICONS[status]} color={color} size={22} />
      </ProgressRing>
      <View className="flex-1">
        <View className="flex-row items-center gap-3">
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {challenge.technique}
          </Text>
          <CountText progress={progress} color={color} fontSize={22} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="captionBold" color={color}>
            {CHALLENGE_STATUS_LABELS[status]}
          </Text>
          <Text variant="caption" color="secondary" className="shrink">
            {timeframeText}
          </Text>
        </View>
      </View>
    </PressableCard>
  );
});
