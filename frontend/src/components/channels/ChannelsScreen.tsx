import type { ReactElement } from 'react';

import { useChannels } from '@/hooks/feed/useFeedCache';
import type { Section } from '@/types/api';

import { ChannelCard } from './ChannelCard';
import { YouTubeAttribution } from '../feed/YouTubeAttribution';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { StackScreen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const INTRODUCTIONS: Record<Section, string> = {
  bjj: 'Follow the coaches you learn from. Their videos show under Following in Train.',
  mobility: 'Follow the channels you move with. Their videos show under Following in Mobility.',
};

function ChannelList({ section }: { section: Section }): ReactElement {
  const { data: channels, isError, refetch } = useChannels(section);

  if (!channels && isError) {
    return (
      <ErrorState
        title="Couldn’t load channels"
        description="Check your connection and try again."
        onRetry={refetch}
      />
    );
  }
  if (!channels) return <Skeleton rowCount={6} rowHeight={72} />;
  if (channels.length === 0) {
    return (
      <EmptyState
        icon="people"
        title="No channels yet"
        action={{ label: 'Refresh', onPress: refetch }}
      />
    );
  }
  return (
    <>
      <Text color="secondary">{INTRODUCTIONS[section]}</Text>
      {channels.map((channel) => (
        <ChannelCard key={channel.id} channel={channel} />
      ))}
      <YouTubeAttribution />
    </>
  );
}

export function ChannelsScreen({ section }: { section: Section }): ReactElement {
  return (
    <StackScreen title="Channels">
      <ScrollBody>
        <ChannelList section={section} />
      </ScrollBody>
    </StackScreen>
  );
}
