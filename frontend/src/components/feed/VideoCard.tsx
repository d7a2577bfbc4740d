import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Video } from '@/types/api';
import { formatAge } from '@/utils/dateFormat';
import { formatSeconds } from '@/utils/numberFormat';

import { VideoThumbnail } from './VideoThumbnail';
import { VideoByline } from './YouTubeAttribution';
import { Avatar } from '../ui/Avatar';
import { PressableCard } from '../ui/Card';
import { Text } from '../ui/Text';

interface VideoCardProps {
  video: Video;
  avatarUrl: string | null;
}

export const VideoCard = memo(function VideoCard(props: VideoCardProps): ReactElement {
  const { video, avatarUrl } = props;
  const { id, title, channelName, durationSec } = video;
  const ageText = formatAge(video.publishedAt, new Date());
  const durationText = durationSec ? `, ${formatSeconds(durationSec)}` : '';

  return (
    <View>
      <PressableCard
        aria-label={`Watch ${title}, ${channelName}, ${ageText}${durationText}`}
        contentClassName=""
        onPress={() => router.navigate({ pathname: '/video/[id]', params: { id } })}
      >
        <VideoThumbnail
          url={video.thumbnailUrl}
          durationSec={durationSec}
          className="rounded-t-2xl"
        />
        <View className="min-h-[76px] flex-row items-center gap-3 py-2 pl-3.5 pr-12">
          <Avatar name={channelName} imageUrl={avatarUrl} />
          <View className="flex-1">
            <Text variant="bodyBold" numberOfLines={2}>
              {title}
            </Text>
            <VideoByline channelName={channelName} ageText={ageText} />
          </View>
        </View>
      </PressableCard>
    </View>
  );
});
