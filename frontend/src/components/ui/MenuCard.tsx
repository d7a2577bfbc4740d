import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface MenuCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  summary: string;
  onPress(): void;
  /** Shown below the row, such as a progress bar. */
  children?: ReactNode;
}

/** A card that navigates to another screen. */
export function MenuCard({
  icon,
  color,
  title,
  summary,
  onPress,
  children,
}: MenuCardProps): ReactElement {
  return (
    <PressableCard aria-label={`${title}, ${summary}`} onPress={onPress}>
      <View className="flex-row items-center gap-3.5">
        <IconTile icon={icon} color={color} />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {summary}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
      {children}
    </PressableCard>
  );
}
