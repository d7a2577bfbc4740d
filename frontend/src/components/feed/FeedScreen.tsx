import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { RefreshControl } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useFeed } from '@/hooks/feed/useFeed';
import { useChannels } from '@/hooks/feed/useFeedCache';
import { useFeedSelection } from '@/hooks/feed/useFeedSelection';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { Section, Video } from '@/types/api';
import { getFilterKey } from '@/utils/feed/feedFilter';
import type { VideoSnapshot } from '@/utils/playlists/playlist';

import { EmptyFeed } from './EmptyFeed';
import { FeedControls } from './FeedControls';
import { FeedFooter } from './FeedFooter';
import { VideoCard } from './VideoCard';
import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { TabScreen } from '../ui/Screen';

const HEADINGS: Record<Section, { overline: string; title: string }> = {
  bjj: { overline: 'Technique feed', title: 'Train' },
  mobility: { overline: 'Strength and mobility', title: 'Mobility' },
};

export function FeedScreen({ section }: { section: Section }): ReactElement {
  const selection = useFeedSelection(section);
  const feed = useFeed(section, selection.filter);
  const channels = useChannels(section).data;
  const playlistSheet = useSheetTarget<VideoSnapshot>();
  const openPlaylistSheet = playlistSheet.openSheet;

  const renderItem = useCallback(
    ({ item }: { item: Video }) => (
      <VideoCard
        video={item}
        avatarUrl={channels?.find(({ id }) => id === item.channelId)?.avatarUrl ?? null}
        onAddToPlaylist={openPlaylistSheet}
      />
    ),
    [channels, openPlaylistSheet],
  );

  function openChannels(): void {
    router.navigate({ pathname: '/channels', params: { section } });
  }

  return (
    <TabScreen
      {...HEADINGS[section]}
      actions={<IconButton icon="people" label="Channels" onPress={openChannels} />}
    >
      {feed.status === 'offline' && (
        <Banner
          icon="cloud-offline"
          message="Offline – showing saved feed"
          action={{ label: 'Retry', onPress: feed.retryRequest }}
        />
      )}
      <List
        testID="feed-list"
        data={feed.videos}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        scrollResetKey={getFilterKey(selection.filter)}
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={2}
        refreshControl={
          <RefreshControl
            refreshing={feed.isRefreshing}
            onRefresh={feed.refreshFeed}
            tintColor={COLORS.brand}
            colors={[COLORS.brand]}
            progressBackgroundColor={COLORS.control}
          />
        }
        ListHeaderComponent={<FeedControls section={section} selection={selection} />}
        ListFooterComponent={
          feed.videos.length > 0 ? (
            <FeedFooter feed={feed} />
          ) : (
            <EmptyFeed feed={feed} selection={selection} onOpenChannels={openChannels} />
          )
        }
      />
      <AddToPlaylistSheet sheet={playlistSheet} />
    </TabScreen>
  );
}
