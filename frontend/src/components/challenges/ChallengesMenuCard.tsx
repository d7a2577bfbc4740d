import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChallengeOverview } from '@/hooks/challenges/useChallenges';
import { useToday } from '@/hooks/useToday';
import { useCelebrationStore } from '@/store/celebrationStore';
import { findFeaturedChallenge } from '@/utils/challenges/challengeList';
import { formatProgressSummary } from '@/utils/challenges/challengeText';
import { formatNumber } from '@/utils/numberFormat';

import { MenuCard } from '../ui/MenuCard';
import { ProgressBar } from '../ui/ProgressBar';

function formatIdleSummary(finishedCount: number): string {
  if (finishedCount === 0) return 'Pick a technique and hunt it';
  return `${formatNumber(finishedCount)} finished · start the next one`;
}

export function ChallengesMenuCard(): ReactElement {
  const today = useToday();
  const { openChallenges = [], totalCount = 0 } = useChallengeOverview().data ?? {};
  const celebratedIds = useCelebrationStore((state) => state.celebratedIds);
  const progress = findFeaturedChallenge(openChallenges, celebratedIds, today);

  return (
    <MenuCard
      icon="trophy"
      color="orange"
      title="Challenges"
      summary={progress ? formatProgressSummary(progress, today) : formatIdleSummary(totalCount)}
      onPress={() => router.navigate('/challenges')}
    >
      {progress && (
        <View aria-hidden>
          <ProgressBar
            label="Progress"
            value={progress.count}
            max={progress.challenge.targetCount}
            color="orange"
          />
        </View>
      )}
    </MenuCard>
  );
}
