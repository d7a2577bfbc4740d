import type { ReactElement } from 'react';

import type { Feed } from '@/hooks/feed/useFeed';
import type { FeedSelection } from '@/hooks/feed/useFeedSelection';
import { isUnfiltered, selectsNoChannel } from '@/utils/feed/feedFilter';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

interface EmptyFeedProps {
  feed: Feed;
  selection: FeedSelection;
  onOpenChannels(): void;
}

function getFollowingDescription({ feed, selection: { filter } }: EmptyFeedProps): string {
  if (selectsNoChannel(filter)) return 'Their newest videos will show up here.';
  if (filter.searchQuery) return 'Nothing from your channels matches this search.';
  if (feed.status === 'offline') return 'No videos from your channels are saved on this phone.';
  return 'There are no videos from your channels yet.';
}

function EmptyFollowing(props: EmptyFeedProps): ReactElement {
  const { filter, updateSelection } = props.selection;
  return (
    <EmptyState
      icon="people"
      title="Follow channels to fill this feed"
      description={getFollowingDescription(props)}
      action={{ label: 'Browse channels', onPress: props.onOpenChannels }}
    >
      {filter.searchQuery !== '' && (
        <Button
          isCompact
          variant="secondary"
          label="Search all channels"
          onPress={() => updateSelection({ view: 'discover', channelId: null })}
        />
      )}
    </EmptyState>
  );
}

/** Takes the place of the cards while there are none to show. */
export function EmptyFeed(props: EmptyFeedProps): ReactElement {
  const { status, refreshFeed } = props.feed;
  const { view, filter, updateSelection } = props.selection;

  if (selectsNoChannel(filter)) return <EmptyFollowing {...props} />;
  if (status === 'loading') return <Skeleton rowCount={2} rowHeight={280} />;
  if (status === 'failed') {
    return (
      <ErrorState
        title="Couldn’t load videos"
        description="Check your connection. Your journal and timer work without one."
        onRetry={refreshFeed}
      />
    );
  }
  if (view === 'following') return <EmptyFollowing {...props} />;
  if (isUnfiltered(filter)) {
    return (
      <EmptyState
        icon="film"
        title="No videos yet"
        description="New videos arrive every day."
        action={{ label: 'Refresh', onPress: refreshFeed }}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={filter.searchQuery ? 'No videos match' : 'No videos from this channel'}
      description={status === 'offline' ? 'Only saved videos show while offline.' : undefined}
      action={{
        label: 'Show all videos',
        onPress: () => updateSelection({ searchText: '', channelId: null }),
      }}
    />
  );
}
