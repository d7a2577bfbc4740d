import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export interface IconHeadingProps {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
}

export function IconHeading({ icon, color, title, detail }: IconHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      <IconTile icon={icon} color={color} />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}
