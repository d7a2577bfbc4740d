import type { ReactElement } from 'react';

import type { Feed } from '@/hooks/feed/useFeed';

import { SearchYouTubeButton } from './SearchYouTubeButton';
import { EmptyState } from '../ui/EmptyState';
import type { Action } from '../ui/TextButton';

interface EmptySearchProps {
  feed: Feed;
  /** Shown while the feed is online. */
  description?: string;
  action?: Action;
}

export function EmptySearch({ feed, description, action }: EmptySearchProps): ReactElement {
  return (
    <EmptyState
      icon="search"
      title="No videos match"
      description={
        feed.status === 'offline' ? 'Only saved videos show while offline.' : description
      }
      action={action}
    >
      <SearchYouTubeButton feed={feed} />
    </EmptyState>
  );
}
