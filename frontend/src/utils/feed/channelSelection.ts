import type { Channel } from '@/types/api';

import type { FeedFilter } from './feedFilter';

interface ChannelSelection extends Pick<FeedFilter, 'channelIds'> {
  /** The channels that can be selected. */
  channels: Channel[];
  /** Null if no channel is selected, or if the selected one is no longer among `channels`. */
  channelId: string | null;
}

/** `followedIds` is null in Discover. `sectionChannels` is undefined until the list has loaded. */
export function resolveChannelSelection(
  sectionChannels: Channel[] | undefined,
  followedIds: string[] | null,
  selectedId: string | null,
): ChannelSelection {
  if (!sectionChannels) return { channels: [], channelId: null, channelIds: followedIds };

  const channels = sectionChannels.filter(({ id }) => followedIds?.includes(id) ?? true);
  const channelIds = channels.map(({ id }) => id);
  if (selectedId !== null && channelIds.includes(selectedId)) {
    return { channels, channelId: selectedId, channelIds: [selectedId] };
  }
  return { channels, channelId: null, channelIds: followedIds ? channelIds : null };
}
