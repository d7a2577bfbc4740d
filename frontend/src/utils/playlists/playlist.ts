import type { GameplanCategory } from '@/constants/playlists';
import type { Video } from '@/types/api';

/** The fields that the playlist form edits. */
export interface PlaylistDraft {
  id: string;
  name: string;
  gameplanCategory: GameplanCategory | null;
}

export interface Playlist extends PlaylistDraft {
  pinned: boolean;
  sortIndex: number;
  createdAt: string;
}

export interface PlaylistSummary extends Playlist {
  videoCount: number;
  /** The thumbnail of the first video. */
  coverUrl: string | null;
}

/** The fields of a video that a playlist item keeps. */
export type VideoSnapshot = Pick<
  Video,
  'id' | 'title' | 'channelName' | 'thumbnailUrl' | 'durationSec'
>;

export interface PlaylistItem extends Omit<VideoSnapshot, 'id'> {
  id: string;
  playlistId: string;
  videoId: string;
  sortIndex: number;
  addedAt: string;
  note: string;
  startSec: number | null;
}

export interface PlaylistDetail {
  playlist: Playlist;
  items: PlaylistItem[];
}

export function buildPlaylistItemId(playlistId: string, videoId: string): string {
  return `${playlistId}:${videoId}`;
}

export function createPlaylistItem(
  playlistId: string,
  { id: videoId, title, channelName, thumbnailUrl, durationSec }: VideoSnapshot,
  sortIndex: number,
): PlaylistItem {
  return {
    id: buildPlaylistItemId(playlistId, videoId),
    playlistId,
    videoId,
    sortIndex,
    addedAt: new Date().toISOString(),
    note: '',
    startSec: null,
    title,
    channelName,
    thumbnailUrl,
    durationSec,
  };
}
