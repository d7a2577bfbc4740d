import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { YOUTUBE_TERMS_URL } from '@/constants/about';
import { openLink } from '@/services/openLink';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

// YouTube's terms require attribution wherever its content appears.

interface VideoBylineProps {
  channelName: string;
  /** Stays visible when `channelName` is truncated. */
  suffix?: string;
}

export function VideoByline({ channelName, suffix }: VideoBylineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="logo-youtube" size={13} color="secondary" />
      <Text variant="caption" color="secondary" numberOfLines={1} className="shrink">
        {channelName || 'YouTube'}
      </Text>
      {suffix ? (
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3} className="shrink-0">
          · {suffix}
        </Text>
      ) : null}
    </View>
  );
}

export function YouTubeAttribution(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5 py-2">
      <Icon name="logo-youtube" size={16} color="secondary" />
      <Text variant="caption" color="secondary">
        Videos from YouTube
      </Text>
    </View>
  );
}

/** Belongs above the videos, because a user rarely reaches the end of a feed. */
export function YouTubeTermsNotice(): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => openLink(YOUTUBE_TERMS_URL)}
      className="min-h-11 justify-center py-2 active:opacity-50"
    >
      <Text variant="caption" color="secondary" className="text-center">
        By using this feed you accept{' '}
        <Text variant="caption" color="secondary" className="underline">
          YouTube’s terms
        </Text>
      </Text>
    </Pressable>
  );
}
