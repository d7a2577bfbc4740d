import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { getTint } from '@/utils/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Action, TextButton } from './TextButton';

interface BannerProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  action?: Action;
}

export function Banner({ icon, message, color = 'warning', action }: BannerProps): ReactElement {
  return (
    <View
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-2.5 rounded-control pl-3.5 pr-2"
      style={{ backgroundColor: getTint(color) }}
    >
      <Icon name={icon} size={18} color={color} />
      <Text role="alert" variant="caption" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}
