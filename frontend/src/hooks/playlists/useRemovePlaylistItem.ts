import { removePlaylistItem, savePlaylistItem } from '@/db/playlists/playlistItemQueries';
import { showUndoToast } from '@/store/toastStore';
import type { PlaylistItem } from '@/utils/playlists/playlist';
import { formatVideoTitle } from '@/utils/playlists/playlistFormat';

import { useDatabaseMutation } from '../useDatabase';

/** Returns a function that removes an item and offers Undo, which restores its note and clip. */
export function useRemovePlaylistItem(
  onRemoved?: (item: PlaylistItem) => void,
): (itemId: string) => void {
  const restoreItem = useDatabaseMutation(savePlaylistItem).mutate;
  return useDatabaseMutation(removePlaylistItem, {
    onSuccess(item) {
      if (!item) return;
      showUndoToast(`Removed “${formatVideoTitle(item)}”`, () => restoreItem(item));
      onRemoved?.(item);
    },
  }).mutate;
}
