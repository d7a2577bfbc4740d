import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

/** A flat, pressable row inside a card or a sheet. */
export function ListRow({
  title,
  subtitle,
  color,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3 active:opacity-50"
      {...props}
    >
      {leading}
      <View className="flex-1">
        <Text color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
