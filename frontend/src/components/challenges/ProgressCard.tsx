import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CHALLENGE_STATUS_COLORS, CHALLENGE_STATUS_LABELS } from '@/constants/challenges';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import { getLastDay } from '@/utils/challenges/challenge';
import { formatGoal, formatTimeframe } from '@/utils/challenges/challengeText';
import { getChallengeStatus } from '@/utils/challenges/progress';
import { formatShortDay } from '@/utils/dateFormat';

import { CountText } from './CountText';
import type { ProgressProps } from './progressProps';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

// Longer values do not fit a 320 px screen at the large sizes.
const MAX_LARGE_TITLE_LENGTH = 24;
const MAX_LARGE_TARGET_COUNT = 99;

/** Its height does not depend on the status, so completion does not move the buttons below it. */
export function ProgressCard({ progress, today }: ProgressProps): ReactElement {
  const { challenge, count } = progress;
  const getKind = useTechniqueKinds();
  const goalText = formatGoal(challenge, getKind(challenge.technique));
  const status = getChallengeStatus(progress, today);
  const color = CHALLENGE_STATUS_COLORS[status];
  const titleVariant = challenge.technique.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  const countFontSize = challenge.targetCount > MAX_LARGE_TARGET_COUNT ? 44 : 64;

  return (
    <Card className="gap-2 p-4">
      <View>
        <View className="flex-row items-center gap-2">
          <Text
            role="heading"
            aria-level={2}
            variant={titleVariant}
            numberOfLines={4}
            className="flex-1"
          >
            {challenge.technique}
          </Text>
          <View className="min-w-20 items-end">
            <Badge label={CHALLENGE_STATUS_LABELS[status]} color={color} />
          </View>
        </View>
        <Text variant="caption" color="secondary">
          {goalText} · last day {formatShortDay(getLastDay(challenge), today)}
        </Text>
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <View
          accessible
          role="status"
          aria-live="polite"
          aria-label={`${count} of ${challenge.targetCount}`}
        >
          <CountText progress={progress} color={color} fontSize={countFontSize} />
        </View>
        {status === 'active' && (
          <Text color="secondary" className="mb-2 shrink self-end text-right">
            {formatTimeframe(progress, today)}
          </Text>
        )}
        {status === 'completed' && <IconTile icon="trophy" color={color} size={52} />}
      </View>
      <ProgressBar
        label="Progress"
        value={count}
        max={challenge.targetCount}
        color={color}
        height={14}
      />
    </Card>
  );
}
