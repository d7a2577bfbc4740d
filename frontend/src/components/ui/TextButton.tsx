import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

export interface Action {
  label: string;
  onPress(): void;
}

interface TextButtonProps extends Action, Pick<PressableProps, 'cancelable'> {
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  color = 'brand',
  cancelable,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      cancelable={cancelable}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center px-2 active:opacity-50"
    >
      <Text variant="captionBold" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
