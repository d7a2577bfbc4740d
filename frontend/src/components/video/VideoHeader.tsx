import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlaylistIdsWithVideo } from '@/hooks/playlists/usePlaylists';
import { formatAge } from '@/utils/dateFormat';
import { formatCount } from '@/utils/numberFormat';
import type { VideoSnapshot } from '@/utils/playlists/playlist';

import { VideoByline } from '../feed/YouTubeAttribution';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface VideoHeaderProps {
  video: VideoSnapshot & { publishedAt?: string };
  onAddToPlaylist(video: VideoSnapshot): void;
}

/** The title, the byline and the button that saves the video to playlists. */
export function VideoHeader({ video, onAddToPlaylist }: VideoHeaderProps): ReactElement {
  const playlistCount = usePlaylistIdsWithVideo(video.id).data?.length ?? 0;
  const isSaved = playlistCount > 0;

  return (
    <View className="gap-1">
      <Text role="heading" aria-level={2} variant="heading">
        {video.title}
      </Text>
      <VideoByline
        channelName={video.channelName}
        suffix={video.publishedAt && formatAge(video.publishedAt, new Date())}
      />
      <Button
        isCompact
        variant={isSaved ? 'secondary' : 'primary'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? `In ${formatCount(playlistCount, 'playlist')}` : 'Add to playlist'}
        className="mt-1.5"
        onPress={() => onAddToPlaylist(video)}
      />
    </View>
  );
}
