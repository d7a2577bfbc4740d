import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useVideoMetadata } from '@/hooks/playlists/useVideoMetadata';
import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
import { type SheetTarget, useSheetTarget } from '@/hooks/useSheetTarget';
import type { PlaylistDraft, VideoSnapshot } from '@/utils/playlists/playlist';
import { formatClip, formatVideoTitle } from '@/utils/playlists/playlistFormat';

import { PlaylistChecklist } from './PlaylistChecklist';
import { createPlaylistDraft, PlaylistFormSheet } from './PlaylistFormSheet';
import { VideoThumbnail } from '../feed/VideoThumbnail';
import { VideoByline } from '../feed/YouTubeAttribution';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Identifies a `video` that the user has seen only as a link. */
function LinkPreview({ video }: { video: VideoSnapshot }): ReactElement {
  const metadata = useVideoMetadata(video.id).data ?? video;
  const { startSec = null, endSec = null } = video;
  return (
    <View className="flex-row items-center gap-3 border-b-2 border-border pb-3">
      <VideoThumbnail url={metadata.thumbnailUrl} className="w-20 rounded-lg" />
      <View className="flex-1">
        <Text variant="bodyBold" numberOfLines={2}>
          {formatVideoTitle(metadata)}
        </Text>
        <VideoByline
          channelName={metadata.channelName}
          suffix={formatClip({ startSec, endSec }) ?? undefined}
        />
      </View>
    </View>
  );
}

export function AddToPlaylistSheet({
  sheet,
}: {
  sheet: SheetTarget<VideoSnapshot>;
}): ReactElement | null {
  const formSheet = useSheetTarget<PlaylistDraft>();
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(sheet.closeSheet);
  if (!sheet.target) return null;

  return (
    <>
      <Sheet
        title="Add to playlist"
        isVisible={sheet.isVisible}
        onClose={sheet.closeSheet}
        onHidden={runPendingAction}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label="New playlist"
            onPress={() => closeAndRun(() => formSheet.openSheet(createPlaylistDraft()))}
          />
        }
      >
        {sheet.target.title === '' && <LinkPreview video={sheet.target} />}
        <PlaylistChecklist video={sheet.target} />
      </Sheet>
      <PlaylistFormSheet sheet={formSheet} video={sheet.target} />
    </>
  );
}
