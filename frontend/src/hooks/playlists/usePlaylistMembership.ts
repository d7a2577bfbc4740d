import { useRef } from 'react';

import { addVideoToPlaylist, savePlaylistItem } from '@/db/playlists/playlistItemQueries';
import {
  buildPlaylistItemId,
  type PlaylistItem,
  type VideoSnapshot,
} from '@/utils/playlists/playlist';

import { usePlaylistIdsWithVideo } from './usePlaylists';
import { useRemovePlaylistItem } from './useRemovePlaylistItem';
import { useDatabaseMutation } from '../useDatabase';

interface PlaylistMembership {
  /** The playlists that hold the video. */
  playlistIds: string[];
  togglePlaylist(playlistId: string): void;
}

/** An item that is toggled off and on again keeps its note, clip and position. */
export function usePlaylistMembership(video: VideoSnapshot): PlaylistMembership {
  const playlistIds = usePlaylistIdsWithVideo(video.id).data ?? [];
  const removedItemsRef = useRef(new Map<string, PlaylistItem>());
  const addVideo = useDatabaseMutation(addVideoToPlaylist).mutate;
  const restoreItem = useDatabaseMutation(savePlaylistItem).mutate;
  const removeItem = useRemovePlaylistItem((item) => removedItemsRef.current.set(item.id, item));

  function togglePlaylist(playlistId: string): void {
    const itemId = buildPlaylistItemId(playlistId, video.id);
    const removedItem = removedItemsRef.current.get(itemId);
    if (playlistIds.includes(playlistId)) removeItem(itemId);
    else if (removedItem) restoreItem(removedItem);
    else addVideo({ playlistId, video });
  }

  return { playlistIds, togglePlaylist };
}
