import type { EntityRecord, Video } from '@/types/api';

export type Playlist = EntityRecord<'playlist'>;
export type PlaylistItem = EntityRecord<'playlist_item'>;

/** The fields that the playlist form edits. */
export type PlaylistDraft = Pick<Playlist, 'id' | 'name' | 'gameplanCategory'>;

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

/** A null `startSec` is the start of the video, and a null `endSec` is its end. */
export type Clip = Pick<PlaylistItem, 'startSec' | 'endSec'>;

export interface SavedVideo extends PlaylistItem {
  playlistName: string;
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
    endSec: null,
    title,
    channelName,
    thumbnailUrl,
    durationSec,
  };
}
