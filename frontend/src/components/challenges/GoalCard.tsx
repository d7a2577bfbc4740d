import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import { useToday } from '@/hooks/useToday';
import type { ChallengeGoal } from '@/utils/challenges/challenge';
import { formatGoal, formatStartNotice } from '@/utils/challenges/challengeText';

import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

/** Previews a challenge that is about to start. */
export function GoalCard({ goal, color }: { goal: ChallengeGoal; color: ColorName }): ReactElement {
  const today = useToday();
  const getKind = useTechniqueKinds();
  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <IconTile icon="trophy" color={color} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {goal.technique}
          </Text>
          <Text color={color}>{formatGoal(goal, getKind(goal.technique))}</Text>
        </View>
      </View>
      <Text variant="caption" color="secondary">
        {formatStartNotice(goal.days, today)} What you mark as landed in your journal counts by
        itself.
      </Text>
    </Card>
  );
}
