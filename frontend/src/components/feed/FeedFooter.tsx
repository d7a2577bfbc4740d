import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { Feed } from '@/hooks/feed/useFeed';

import { SearchYouTubeButton } from './SearchYouTubeButton';
import { YouTubeAttribution } from './YouTubeAttribution';
import { Text } from '../ui/Text';

export function FeedFooter({ feed }: { feed: Feed }): ReactElement {
  return (
    <View className="items-center pt-5">
      {feed.hasNextPage || feed.status === 'loading' ? (
        <ActivityIndicator aria-label="Loading more videos" color={COLORS.brand} />
      ) : (
        <View className="w-full max-w-64 gap-2.5">
          <Text variant="captionBold" className="text-center">
            {feed.status === 'offline' ? 'That’s every saved video' : 'That’s every video'}
          </Text>
          {feed.filter.searchQuery !== '' && <SearchYouTubeButton feed={feed} />}
        </View>
      )}
      <YouTubeAttribution />
    </View>
  );
}
