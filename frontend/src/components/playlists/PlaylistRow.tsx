import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PlaylistSummary } from '@/utils/playlists/playlist';
import { formatPlaylistSubtitle } from '@/utils/playlists/playlistFormat';

import { VideoThumbnail } from '../feed/VideoThumbnail';
import { Icon } from '../ui/Icon';
import { ReorderableRow } from '../ui/ReorderableRow';
import { Text } from '../ui/Text';
import { areRowPropsEqual, type RowProps } from '../ui/rowProps';

export const PlaylistRow = memo(function PlaylistRow(
  props: RowProps<PlaylistSummary>,
): ReactElement {
  const { id, name, pinned, gameplanCategory, videoCount, coverUrl } = props.row;
  const subtitle = formatPlaylistSubtitle(gameplanCategory, videoCount);
  return (
    <ReorderableRow
      {...props}
      name={name}
      accessibleLabel={`${name}, ${pinned ? 'pinned, ' : ''}${subtitle}`}
      onPress={() => router.navigate({ pathname: '/playlists/[id]', params: { id } })}
    >
      <View className="flex-row items-center gap-3">
        <VideoThumbnail url={coverUrl} className="w-[36%] rounded-[10px]" />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="bodyBold" numberOfLines={3} className="shrink">
              {name}
            </Text>
            {pinned && <Icon name="pin" size={15} color="brand" />}
          </View>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
      </View>
    </ReorderableRow>
  );
}, areRowPropsEqual);
