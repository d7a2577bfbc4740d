import { type ReactElement, useCallback } from 'react';

import { deletePlaylist, setPlaylistPinned } from '@/db/playlists/playlistQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { showToast } from '@/store/toastStore';
import type { Playlist, PlaylistDraft } from '@/utils/playlists/playlist';

import { PlaylistFormSheet } from './PlaylistFormSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { RowAction } from '../ui/SwipeActions';

interface PlaylistActions {
  /** Returns Pin or Unpin, Rename and Delete. */
  listActions(playlist: Playlist): RowAction[];
  /** The sheets that the actions open. Render them once. */
  sheets: ReactElement;
}

export function usePlaylistActions(onDeleted?: () => void): PlaylistActions {
  const { openSheet: openRenameSheet, ...renameSheet } = useSheetTarget<PlaylistDraft>();
  const { openSheet: openDeleteSheet, ...deleteSheet } = useSheetTarget<Playlist>();
  const setPinned = useDatabaseMutation(setPlaylistPinned).mutate;
  const deleteMutation = useDatabaseMutation(deletePlaylist, {
    onSuccess() {
      showToast('Playlist deleted');
      onDeleted?.();
    },
  });

  const listActions = useCallback(
    (playlist: Playlist): RowAction[] => [
      {
        label: playlist.pinned ? 'Unpin' : 'Pin',
        icon: 'pin',
        color: 'brand',
        onPress: () => setPinned({ id: playlist.id, pinned: !playlist.pinned }),
      },
      { label: 'Rename', icon: 'pencil', onPress: () => openRenameSheet(playlist) },
      {
        label: 'Delete',
        icon: 'trash',
        color: 'destructive',
        isDestructive: true,
        onPress: () => openDeleteSheet(playlist),
      },
    ],
    [setPinned, openRenameSheet, openDeleteSheet],
  );

  const deleteTarget = deleteSheet.target;
  const sheets = (
    <>
      <PlaylistFormSheet sheet={renameSheet} />
      {deleteTarget && (
        <ConfirmSheet
          isVisible={deleteSheet.isVisible}
          onClose={deleteSheet.closeSheet}
          title={`Delete “${deleteTarget.name}”?`}
          message="Its saved videos and your notes on them go with it. This can’t be undone."
          confirmLabel="Delete playlist"
          onConfirm={() => deleteMutation.mutate(deleteTarget.id)}
        />
      )}
    </>
  );

  return { listActions, sheets };
}
