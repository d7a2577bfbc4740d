import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import type { ChallengeProgress } from '@/utils/challenges/progress';

import { Text } from '../ui/Text';

const LINE_HEIGHT_RATIO = 1.2;
const MIN_TARGET_FONT_SIZE = 14;

interface CountTextProps {
  progress: ChallengeProgress;
  color: ColorName;
  fontSize: number;
}

/** "7/10", with the target in smaller type. */
export function CountText({ progress, color, fontSize }: CountTextProps): ReactElement {
  const { count, challenge } = progress;
  return (
    <Text
      variant="numberDisplay"
      color={color}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {count}
      <Text
        variant="numberDisplay"
        color="secondary"
        style={{ fontSize: Math.max(fontSize / 2, MIN_TARGET_FONT_SIZE) }}
      >
        /{challenge.targetCount}
      </Text>
    </Text>
  );
}
