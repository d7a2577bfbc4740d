import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useSavedVideosOfTechnique } from '@/hooks/playlists/usePlaylists';
import type { SavedVideo } from '@/utils/playlists/playlist';
import { formatClip, formatVideoTitle } from '@/utils/playlists/playlistFormat';

import { VideoThumbnail } from '../feed/VideoThumbnail';
import { Badge } from '../ui/Badge';
import { ExpandableRows } from '../ui/ExpandableRows';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_BATCH = 10;

function SavedVideoRow({ video }: { video: SavedVideo }): ReactElement {
  const { videoId, playlistId, playlistName } = video;
  const title = formatVideoTitle(video);
  const clipText = formatClip(video);
  return (
    <Pressable
      role="button"
      aria-label={`Watch ${[title, clipText, playlistName].filter(Boolean).join(', ')}`}
      onPress={() =>
        router.navigate({ pathname: '/video/[id]', params: { id: videoId, playlistId } })
      }
      className="flex-row items-center gap-3 active:opacity-50"
    >
      <VideoThumbnail url={video.thumbnailUrl} className="w-28 rounded-[10px]" />
      <View className="flex-1 gap-1">
        <Text variant="bodyBold" numberOfLines={2}>
          {title}
        </Text>
        <View className="flex-row items-center gap-2">
          {clipText !== null && <Badge label={clipText} color="brand" />}
          <Text variant="caption" color="secondary" numberOfLines={1} className="shrink">
            {playlistName}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

/** The saved videos whose title or note names `techniqueName`. Renders nothing without any. */
export function SavedVideos({ techniqueName }: { techniqueName: string }): ReactElement | null {
  const videos = useSavedVideosOfTechnique(techniqueName).data ?? [];
  if (videos.length === 0) return null;

  return (
    <View className="gap-2.5">
      <SectionHeader title="Saved videos" />
      <ExpandableRows
        items={videos}
        initialRowCount={INITIAL_ROW_COUNT}
        rowsPerBatch={ROWS_PER_BATCH}
        buttonLabel="More saved videos"
        renderRow={(video) => <SavedVideoRow key={video.id} video={video} />}
      />
    </View>
  );
}
