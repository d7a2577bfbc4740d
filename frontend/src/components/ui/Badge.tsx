import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { getTint } from '@/utils/colors';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: ColorName;
}

export function Badge({ label, color }: BadgeProps): ReactElement {
  return (
    <View className="rounded-lg px-2 py-[3px]" style={{ backgroundColor: getTint(color) }}>
      <Text variant="smallBold" color={color}>
        {label}
      </Text>
    </View>
  );
}
