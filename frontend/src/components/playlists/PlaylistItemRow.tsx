import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsVideoUnavailable } from '@/store/unavailableVideoStore';
import { formatSeconds } from '@/utils/numberFormat';
import type { PlaylistItem } from '@/utils/playlists/playlist';
import { formatClip, formatVideoTitle } from '@/utils/playlists/playlistFormat';

import { VideoThumbnail } from '../feed/VideoThumbnail';
import { VideoByline } from '../feed/YouTubeAttribution';
import { Badge } from '../ui/Badge';
import { ReorderableRow } from '../ui/ReorderableRow';
import { Text } from '../ui/Text';
import { areRowPropsEqual, type RowProps } from '../ui/rowProps';

export const PlaylistItemRow = memo(function PlaylistItemRow(
  props: RowProps<PlaylistItem>,
): ReactElement {
  const item = props.row;
  const { playlistId, videoId, channelName, note } = item;
  const title = formatVideoTitle(item);
  const isUnavailable = useIsVideoUnavailable(videoId);
  const durationText = item.durationSec ? formatSeconds(item.durationSec) : undefined;
  const clipText = formatClip(item);
  const labelParts = [
    title,
    isUnavailable && 'unavailable',
    channelName,
    durationText,
    clipText,
    note,
  ];

  return (
    <ReorderableRow
      {...props}
      name={title}
      accessibleLabel={`Watch ${labelParts.filter(Boolean).join(', ')}`}
      onPress={() =>
        router.navigate({ pathname: '/video/[id]', params: { id: videoId, playlistId } })
      }
    >
      <View className="flex-row items-center gap-3">
        <VideoThumbnail
          url={item.thumbnailUrl}
          className={`w-[36%] rounded-[10px] ${isUnavailable ? 'opacity-40' : 'opacity-100'}`}
        />
        <View className="flex-1">
          <Text variant="captionBold" numberOfLines={3}>
            {title}
          </Text>
          <VideoByline channelName={channelName} suffix={durationText} />
        </View>
      </View>
      {(isUnavailable || clipText !== null) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isUnavailable && <Badge label="Unavailable" color="destructive" />}
          {clipText !== null && <Badge label={clipText} color="brand" />}
        </View>
      )}
      {note !== '' && (
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {note}
        </Text>
      )}
    </ReorderableRow>
  );
}, areRowPropsEqual);
