import type { ReactElement } from 'react';

import { useVideo } from '@/hooks/feed/useVideo';
import { usePlaylistDetail } from '@/hooks/playlists/usePlaylists';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { buildVideoUrl } from '@/utils/feed/videoUrl';
import type { VideoSnapshot } from '@/utils/playlists/playlist';

import { PlayerFrame } from './PlayerFrame';
import { PlaylistItemCard } from './PlaylistItemCard';
import { VideoActions } from './VideoActions';
import { VideoDetails } from './VideoDetails';
import { VideoHeader } from './VideoHeader';
import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';

interface VideoScreenProps {
  videoId: string;
  /** The playlist that the video was opened from, which supplies its note and start time. */
  playlistId?: string;
}

export function VideoScreen({ videoId, playlistId }: VideoScreenProps): ReactElement {
  const playlistSheet = useSheetTarget<VideoSnapshot>();
  const videoQuery = useVideo(videoId);
  const { playlist, items = [] } = usePlaylistDetail(playlistId).data ?? {};
  const itemIndex = items.findIndex((candidate) => candidate.videoId === videoId);
  const item = items[itemIndex];
  const snapshot = videoQuery.data ?? (item && { ...item, id: videoId });
  const startSec = item?.startSec ?? 0;

  return (
    <StackScreen title={playlist?.name ?? 'Video'}>
      <PlayerFrame
        videoId={videoId}
        thumbnailUrl={snapshot?.thumbnailUrl ?? null}
        startSec={startSec}
      />
      <ScrollBody>
        {snapshot && <VideoHeader video={snapshot} onAddToPlaylist={playlistSheet.openSheet} />}
        <VideoActions url={buildVideoUrl(videoId, startSec)} title={snapshot?.title} />
        {item && <PlaylistItemCard item={item} nextItem={items[itemIndex + 1]} />}
        {/* A saved video is complete without the server, so its missing details are no error. */}
        {!(item && videoQuery.isError) && (
          <QueryView query={videoQuery} errorTitle="Couldn’t load this video’s details">
            {(video) => <VideoDetails video={video} />}
          </QueryView>
        )}
      </ScrollBody>
      <AddToPlaylistSheet sheet={playlistSheet} />
    </StackScreen>
  );
}
