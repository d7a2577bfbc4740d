import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useImageUri } from '@/hooks/journal/useImageUri';

import { Icon } from '../ui/Icon';

interface EntryPhotoProps {
  imageKey: string;
  /** Size and position. */
  className: string;
}

/** A thumbnail that opens the full photo. */
export function EntryPhoto({ imageKey, className }: EntryPhotoProps): ReactElement {
  const uri = useImageUri(imageKey);
  return (
    <Pressable
      role="button"
      aria-label="View photo"
      onPress={() => router.navigate({ pathname: '/photo/[imageKey]', params: { imageKey } })}
      className={`items-center justify-center overflow-hidden rounded-xl bg-border active:opacity-70 ${className}`}
    >
      <Icon name="image-outline" color="secondary" />
      {uri !== null && (
        <Image
          source={uri}
          recyclingKey={imageKey}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
  );
}
