import { type ReactElement, useCallback } from 'react';
import { RefreshControl } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { Feed } from '@/hooks/feed/useFeed';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { Video } from '@/types/api';
import { getFilterKey, selectsNoChannel } from '@/utils/feed/feedFilter';
import type { VideoSnapshot } from '@/utils/playlists/playlist';

import { FeedFooter } from './FeedFooter';
import { VideoCard } from './VideoCard';
import { YouTubeTermsNotice } from './YouTubeAttribution';
import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { Banner } from '../ui/Banner';
import { ErrorState } from '../ui/ErrorState';
import { List } from '../ui/List';
import { Skeleton } from '../ui/Skeleton';

interface FeedListProps {
  feed: Feed;
  /** Scrolls with the list. */
  controls?: ReactElement;
  /** Shown when `feed` has loaded and has no videos. */
  emptyState: ReactElement;
}

function ListEnd({ feed, emptyState }: FeedListProps): ReactElement {
  if (feed.videos.length > 0) return <FeedFooter feed={feed} />;
  if (selectsNoChannel(feed.filter)) return emptyState;
  if (feed.status === 'loading') return <Skeleton rowCount={2} rowHeight={280} />;
  if (feed.status !== 'failed') return emptyState;
  return (
    <ErrorState
      title="Couldn’t load videos"
      description="Check your connection. Your journal and timer work without one."
      onRetry={feed.refreshFeed}
    />
  );
}

/** The video cards of `feed`, with its offline banner and its loading and error states. */
export function FeedList({ feed, controls, emptyState }: FeedListProps): ReactElement {
  const { channels } = feed;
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

  return (
    <>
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
        scrollResetKey={getFilterKey(feed.filter)}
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
        ListHeaderComponent={
          <>
            {controls}
            <YouTubeTermsNotice />
          </>
        }
        ListFooterComponent={<ListEnd feed={feed} emptyState={emptyState} />}
      />
      <AddToPlaylistSheet sheet={playlistSheet} />
    </>
  );
}
