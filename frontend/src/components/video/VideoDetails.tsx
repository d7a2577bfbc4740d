import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useFeed } from '@/hooks/feed/useFeed';
import { useChannels } from '@/hooks/feed/useFeedCache';
import type { Video } from '@/types/api';
import { formatAge } from '@/utils/dateFormat';

import { VideoDescription } from './VideoDescription';
import { ChannelCard } from '../channels/ChannelCard';
import { VideoThumbnail } from '../feed/VideoThumbnail';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const RELATED_VIDEO_COUNT = 4;

function RelatedVideos({ video }: { video: Video }): ReactElement | null {
  const { section, channelId, channelName } = video;
  const filter = useMemo(() => ({ searchQuery: '', channelIds: [channelId] }), [channelId]);
  const { videos } = useFeed(section, filter);
  const relatedVideos = videos.filter(({ id }) => id !== video.id).slice(0, RELATED_VIDEO_COUNT);
  if (relatedVideos.length === 0) return null;

  return (
    <View className="gap-2.5 pt-2">
      <SectionHeader title={`More from ${channelName}`} />
      {relatedVideos.map(({ id, title, publishedAt, thumbnailUrl }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={formatAge(publishedAt, new Date())}
          leading={<VideoThumbnail url={thumbnailUrl} className="w-28 rounded-[10px]" />}
          onPress={() => router.navigate({ pathname: '/video/[id]', params: { id } })}
        />
      ))}
    </View>
  );
}

/** The channel, the description and the channel's other videos. */
export function VideoDetails({ video }: { video: Video }): ReactElement {
  const activeChannels = useChannels(video.section).data;
  const channel = activeChannels?.find(({ id }) => id === video.channelId) ?? {
    id: video.channelId,
    name: video.channelName,
    avatarUrl: null,
    // Without the list, the channel is assumed to be active.
    active: activeChannels === undefined,
  };
  const description = video.description.trim();

  return (
    <>
      <ChannelCard channel={channel} />
      {description !== '' && <VideoDescription description={description} />}
      <RelatedVideos video={video} />
    </>
  );
}
