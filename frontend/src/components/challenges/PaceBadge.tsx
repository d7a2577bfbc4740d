import type { ReactElement } from 'react';

import { CHALLENGE_STATUS_COLORS } from '@/constants/challenges';
import { formatPace } from '@/utils/challenges/challengeText';
import { calculatePaceDifference } from '@/utils/challenges/pace';
import { getChallengeStatus } from '@/utils/challenges/progress';

import type { ProgressProps } from './progressProps';
import { Badge } from '../ui/Badge';

export function PaceBadge({ progress, today }: ProgressProps): ReactElement {
  const status = getChallengeStatus(progress, today);
  const isBehind = status === 'active' && calculatePaceDifference(progress, today) < 0;
  return (
    <Badge
      label={formatPace(progress, today)}
      color={isBehind ? 'pink' : CHALLENGE_STATUS_COLORS[status]}
    />
  );
}
