import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAddManualLog } from '@/hooks/challenges/useChallengeMutations';
import { canApplyDelta } from '@/utils/challenges/progress';

import type { ProgressProps } from './progressProps';
import { getSurfaceTextColor, RaisedPressable } from '../ui/RaisedPressable';
import { Text } from '../ui/Text';

const BUTTONS = [
  { delta: -1, label: '−1', variant: 'secondary', className: 'grow' },
  { delta: 1, label: '+1', variant: 'primary', className: 'grow-[2]' },
] as const;

export function CountButtons({ progress, today }: ProgressProps): ReactElement {
  const addManualLog = useAddManualLog(progress.challenge.id);
  return (
    <View className="flex-row gap-2">
      {BUTTONS.map(({ delta, label, variant, className }) => (
        <RaisedPressable
          key={delta}
          variant={variant}
          aria-label={label}
          disabled={!canApplyDelta(progress, delta, today)}
          onPress={() => addManualLog(delta)}
          className={`h-[72px] basis-0 ${className}`}
          contentClassName="items-center justify-center"
        >
          <Text variant="title" color={getSurfaceTextColor(variant)}>
            {label}
          </Text>
        </RaisedPressable>
      ))}
    </View>
  );
}
