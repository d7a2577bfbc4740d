import type { ReactElement } from 'react';

import { setChannelFollowed, useFollows } from '@/store/followStore';
import type { Channel } from '@/types/api';

import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** A channel with its follow toggle. An inactive channel cannot be followed. */
export function ChannelCard({ channel }: { channel: Omit<Channel, 'section'> }): ReactElement {
  const isFollowed = useFollows().some(({ channelId }) => channelId === channel.id);
  return (
    <Card className="flex-row items-center gap-3 py-2.5 pl-3.5 pr-2.5">
      <Avatar name={channel.name} imageUrl={channel.avatarUrl} />
      <Text variant="bodyBold" numberOfLines={2} className="flex-1">
        {channel.name}
      </Text>
      {channel.active && (
        <Chip
          role="checkbox"
          label={isFollowed ? 'Following' : 'Follow'}
          accessibleLabel={`Follow ${channel.name}`}
          icon={isFollowed ? 'checkmark' : 'add'}
          isSelected={isFollowed}
          onPress={() => setChannelFollowed(channel.id, !isFollowed)}
        />
      )}
    </Card>
  );
}
