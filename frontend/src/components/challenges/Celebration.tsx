import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';

import { CELEBRATION_WINDOW_DAYS } from '@/constants/challenges';
import { useCelebration } from '@/hooks/challenges/useCelebration';
import { useBottomInset } from '@/hooks/useBottomInset';
import { unmarkCelebrated } from '@/store/celebrationStore';
import { getLastDay } from '@/utils/challenges/challenge';
import { formatPace } from '@/utils/challenges/challengeText';
import { getChallengeStatus } from '@/utils/challenges/progress';
import { addDaysToDay } from '@/utils/dates';
import { formatNumber } from '@/utils/numberFormat';

import { Confetti } from './Confetti';
import type { ProgressProps } from './progressProps';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function CelebrationOverlay({ progress, today }: ProgressProps): ReactElement | null {
  const isPlaying = useCelebration(progress.challenge.id);
  const isMotionReduced = useReducedMotion();
  const bottomInset = useBottomInset();
  if (!isPlaying) return null;

  return (
    <>
      {!isMotionReduced && <Confetti />}
      <View className="absolute left-4 right-4" style={{ bottom: bottomInset }}>
        <Animated.View entering={isMotionReduced ? undefined : FadeInDown}>
          <View className="flex-row items-center gap-4 rounded-card border-b-6 border-brand-border bg-brand p-4">
            <Icon name="trophy" size={40} color="background" />
            <View className="flex-1">
              <Text variant="heading" color="background">
                Challenge complete. Oss!
              </Text>
              <Text color="background">
                {formatNumber(progress.count)} landed · {formatPace(progress, today)}
              </Text>
            </View>
          </View>
        </Animated.View>
      </View>
    </>
  );
}

/** Plays once for each completion, while the challenge's screen is focused. */
export function Celebration({ progress, today }: ProgressProps): ReactElement | null {
  const { id } = progress.challenge;
  const status = getChallengeStatus(progress, today);
  const isFocused = useIsFocused();
  // `celebratedIds` is not synced, so it lacks the challenges of a restored backup.
  const isRecent = today <= addDaysToDay(getLastDay(progress.challenge), CELEBRATION_WINDOW_DAYS);

  useEffect(() => {
    // An undone completion leaves `celebratedIds`, so that the next completion plays again.
    if (status !== 'completed') unmarkCelebrated(id);
  }, [id, status]);

  if (status !== 'completed' || !isRecent || !isFocused) return null;
  return <CelebrationOverlay progress={progress} today={today} />;
}
