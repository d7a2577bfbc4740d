import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Video } from '@/types/api';
import { formatAge } from '@/utils/dateFormat';

import { VideoThumbnail } from './VideoThumbnail';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function VideoCard({ video }: { video: Video }): ReactElement {
  return (
    <Card className="">
      <VideoThumbnail
        url={video.thumbnailUrl}
        durationSec={video.durationSec}
        className="rounded-t-2xl"
      />
      <View className="flex-row items-center gap-3 p-3.5">
        <Avatar name={video.channelName} />
        <View className="flex-1">
          <Text variant="bodyBold" numberOfLines={2}>
            {video.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {video.channelName} · {formatAge(video.publishedAt, new Date())}
          </Text>
        </View>
      </View>
    </Card>
  );
}
