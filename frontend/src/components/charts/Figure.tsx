import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { formatNumber } from '@/utils/numberFormat';

import { Text } from '../ui/Text';

interface FigureProps {
  label: string;
  value: number;
  color?: ColorName;
  allowFontScaling?: boolean;
}

/** A number above its label, a third of a row wide. */
export function Figure({ label, value, color, allowFontScaling }: FigureProps): ReactElement {
  return (
    <View className="w-1/3">
      <Text variant="numberLarge" color={color} allowFontScaling={allowFontScaling}>
        {formatNumber(value)}
      </Text>
      <Text variant="label" color="secondary" allowFontScaling={allowFontScaling}>
        {label}
      </Text>
    </View>
  );
}
