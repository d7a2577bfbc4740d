import type { EntityRecord, Video } from '@/types/api';

import type { VideoLink } from '../feed/videoUrl';

export type Playlist = EntityRecord<'playlist'>;
export type PlaylistItem = EntityRecord<'playlist_item'>;

/** The fields that the playlist form edits. */
export type PlaylistDraft = Pick<Playlist, 'id' | 'name' | 'gameplanCategory'>;

export interface PlaylistSummary extends Playlist {
  videoCount: number;
  /** The thumbnail of the first video. */
  coverUrl: string | null;
}

/** The fields of a video that oEmbed supplies. They are empty until it has answered. */
export type VideoMetadata = Pick<Video, 'title' | 'channelName' | 'thumbnailUrl'>;

/** The fields of a video that a new playlist item keeps. */
export type VideoSnapshot = VideoMetadata & Pick<Video, 'id' | 'durationSec'> & Partial<Clip>;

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

export function buildLinkSnapshot({ videoId, startSec }: VideoLink): VideoSnapshot {
  return { id: videoId, startSec, title: '', channelName: '', thumbnailUrl: '', durationSec: null };
}

export function createPlaylistItem(
  playlistId: string,
  { id: videoId, title, channelName, thumbnailUrl, durationSec, startSec, endSec }: VideoSnapshot,
  sortIndex: number,
): PlaylistItem {
  return {
    id: buildPlaylistItemId(playlistId, videoId),
    playlistId,
    videoId,
    sortIndex,
    addedAt: new Date().toISOString(),
    note: '',
    startSec: startSec ?? null,
    endSec: endSec ?? null,
    title,
    channelName,
    thumbnailUrl,
    durationSec,
  };
}
