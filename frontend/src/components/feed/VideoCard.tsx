import { router } from 'expo-router';
import { memo, type ReactElement, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { usePlaylistIdsWithVideo } from '@/hooks/playlists/usePlaylists';
import { subscribeToClock } from '@/hooks/useToday';
import type { Video } from '@/types/api';
import { formatAge } from '@/utils/dateFormat';
import { formatSeconds } from '@/utils/numberFormat';

import { VideoThumbnail } from './VideoThumbnail';
import { VideoByline } from './YouTubeAttribution';
import { Avatar } from '../ui/Avatar';
import { PressableCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface VideoCardProps {
  video: Video;
  avatarUrl: string | null;
  onAddToPlaylist(video: Video): void;
}

function BookmarkButton({ video, onAddToPlaylist }: VideoCardProps): ReactElement {
  const isSaved = Boolean(usePlaylistIdsWithVideo(video.id).data?.length);
  return (
    <IconButton
      variant="flat"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'brand' : 'secondary'}
      label={`${isSaved ? 'Change playlists' : 'Add to playlist'}: ${video.title}`}
      onPress={() => onAddToPlaylist(video)}
    />
  );
}

export const VideoCard = memo(function VideoCard(props: VideoCardProps): ReactElement {
  const { video, avatarUrl } = props;
  const { id, title, channelName, durationSec, publishedAt } = video;
  const ageText = useSyncExternalStore(subscribeToClock, () => formatAge(publishedAt, new Date()));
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
            <VideoByline channelName={channelName} suffix={ageText} />
          </View>
        </View>
      </PressableCard>
      {/* Outside the card, because screen readers cannot reach a nested button. */}
      <View className="absolute bottom-[22px] right-1.5">
        <BookmarkButton {...props} />
      </View>
    </View>
  );
});
