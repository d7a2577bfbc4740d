import { useCallback, useMemo, useState } from 'react';

import type { FeedView } from '@/constants/feed';
import { useFollows } from '@/store/followStore';
import type { Channel, Section } from '@/types/api';
import { resolveChannelSelection } from '@/utils/feed/channelSelection';
import { sanitizeSearchText, type FeedFilter } from '@/utils/feed/feedFilter';
import { containsLink } from '@/utils/feed/videoUrl';

import { useChannels } from './useFeedCache';

interface ControlValues {
  view: FeedView;
  searchText: string;
  channelId: string | null;
}

export interface FeedSelection extends ControlValues {
  /** The channels that the current view offers. */
  channels: Channel[];
  filter: FeedFilter;
  updateSelection(changes: Partial<ControlValues>): void;
}

const INITIAL_VALUES: ControlValues = { view: 'discover', searchText: '', channelId: null };

/** Holds the feed's controls and derives the filter. */
export function useFeedSelection(section: Section): FeedSelection {
  const [values, setValues] = useState(INITIAL_VALUES);
  const sectionChannels = useChannels(section).data;
  const follows = useFollows();

  const { channels, channelId, channelIds } = useMemo(() => {
    const followedIds =
      values.view === 'following' ? follows.map((follow) => follow.channelId) : null;
    return resolveChannelSelection(sectionChannels, followedIds, values.channelId);
  }, [sectionChannels, follows, values.view, values.channelId]);

  // A pasted link or message can be private, so it is not sent to the server.
  const searchQuery = containsLink(values.searchText) ? '' : sanitizeSearchText(values.searchText);
  const filter = useMemo(() => ({ searchQuery, channelIds }), [searchQuery, channelIds]);

  const updateSelection = useCallback(
    (changes: Partial<ControlValues>) => setValues((previous) => ({ ...previous, ...changes })),
    [],
  );

  return { ...values, channelId, channels, filter, updateSelection };
}
