import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useItemsOfVideo, usePlaylistDetail } from '@/hooks/playlists/usePlaylists';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { VideoSnapshot } from '@/utils/playlists/playlist';

import { VideoContent } from './VideoContent';
import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

interface VideoScreenProps {
  videoId: string;
  /** The playlist that supplies the note, the clip and the next video. */
  playlistId: string | undefined;
  /** The start time of a link. It takes precedence over a saved clip's. */
  linkStartSec: number | null;
  autoplays: boolean;
}

/** Holds the state that persists across the videos of a playlist. */
export function VideoScreen({
  videoId,
  playlistId,
  linkStartSec,
  autoplays,
}: VideoScreenProps): ReactElement {
  const playlistSheet = useSheetTarget<VideoSnapshot>();
  const [playbackRate, setPlaybackRate] = useState(1);
  const [autoplayVideoId, setAutoplayVideoId] = useState(autoplays ? videoId : null);
  const savedItemsQuery = useItemsOfVideo(videoId);
  const { playlist, items = [] } = usePlaylistDetail(playlistId).data ?? {};
  const itemIndex = items.findIndex((item) => item.videoId === videoId);
  const nextItem = itemIndex === -1 ? undefined : items[itemIndex + 1];

  function playNextItem(): void {
    if (!nextItem) return;
    setAutoplayVideoId(nextItem.videoId);
    router.setParams({ id: nextItem.videoId });
  }

  return (
    <StackScreen title={playlist?.name ?? 'Video'}>
      <QueryView query={savedItemsQuery} errorTitle="Couldn’t load this video">
        {(savedItems) => (
          <VideoContent
            key={videoId}
            videoId={videoId}
            // Outside a playlist, the first one that the video was saved in supplies the item.
            item={savedItems.find((item) => item.playlistId === playlistId) ?? savedItems.at(-1)}
            nextItem={nextItem}
            linkStartSec={linkStartSec}
            autoplays={videoId === autoplayVideoId}
            playbackRate={playbackRate}
            onPlaybackRateChange={setPlaybackRate}
            onPlayNext={playNextItem}
            onAddToPlaylist={playlistSheet.openSheet}
          />
        )}
      </QueryView>
      <AddToPlaylistSheet sheet={playlistSheet} />
    </StackScreen>
  );
}
