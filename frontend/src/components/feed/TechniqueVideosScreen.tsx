import { type ReactElement, useMemo } from 'react';

import { useFeed } from '@/hooks/feed/useFeed';
import { sanitizeSearchText } from '@/utils/feed/feedFilter';
import { buildDefenceSearchText } from '@/utils/feed/searchQueries';

import { EmptySearch } from './EmptySearch';
import { FeedList } from './FeedList';
import { StackScreen } from '../ui/Screen';

interface TechniqueVideosScreenProps {
  techniqueName: string;
  /** Lists only escapes, counters and defences of the technique. */
  showsDefences: boolean;
}

export function TechniqueVideosScreen({
  techniqueName,
  showsDefences,
}: TechniqueVideosScreenProps): ReactElement {
  const searchText = showsDefences ? buildDefenceSearchText(techniqueName) : techniqueName;
  const filter = useMemo(
    () => ({ searchQuery: sanitizeSearchText(searchText), channelIds: null }),
    [searchText],
  );
  const feed = useFeed('bjj', filter);

  return (
    <StackScreen title={`${techniqueName} ${showsDefences ? 'defences' : 'videos'}`}>
      <FeedList
        feed={feed}
        emptyState={
          <EmptySearch feed={feed} description="No channel in the feed covers this yet." />
        }
      />
    </StackScreen>
  );
}
