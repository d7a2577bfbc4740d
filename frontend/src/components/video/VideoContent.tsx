import { type ReactElement, useState } from 'react';

import { useVideo } from '@/hooks/feed/useVideo';
import { useClip } from '@/hooks/playlists/useClip';
import { useClipPlayback } from '@/hooks/playlists/useClipPlayback';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { PlaybackState } from '@/services/types/videoPlayer';
import { buildVideoUrl } from '@/utils/feed/videoUrl';
import type { PlaylistItem, SavedVideo, VideoSnapshot } from '@/utils/playlists/playlist';

import { PlayerFrame } from './PlayerFrame';
import { PlaylistItemCard } from './PlaylistItemCard';
import { StudyControls } from './StudyControls';
import { VideoActions } from './VideoActions';
import { VideoDetails } from './VideoDetails';
import { VideoHeader } from './VideoHeader';
import { AddToPlaylistButton } from '../playlists/AddToPlaylistButton';
import { ItemNoteSheet } from '../playlists/ItemNoteSheet';
import { QueryView } from '../ui/QueryView';
import { ScrollBody } from '../ui/ScrollBody';

interface VideoContentProps {
  videoId: string;
  item: SavedVideo | undefined;
  nextItem: PlaylistItem | undefined;
  linkStartSec: number | null;
  autoplays: boolean;
  playbackRate: number;
  onPlaybackRateChange(rate: number): void;
  onPlayNext(): void;
  onAddToPlaylist(video: VideoSnapshot): void;
}

/** The player, the study controls and the details of one video. */
export function VideoContent(props: VideoContentProps): ReactElement {
  const { videoId, item, nextItem, linkStartSec, playbackRate, onPlayNext } = props;
  const { snapshot, detailsQuery } = useVideo(videoId, item);
  const { clip, saveClip } = useClip(item, linkStartSec);
  const noteSheet = useSheetTarget<PlaylistItem>();
  const [isLooping, setIsLooping] = useState(false);
  // Cleared by playback, because the player mounts again when the screen regains focus.
  const [isAutoplayPending, setIsAutoplayPending] = useState(props.autoplays);
  const { player, resumeSec, playerProps } = useClipPlayback({
    clip,
    isLooping,
    onClipEnd: advancePlaylist,
  });

  function advancePlaylist(): void {
    // The next video would unmount the sheet with its unsaved text.
    if (!noteSheet.isVisible) onPlayNext();
  }

  function handleStateChange(state: PlaybackState): void {
    if (state === 'playing') setIsAutoplayPending(false);
    playerProps.onStateChange(state);
  }

  return (
    <>
      <PlayerFrame
        {...playerProps}
        videoId={videoId}
        thumbnailUrl={snapshot.thumbnailUrl}
        startSec={resumeSec ?? linkStartSec ?? clip.startSec ?? 0}
        autoplays={isAutoplayPending}
        initialRate={playbackRate}
        onStateChange={handleStateChange}
        onPlaybackRateChange={props.onPlaybackRateChange}
        onUnavailable={() => isAutoplayPending && advancePlaylist()}
      />
      <ScrollBody>
        <StudyControls
          player={player}
          playbackRate={playbackRate}
          isLooping={isLooping}
          clip={clip}
          playlistName={item?.playlistName}
          onLoopingChange={setIsLooping}
          onClipChange={saveClip}
        />
        <VideoHeader video={snapshot} />
        <AddToPlaylistButton
          videoId={videoId}
          onPress={() => props.onAddToPlaylist({ ...snapshot, ...clip })}
        />
        <VideoActions url={buildVideoUrl(videoId, clip.startSec)} title={snapshot.title} />
        {item && (
          <PlaylistItemCard
            item={item}
            nextItem={nextItem}
            onEdit={() => noteSheet.openSheet(item)}
            onPlayNext={onPlayNext}
          />
        )}
        <QueryView query={detailsQuery} errorTitle="Couldn’t load this video’s details">
          {(video) => video && <VideoDetails video={video} />}
        </QueryView>
      </ScrollBody>
      <ItemNoteSheet sheet={noteSheet} onStartChange={player?.seekTo} />
    </>
  );
}
