import type { ReactElement } from 'react';

import type { Feed } from '@/hooks/feed/useFeed';
import type { FeedSelection } from '@/hooks/feed/useFeedSelection';
import { selectsNoChannel } from '@/utils/feed/feedFilter';

import { EmptySearch } from './EmptySearch';
import { EmptyState } from '../ui/EmptyState';

interface EmptyFeedProps {
  feed: Feed;
  selection: FeedSelection;
  onOpenChannels(): void;
}

function getFollowingDescription({ filter, status }: Feed): string {
  if (selectsNoChannel(filter)) return 'Their newest videos will show up here.';
  if (status === 'offline') return 'No videos from your channels are saved on this phone.';
  return 'There are no videos from your channels yet.';
}

/** Explains why `selection` has no videos, and offers the next action. */
export function EmptyFeed({ feed, selection, onOpenChannels }: EmptyFeedProps): ReactElement {
  const { view, channelId, filter, updateSelection } = selection;

  if (filter.searchQuery && filter.channelIds) {
    return (
      <EmptySearch
        feed={feed}
        description={`Nothing from ${channelId ? 'this channel' : 'your channels'} matches this search.`}
        action={{
          label: 'Search all channels',
          onPress: () => updateSelection({ view: 'discover', channelId: null }),
        }}
      />
    );
  }
  if (filter.searchQuery) return <EmptySearch feed={feed} />;
  if (view === 'following') {
    return (
      <EmptyState
        icon="people"
        title="Follow channels to fill this feed"
        description={getFollowingDescription(feed)}
        action={{ label: 'Browse channels', onPress: onOpenChannels }}
      />
    );
  }
  if (filter.channelIds) {
    return (
      <EmptyState
        icon="search"
        title="No videos from this channel"
        description={
          feed.status === 'offline' ? 'Only saved videos show while offline.' : undefined
        }
        action={{ label: 'Show all videos', onPress: () => updateSelection({ channelId: null }) }}
      />
    );
  }
  return (
    <EmptyState
      icon="film"
      title="No videos yet"
      description="New videos arrive every day."
      action={{ label: 'Refresh', onPress: feed.refreshFeed }}
    />
  );
}
