import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccentColor, getTint } from '@/utils/colors';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Covers the initials once it has loaded. */
  imageUrl?: string | null;
}

export function Avatar({ name, imageUrl }: AvatarProps): ReactElement {
  const color = getAccentColor(name);
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center overflow-hidden rounded-full"
      style={{ backgroundColor: getTint(color) }}
    >
      <Text variant="captionBold" color={color} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
