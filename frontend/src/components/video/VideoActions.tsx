import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useShareText } from '@/hooks/useShareText';
import { openLink } from '@/services/openLink';

import { Chip } from '../ui/Chip';

interface VideoActionsProps {
  url: string;
  /** Empty until the video's details have loaded. */
  title: string;
}

export function VideoActions({ url, title }: VideoActionsProps): ReactElement {
  const shareText = useShareText();

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        icon="share-outline"
        label="Share"
        className="grow"
        onPress={() => shareText(title ? `${title}\n${url}` : url)}
      />
      <Chip
        icon="logo-youtube"
        label="Open in YouTube"
        className="grow"
        onPress={() => openLink(url)}
      />
    </View>
  );
}
